import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { parse, type Info } from 'csv-parse';
import { z } from 'zod';
import type { PastOrder } from '../../domain/prediction/history';

const COLUMNS = ['customer', 'seq', 'date', 'product', 'qty'];

const rowSchema = z.object({
  customer: z.string().min(1, 'is blank'),
  seq: z.string().regex(/^\d+$/, 'must be a whole number').transform(Number),
  date: z
    .string()
    .overwrite((date) => date.replace(/[T ]\d\d:\d\d.*$/, ''))
    .refine((date) => date === '' || z.regexes.date.test(date), 'must be YYYY-MM-DD or blank'),
  product: z.string().min(1, 'is blank'),
  qty: z
    .string()
    .transform((qty) => Number(qty || 1))
    .refine((qty) => qty > 0 && Number.isFinite(qty), 'must be a number above 0, or blank'),
});

interface OrderRows {
  day?: string;
  quantities: Map<string, number>;
}

function checkedHeader(header: string[]): string[] {
  const names = header.map((name) => name.toLowerCase());
  const missing = COLUMNS.filter((column) => !names.includes(column));
  if (missing.length > 0) {
    throw new Error(`the header lacks ${missing.join(', ')}. Expected ${COLUMNS.join(',')}`);
  }
  return names;
}

/** Each customer's orders, newest first. Rows may come in any order, and a repeated product is summed. */
export async function readHistories(file: string): Promise<PastOrder[][]> {
  const customers = new Map<string, Map<number, OrderRows>>();
  const parser = parse({ columns: checkedHeader, bom: true, trim: true, skip_empty_lines: true, info: true });

  async function collect(rows: AsyncIterable<{ record: Record<string, string>; info: Info }>) {
    for await (const { record, info } of rows) {
      const { data: row, error } = rowSchema.safeParse(record);
      if (error) {
        const faults = error.issues.map(({ path, message }) => `${path.join()} ${message}`);
        throw new Error(`line ${info.lines}: ${faults.join('; ')}`);
      }
      const orders = customers.get(row.customer) ?? new Map<number, OrderRows>();
      const order = orders.get(row.seq) ?? { quantities: new Map<string, number>() };
      order.day ??= row.date || undefined;
      order.quantities.set(row.product, (order.quantities.get(row.product) ?? 0) + row.qty);
      customers.set(row.customer, orders.set(row.seq, order));
    }
  }
  await Promise.all([pipeline(createReadStream(file), parser), collect(parser)]);

  return Array.from(customers.values(), (orders) =>
    [...orders]
      .sort(([a], [b]) => b - a)
      .map(([, { day, quantities }]) => ({
        day,
        lines: Array.from(quantities, ([productId, qty]) => ({ productId, qty })),
      })),
  );
}
