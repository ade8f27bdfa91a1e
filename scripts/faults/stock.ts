import { onlyRow, type Database } from '@/backend/db/database';
import { branches, slotTemplates } from '@/backend/db/schema/branches';
import { categories, products } from '@/backend/db/schema/catalogue';
import { customers } from '@/backend/db/schema/customers';
import { startSession } from '@/backend/features/auth/sessions';
import { generateSlots } from '@/backend/features/branches/slots';

const CUSTOMERS = 24;
const HOURS = ['10', '11', '12', '13', '14', '15'];
const DAYS_TO_FILL = 10;

/** A branch with small slots that are fought over, a few products and signed-in customers. */
export async function stockShop(db: Database, secret: string, orderCount: number) {
  const place = { name: 'Depot', address: '1 Depot Road', postcode: 'E3 3LT', lat: 51.5, lng: 0, phone: '' };
  const branch = onlyRow(
    await db
      .insert(branches)
      .values({ ...place, hours: [], telesalesHours: [], deliveryPostcodePrefixes: [] })
      .returning(),
  );
  const capacity = Math.ceil(orderCount / HOURS.length / DAYS_TO_FILL);
  const templates = [1, 2, 3, 4, 5, 6, 7].flatMap((weekday) =>
    HOURS.map((hour) => ({
      weekday,
      starts: `${hour}:00`,
      ends: `${hour}:30`,
      capacity,
      branchId: branch.id,
    })),
  );
  await db
    .insert(slotTemplates)
    .values(templates.map((slot) => ({ ...slot, fulfilment: 'collect' as const })));
  await generateSlots(db, new Date(), branch.id);

  const category = onlyRow(await db.insert(categories).values({ name: 'Range' }).returning());
  const range = Array.from({ length: 12 }, (_, index) => ({
    sku: `SKU${index}`,
    name: `Product ${index}`,
    categoryId: category.id,
    packSize: 'Each',
    unitPricePence: 333 + index * 101,
    vatRate: index % 2 ? 0.2 : 0,
    version: 1,
  }));
  const people = Array.from({ length: CUSTOMERS }, (_, index) => ({
    authSubject: `buyer${index}@example.com`,
    createdAt: new Date(),
  }));
  const signer = { db, now: () => new Date(), settings: { secret } };
  const buyers = await db.insert(customers).values(people).returning();

  return {
    branchId: branch.id,
    products: await db.insert(products).values(range).returning(),
    sessions: await Promise.all(buyers.map(({ id }) => startSession(signer, id))),
  };
}

export type Stock = Awaited<ReturnType<typeof stockShop>>;
