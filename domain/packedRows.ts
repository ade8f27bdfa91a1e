import type { PackedRows, PublishedRow } from './wire/catalogue';

/** Rows as tuples, with repeated text stored once: a third of the size, on the wire and on the device. */
export function packRows(products: readonly PublishedRow[]): PackedRows {
  const positions = new Map<string, number>();
  const label = (text: string) => positions.get(text) ?? positions.set(text, positions.size).size - 1;
  const rows: PackedRows['rows'] = products.map((product) => [
    product.id,
    product.version,
    product.sku,
    product.name,
    product.unitPricePence,
    product.vatRate,
    label(product.categoryId),
    label(product.packSize),
    label(product.storage),
    label(product.stockState),
    product.allergens && product.allergens.map(label),
    product.imageUrls,
    product.active ? 1 : 0,
  ]);
  return { labels: [...positions.keys()], rows };
}

export function unpackRows({ labels, rows }: PackedRows): PublishedRow[] {
  const text = (position: number) => labels[position] ?? '';
  // Destructuring an array goes through its iterator, which is slow without a JIT.
  return rows.map((row) => ({
    id: row[0],
    version: row[1],
    sku: row[2],
    name: row[3],
    unitPricePence: row[4],
    vatRate: row[5],
    categoryId: text(row[6]),
    packSize: text(row[7]),
    storage: text(row[8]),
    stockState: text(row[9]) as PublishedRow['stockState'],
    allergens: row[10] && row[10].map(text),
    imageUrls: row[11],
    active: row[12] === 1,
  }));
}
