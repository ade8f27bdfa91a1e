import { z } from 'zod';
import { daySchema, idSchema, instantSchema, timeOfDaySchema } from './common';

export const FULFILMENTS = ['collect', 'deliver'] as const;
export const fulfilmentSchema = z.enum(FULFILMENTS);
export type Fulfilment = z.infer<typeof fulfilmentSchema>;

export const weekdaySchema = z.int().min(1).max(7).describe('1 is Monday');

export const openingHoursSchema = z.object({
  weekday: weekdaySchema,
  opens: timeOfDaySchema,
  closes: timeOfDaySchema.describe('At or before `opens` means overnight'),
  closed: z.boolean(),
});
export type OpeningHours = z.infer<typeof openingHoursSchema>;

export const branchSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  postcode: z.string(),
  lat: z.number(),
  lng: z.number(),
  phone: z.string(),
  hours: z.array(openingHoursSchema),
  telesalesHours: z.array(openingHoursSchema),
  deliveryPostcodePrefixes: z.array(z.string()),
  closures: z.array(z.object({ day: daySchema, reason: z.string() })),
});
export type Branch = z.infer<typeof branchSchema>;

export const slotQuerySchema = z.object({ branchId: idSchema, fulfilment: fulfilmentSchema });
export type SlotQuery = z.infer<typeof slotQuerySchema>;

export const slotSchema = z.object({
  id: z.string(),
  branchId: z.string(),
  fulfilment: fulfilmentSchema,
  start: instantSchema,
  end: instantSchema,
  capacity: z.int(),
  booked: z.int(),
});
export type Slot = z.infer<typeof slotSchema>;
