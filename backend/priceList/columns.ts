import type { ListedField, ListedFields } from '@/domain/wire/adminPriceList';
import {
  readActive,
  readAllergens,
  readBarcode,
  readCategory,
  readCode,
  readPictures,
  readStock,
  readVat,
} from './cells';
import { readPrice, type PriceStyle } from './prices';

export interface Column {
  field: ListedField;
  /** Its heading in an export, and its name for --map. */
  name: string;
  headings: string;
  /** Vaguer headings, which count only when the file has none of the others. */
  looseHeadings?: string;
  /** What an empty cell does: refuses the row, leaves the value as it is, or sets it to `becomes`. */
  blank: 'refuse' | 'keep' | { becomes: ListedFields[ListedField] };
  read?: (text: string, style: PriceStyle) => unknown;
}

export const COLUMNS: readonly Column[] = [
  {
    field: 'sku',
    name: 'sku',
    headings: 'sku code, product sku, product code, prod code, item code, stock code, item no, item number',
    looseHeadings: 'code, product no, product number, article no, article number, part no, part number, ref',
    blank: 'refuse',
    read: readCode,
  },
  {
    field: 'name',
    name: 'name',
    headings: 'product name, item name, product title',
    looseHeadings: 'description, product description, item description, desc, product, item, title',
    blank: 'refuse',
  },
  {
    field: 'category',
    name: 'category',
    headings: 'product category, category name, category path',
    looseHeadings: 'department, dept, product group, group',
    blank: 'keep',
    read: readCategory,
  },
  {
    field: 'packSize',
    name: 'pack_size',
    headings: 'pack, case size',
    looseHeadings: 'size, unit, uom',
    blank: { becomes: '' },
  },
  {
    field: 'unitPricePence',
    name: 'price',
    headings:
      'unit price, price ex vat, price exc vat, price excl vat, price excluding vat, unit price ex vat, ' +
      'net price, trade price, list price, wholesale price, selling price, price pence, unit price pence',
    looseHeadings: 'case price, pack price, price each, wsp',
    blank: 'refuse',
    read: readPrice,
  },
  {
    field: 'vatRate',
    name: 'vat',
    headings: 'vat rate, vat percent, vat pct, tax rate',
    looseHeadings: 'tax, vat code',
    blank: 'refuse',
    read: readVat,
  },
  {
    field: 'stockState',
    name: 'stock',
    headings: 'stock status, availability, in stock',
    blank: 'keep',
    read: readStock,
  },
  {
    field: 'storage',
    name: 'storage',
    headings: 'storage type, storage instructions',
    looseHeadings: 'temperature',
    blank: { becomes: '' },
  },
  {
    field: 'gtin',
    name: 'gtin',
    headings: 'barcode, ean, ean13, ean code, gtin13, upc',
    blank: { becomes: null },
    read: readBarcode,
  },
  { field: 'ingredients', name: 'ingredients', headings: 'ingredient list', blank: { becomes: '' } },
  {
    field: 'allergens',
    name: 'allergens',
    headings: 'allergen, allergen information',
    blank: { becomes: null },
    read: readAllergens,
  },
  {
    field: 'imageUrls',
    name: 'image_urls',
    headings: 'image url, images, image, pictures, picture',
    blank: { becomes: [] },
    read: readPictures,
  },
  { field: 'active', name: 'active', headings: 'is active', blank: 'keep', read: readActive },
  {
    field: 'nutrientRef',
    name: 'nutrient_ref',
    headings: 'nutrient panel',
    blank: { becomes: null },
    read: Number,
  },
];

export const columnName = (field: string) => COLUMNS.find((column) => column.field === field)?.name ?? field;
