import { z } from 'zod';
import { idSchema, instantSchema, optionalText, phoneSchema, postcodeSchema, requiredText } from './common';

export const BUSINESS_TYPES = [
  'restaurant',
  'takeaway',
  'cafe',
  'pub',
  'hotel',
  'caterer',
  'school',
  'care_home',
  'shop',
  'other',
] as const;
export type BusinessType = (typeof BUSINESS_TYPES)[number];

export const profileSchema = z.object({
  businessName: requiredText('business name', 80),
  businessType: z.enum(BUSINESS_TYPES, 'Choose a business type'),
  postcode: postcodeSchema,
  phone: phoneSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const customerChangeSchema = profileSchema
  .extend({ defaultBranchId: idSchema.nullable(), notificationsEnabled: z.boolean() })
  .partial();
export type CustomerChange = z.infer<typeof customerChangeSchema>;

/** The profile's fields are null until the customer has registered. */
export const customerSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  businessName: z.string().nullable(),
  businessType: z.enum(BUSINESS_TYPES).nullable(),
  postcode: z.string().nullable(),
  phone: z.string().nullable(),
  defaultBranchId: z.string().nullable(),
  notificationsEnabled: z.boolean(),
  createdAt: instantSchema,
});
export type Customer = z.infer<typeof customerSchema>;

export const addressInputSchema = z.object({
  label: requiredText('name for this address', 40),
  line1: requiredText('first line of the address', 100),
  line2: optionalText('second line of the address', 100).nullish(),
  town: requiredText('town', 60),
  postcode: postcodeSchema,
  isDefault: z.boolean().optional(),
});
export type AddressInput = z.infer<typeof addressInputSchema>;

export const postalAddressSchema = z.object({
  label: z.string(),
  line1: z.string(),
  line2: z.string().nullable(),
  town: z.string(),
  postcode: z.string(),
});
export type PostalAddress = z.infer<typeof postalAddressSchema>;

export const addressSchema = postalAddressSchema.extend({ id: z.string(), isDefault: z.boolean() });
export type Address = z.infer<typeof addressSchema>;
