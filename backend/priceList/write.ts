import { stringify } from 'csv-stringify/sync';
import type { ExportedProduct } from '@/domain/wire/adminPriceList';
import { columnName } from './columns';
import { guardFormula } from './formulaGuard';
import { writePrice } from './prices';

const CELLS: Record<keyof ExportedProduct, (product: ExportedProduct) => string> = {
  sku: ({ sku }) => sku,
  name: ({ name }) => name,
  category: ({ category }) => category.join(' > '),
  packSize: ({ packSize }) => packSize,
  unitPricePence: ({ unitPricePence }) => writePrice(unitPricePence),
  vatRate: ({ vatRate }) => `${vatRate * 100}%`,
  stockState: ({ stockState }) => stockState,
  storage: ({ storage }) => storage,
  gtin: ({ gtin }) => gtin ?? '',
  ingredients: ({ ingredients }) => ingredients,
  allergens: ({ allergens }) => (allergens ? allergens.join(', ') || 'None' : ''),
  imageUrls: ({ imageUrls }) => imageUrls.join(' '),
  active: ({ active }) => (active ? 'yes' : 'no'),
};

// Text with a semicolon or a tab is quoted too, or a spreadsheet that splits on those could find a formula in it.
const CSV_OPTIONS = { record_delimiter: 'windows', quoted_match: /[;\t\n\r]/ } as const;

/** The byte-order mark tells Excel that the file is UTF-8. */
export const exportHeader = () =>
  stringify([Object.keys(CELLS).map(columnName)], { ...CSV_OPTIONS, bom: true });

export const exportRows = (products: readonly ExportedProduct[]) =>
  stringify(
    products.map((product) => Object.values(CELLS).map((cell) => guardFormula(cell(product)))),
    CSV_OPTIONS,
  );
