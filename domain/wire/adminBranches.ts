import { z } from 'zod';
import { fulfilmentSchema, openingHoursSchema, weekdaySchema } from './branches';
import { phoneSchema, postcodeSchema, requiredText, timeOfDaySchema } from './common';

const allDifferent = (values: readonly unknown[]) => new Set(values).size === values.length;

const weekSchema = z
  .array(openingHoursSchema.extend({ closed: z.boolean().default(false) }).strict())
  .max(7)
  .refine((days) => allDifferent(days.map(({ weekday }) => weekday)), 'Give each weekday once')
  .describe('A weekday that is left out is closed');

const postcodePrefixSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{1,2}(\d[A-Z\d]?)?$/, 'Give a postcode area such as E, or a district such as E1 or E1W');

export const newBranchSchema = z.strictObject({
  name: requiredText('name', 80),
  address: requiredText('address', 200),
  postcode: postcodeSchema,
  lat: z.number().min(49, 'That is south of the UK').max(61, 'That is north of the UK'),
  lng: z.number().min(-9, 'That is west of the UK').max(2, 'That is east of the UK'),
  phone: phoneSchema,
  hours: weekSchema,
  telesalesHours: weekSchema,
  deliveryPostcodePrefixes: z
    .array(postcodePrefixSchema)
    .max(3000)
    .describe('E1 covers E1 and E1W, never E14'),
});

export const slotTemplateSchema = z.strictObject({
  fulfilment: fulfilmentSchema,
  weekdays: z.array(weekdaySchema).min(1).max(7),
  starts: timeOfDaySchema.describe('London time'),
  ends: timeOfDaySchema.describe('At or before `starts` means overnight'),
  capacity: z.int().min(1).max(100_000).describe('Orders in one slot'),
});
export type SlotTemplate = z.infer<typeof slotTemplateSchema>;

export const slotTemplatesSchema = z.strictObject({
  items: z
    .array(slotTemplateSchema)
    .max(700)
    .refine(
      (items) =>
        allDifferent(
          items.flatMap(({ fulfilment, weekdays, starts }) =>
            weekdays.map((day) => `${fulfilment} ${day} ${starts}`),
          ),
        ),
      'Two slots of the same kind start at the same time on the same weekday',
    ),
});

export const closureSchema = z.strictObject({
  reason: requiredText('reason', 120).describe('Shown to customers'),
});
