import { londonInstant } from '../../londonTime';
import type { Address } from '../../wire/account';
import type { Branch, Slot } from '../../wire/branches';
import type { Order } from '../../wire/orders';
import type { SavedCard } from '../../wire/payments';

export const at = (day: string, time: string) => new Date(londonInstant(day, time)).toISOString();

export const sampleBranch = (fields: Partial<Branch> = {}): Branch => ({
  id: 'enfield',
  name: 'Enfield',
  address: '1 Depot Way',
  postcode: 'EN3 7SB',
  lat: 51.65,
  lng: -0.03,
  phone: '020 7946 0123',
  hours: [],
  telesalesHours: [],
  deliveryPostcodePrefixes: ['EN'],
  closures: [],
  ...fields,
});

export const sampleAddress = (fields: Partial<Address> = {}): Address => ({
  id: 'kitchen',
  label: 'Kitchen door',
  line1: '12 Market Row',
  line2: null,
  town: 'Enfield',
  postcode: 'EN3 4AB',
  isDefault: false,
  ...fields,
});

export const sampleSlot = (day: string, time: string, fields: Partial<Slot> = {}): Slot => ({
  id: `${day} ${time}`,
  branchId: 'enfield',
  fulfilment: 'deliver',
  start: at(day, time),
  end: new Date(londonInstant(day, time) + 7_200_000).toISOString(),
  capacity: 5,
  booked: 0,
  ...fields,
});

export const sampleCard = (fields: Partial<SavedCard> = {}): SavedCard => ({
  id: 'visa',
  brand: 'Visa',
  last4: '4242',
  expMonth: 8,
  expYear: 2099,
  lastUsedAt: at('2027-01-04', '12:00'),
  ...fields,
});

export function sampleOrder(fields: Partial<Order> = {}): Order {
  const { status = 'completed', lineCount = 1, createdAt = at('2027-01-03', '22:00') } = fields;
  return {
    id: 'order',
    number: 'L100001',
    status,
    fulfilment: 'deliver',
    branchId: 'enfield',
    addressId: 'kitchen',
    address: sampleAddress(),
    slotStart: at('2027-01-04', '08:00'),
    slotEnd: at('2027-01-04', '10:00'),
    lineCount,
    lines: Array.from({ length: lineCount }, (_, index) => ({
      productId: `product-${index}`,
      nameSnapshot: 'Straight-cut chips',
      sku: '0017',
      packSize: '4 × 2.5 kg',
      qty: 1,
      listPricePence: 1449,
      unitPricePence: 1449,
      vatRate: 0,
      vatPence: 0,
    })),
    subtotalPence: 1449 * lineCount,
    discountPence: 0,
    vatPence: 0,
    deliveryPence: 0,
    totalPence: 1449 * lineCount,
    paymentRef: null,
    createdAt,
    events: [{ status, at: createdAt }],
    payment: { state: 'paid', card: null, actionUrl: null, failureReason: null, payBy: null },
    ...fields,
  };
}
