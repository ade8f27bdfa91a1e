import { isDeepStrictEqual } from 'node:util';
import { addToGroup } from '@/domain/addToGroup';
import {
  listedFieldsSchema,
  MAX_IMPORT_ROWS,
  type PriceListRow,
  type RowProblem,
} from '@/domain/wire/adminPriceList';
import type { Column } from './columns';
import { PriceListError, quoted, Unreadable } from './errors';
import { unguardFormula } from './formulaGuard';
import { parseHeadingMap, readHeader, type Header } from './header';
import { hasDecimalComma, type PriceStyle } from './prices';
import { readTable } from './table';

export interface ReadOptions {
  /** Pairs such as "price=wsp_ex_vat". */
  map?: readonly string[];
  sheet?: string;
}

interface PriceList {
  header: Header;
  /** The usable rows, one for each SKU. */
  rows: PriceListRow[];
  problems: RowProblem[];
}

interface Line {
  row: number;
  cells: string[];
}

function readCell(column: Column, cell: string | undefined, style: PriceStyle): unknown {
  if (!cell) {
    if (column.blank === 'refuse') return new Unreadable(`the ${column.name} is missing`);
    // A row that stops short says nothing about its last columns.
    return column.blank === 'keep' || cell === undefined ? undefined : column.blank.becomes;
  }
  const text = unguardFormula(cell);
  const value = column.read ? column.read(text, style) : text;
  if (value instanceof Unreadable) return value;
  const checked = listedFieldsSchema.shape[column.field].safeParse(value);
  return checked.success
    ? checked.data
    : new Unreadable(`${quoted(cell)}: ${checked.error.issues[0]?.message}`);
}

function priceStyle(header: Header, lines: readonly Line[]): PriceStyle {
  const price = header.columns.find(({ column }) => column.field === 'unitPricePence');
  return {
    inPence: /pence|\(p\)/i.test(price?.heading ?? ''),
    decimalCommas: !!price && lines.some(({ cells }) => hasDecimalComma(cells[price.position] ?? '')),
  };
}

/** A price such as 1,299.00 without quotation marks pushes the later cells along, and would read as £1. */
function spillDetector(header: Header, lines: readonly Line[]) {
  const width = header.cells.length;
  const allPadded = lines.every(({ cells }) => cells.length > width);
  return (cells: string[]) => cells.length > width && (!allPadded || cells.slice(width).some(Boolean));
}

/** Repeats of a SKU count once when they agree. When they differ, none of them can be trusted. */
function conflicts(repeats: readonly PriceListRow[], header: Header): RowProblem[] {
  const [first] = repeats;
  if (!first || repeats.length === 1) return [];
  for (const { column } of header.columns) {
    const { field, name } = column;
    const rival = repeats.find((repeat) => !isDeepStrictEqual(repeat[field], first[field]));
    if (!rival) continue;
    return repeats.map(({ row, sku, [field]: value }) => {
      const other = isDeepStrictEqual(value, first[field]) ? rival : first;
      return {
        row,
        field,
        cause: `SKU ${quoted(sku)} is also on row ${other.row}, with a different ${name}`,
      };
    });
  }
  return [];
}

export async function readPriceList(
  fileName: string,
  bytes: Buffer,
  options: ReadOptions = {},
): Promise<PriceList> {
  const map = parseHeadingMap(options.map ?? []);
  const table = await readTable(fileName, bytes, map, options.sheet);
  const header = readHeader(table, map);
  if (table.length - header.index - 1 > MAX_IMPORT_ROWS) {
    const limit = MAX_IMPORT_ROWS.toLocaleString('en-GB');
    throw new PriceListError(`The file has more than ${limit} rows. Split it into smaller files.`);
  }

  const repeatsHeader = (cells: string[]) =>
    header.columns.every(({ position, heading }) => cells[position] === heading);
  const lines = table
    .map((cells, index) => ({ row: index + 1, cells }))
    .filter(({ row, cells }) => row > header.index + 1 && cells.some(Boolean) && !repeatsHeader(cells));
  if (lines.length === 0) throw new PriceListError('The file has headings but no products.');

  const style = priceStyle(header, lines);
  const spills = spillDetector(header, lines);
  const problems: RowProblem[] = [];
  const bySku = new Map<string, PriceListRow[]>();
  for (const { row, cells } of lines) {
    if (spills(cells)) {
      const counts = `${cells.length} cells under ${header.cells.length} headings`;
      problems.push({ row, cause: `it has ${counts}: put quotation marks round text with a comma in it` });
      continue;
    }
    const problemsBefore = problems.length;
    const fields: Record<string, unknown> = { row };
    for (const { column, position } of header.columns) {
      const value = readCell(column, cells[position], style);
      if (value instanceof Unreadable) problems.push({ row, field: column.field, cause: value.cause });
      else if (value !== undefined) fields[column.field] = value;
    }
    if (problems.length > problemsBefore) continue;
    const product = fields as PriceListRow;
    addToGroup(bySku, product.sku, product);
  }

  const rows: PriceListRow[] = [];
  for (const repeats of bySku.values()) {
    const found = conflicts(repeats, header);
    if (found.length === 0) rows.push(...repeats.slice(0, 1));
    for (const problem of found) problems.push(problem);
  }
  return { header, rows, problems };
}
