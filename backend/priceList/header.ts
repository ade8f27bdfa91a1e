import { spelling } from './cells';
import { COLUMNS, type Column } from './columns';
import { PriceListError, quoted } from './errors';

export const HEADER_SEARCH_ROWS = 50;

/** The headings that the operator has named, in place of the usual ones. */
export type HeadingMap = ReadonlyMap<Column, string>;

export interface Header {
  /** Its place among the rows, from 0. */
  index: number;
  cells: string[];
  columns: { column: Column; position: number; heading: string }[];
  ignored: string[];
}

const headingKey = (heading: string) => spelling(heading).replace(/gbp$/, '') || heading;
const ownNames = (column: Column) => [column.name, column.field].map(headingKey);
const keysOf = (headings = '') => headings.split(',').filter(Boolean).map(headingKey);

const USUAL_HEADINGS = new Map(
  COLUMNS.map((column) => [
    column,
    [ownNames(column), keysOf(column.headings), keysOf(column.looseHeadings)],
  ]),
);

/** Reads options such as "price=wsp_ex_vat". */
export function parseHeadingMap(pairs: readonly string[]): HeadingMap {
  return new Map(
    pairs.map((pair) => {
      const [, field = '', heading = ''] = /^([^=]*)=(.+)$/.exec(pair) ?? [];
      const column = COLUMNS.find((known) => ownNames(known).includes(spelling(field)));
      if (column) return [column, heading.trim()];
      const fields = COLUMNS.map(({ name }) => name).join(', ');
      throw new PriceListError(`--map ${pair}: write FIELD=HEADING, where FIELD is one of ${fields}.`);
    }),
  );
}

/** For each field, the positions whose headings fit it best. */
function candidates(cells: readonly string[], map: HeadingMap) {
  const keys = cells.map(headingKey);
  const taken = [...map.values()].map(headingKey);
  const positionsOf = (wanted: string[]) => keys.flatMap((key, at) => (wanted.includes(key) ? [at] : []));
  return [...USUAL_HEADINGS].map(([column, tiers]) => {
    const mapped = map.get(column);
    const exact = cells.flatMap((cell, at) => (cell === mapped ? [at] : []));
    const found = mapped
      ? [exact, positionsOf([headingKey(mapped)])]
      : tiers.map((tier) => positionsOf(tier.filter((key) => !taken.includes(key))));
    return { column, positions: found.find((positions) => positions.length > 0) ?? [] };
  });
}

/** The place of the first row that names the SKU column and another, or -1. A title may stand above it. */
export const headerIndex = (rows: readonly string[][], map: HeadingMap) =>
  rows.slice(0, HEADER_SEARCH_ROWS).findIndex((cells) => {
    const found = candidates(cells, map).filter(({ positions }) => positions.length > 0);
    return found.length > 1 && found.some(({ column }) => column.field === 'sku');
  });

const listHeadings = (cells: readonly string[]) => cells.filter(Boolean).slice(0, 30).map(quoted).join(', ');

function noHeader(rows: readonly string[][]): PriceListError {
  const width = (cells: string[]) => cells.filter(Boolean).length;
  const [widest] = rows.slice(0, HEADER_SEARCH_ROWS).sort((a, b) => width(b) - width(a));
  if (!widest || width(widest) === 0) return new PriceListError('The file is empty.');
  return new PriceListError(
    `None of the first ${HEADER_SEARCH_ROWS} rows has a heading for the SKU and for another field. ` +
      `The fullest reads ${listHeadings(widest)}. Name the columns with --map sku=HEADING --map price=HEADING.`,
  );
}

export function readHeader(rows: readonly string[][], map: HeadingMap): Header {
  const index = headerIndex(rows, map);
  const cells = rows[index];
  if (!cells) throw noHeader(rows);

  const columns = candidates(cells, map).flatMap(({ column, positions }) => {
    const mapped = map.get(column);
    if (mapped && positions.length === 0) {
      throw new PriceListError(
        `Row ${index + 1} has no column ${quoted(mapped)} for ${column.name}. It has ${listHeadings(cells)}.`,
      );
    }
    if (positions.length > 1) {
      const rivals = listHeadings(cells.filter((_, at) => positions.includes(at)));
      throw new PriceListError(
        `Row ${index + 1}: the columns ${rivals} could each be the ${column.name}. ` +
          `Rename one, or choose with --map ${column.name}=HEADING.`,
      );
    }
    return positions.map((position) => ({ column, position, heading: cells[position] ?? '' }));
  });
  const ignored = cells.filter((cell, at) => cell && !columns.some(({ position }) => position === at));
  return { index, cells, columns, ignored };
}
