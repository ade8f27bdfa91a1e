import { CsvError, parse, type Options } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { MAX_IMPORT_ROWS } from '@/domain/wire/adminPriceList';
import { PriceListError, quoted } from './errors';
import { HEADER_SEARCH_ROWS, headerIndex, type HeadingMap } from './header';

const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'cp1252'];
const DELIMITERS = [',', ';', '\t', '|'];
const TOP_CHARACTERS = 50_000;

const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};

// Zero-width spaces come with text pasted from web pages.
const tidy = (cell: string) => cell.replace(/[\u200B\uFEFF]/g, '').trim();

/** The delimiter that reveals a header, or else the one that splits the top of the file most. */
function findShape(text: string, map: HeadingMap): { delimiter: string; width: number } {
  const top = text.slice(0, TOP_CHARACTERS);
  const commonestFirst = DELIMITERS.toSorted((a, b) => top.split(b).length - top.split(a).length);
  for (const delimiter of commonestFirst) {
    const rows = parse(top, {
      ...CSV_OPTIONS,
      delimiter,
      to: HEADER_SEARCH_ROWS,
      skip_records_with_error: true,
    });
    const header = rows[headerIndex(rows, map)];
    if (header) return { delimiter, width: header.length };
  }
  return { delimiter: commonestFirst[0] ?? ',', width: 1 };
}

function readCsv(bytes: Buffer, map: HeadingMap): string[][] {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length + 1,
    compatNames: false,
  });
  if (!encoding) throw new PriceListError('The file is not text. Save it as CSV or as an .xlsx workbook.');
  const text = iconv.decode(bytes, encoding);
  const { delimiter, width } = findShape(text, map);
  // The parser is slow on each row whose width differs from the first's, which under a title is all of them.
  const ruler = `${delimiter.repeat(width - 1)}\n`;
  try {
    const to = MAX_IMPORT_ROWS + HEADER_SEARCH_ROWS + 2;
    return parse(ruler + text, { ...CSV_OPTIONS, delimiter, from: 2, to }).map((cells) => cells.map(tidy));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const fault =
      error.code === 'CSV_QUOTE_NOT_CLOSED' ? 'is never closed' : 'closes in the middle of a cell';
    throw new PriceListError(
      `Row ${error.records}, column ${Number(error.index) + 1}: a quotation mark ${fault}.`,
    );
  }
}

function cellText(value: unknown): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  // Excel shows 15 digits of the 17 that it stores.
  return tidy(String(typeof value === 'number' ? Number(value.toPrecision(15)) : (value ?? '')));
}

async function readWorkbook(bytes: Buffer, map: HeadingMap, sheetName?: string): Promise<string[][]> {
  const { default: readSheets } = await import('read-excel-file/node');
  const workbook = await readSheets(bytes).catch((error: Error) => {
    throw new PriceListError(`The workbook cannot be read (${error.message}). Save it as .xlsx or as CSV.`);
  });
  const sheets = workbook.map(({ sheet, data }) => ({ sheet, rows: data.map((row) => row.map(cellText)) }));
  const wanted = sheets.filter(({ sheet, rows }) =>
    sheetName ? sheet.toLowerCase() === sheetName.toLowerCase() : headerIndex(rows, map) >= 0,
  );
  if (sheetName ? wanted.length === 0 : wanted.length > 1) {
    const names = (sheetName ? sheets : wanted).map(({ sheet }) => quoted(sheet)).join(', ');
    throw new PriceListError(`The workbook has the sheets ${names}. Choose one with --sheet NAME.`);
  }
  return (wanted[0] ?? sheets[0])?.rows ?? [];
}

export const isWorkbook = (fileName: string) => /\.xls[xm]?$/i.test(fileName);

/** The file's cells as trimmed text. Blank rows stay, so that a row's number is the one a spreadsheet shows. */
export const readTable = async (fileName: string, bytes: Buffer, map: HeadingMap, sheetName?: string) =>
  isWorkbook(fileName) ? readWorkbook(bytes, map, sheetName) : readCsv(bytes, map);
