import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { exportedProductSchema, MAX_IMPORT_ROWS } from '@/domain/wire/adminPriceList';
import { readPriceList } from './read';
import { describeProblems } from './report';
import { exportHeader, exportRows } from './write';

const read = (text, options) => readPriceList('list.csv', Buffer.from(text), options);
const products = (list) => list.rows.map(({ row, ...fields }) => fields);
const complaints = (list) => describeProblems(list.problems, list.header);

const CLEAN = [
  { sku: '0017', name: 'Crème fraîche, 2 kg', unitPricePence: 129900, vatRate: 0 },
  { sku: 'B2', name: 'Chef’s 12" pizza', unitPricePence: 1999, vatRate: 0.2 },
];

describe('files as people save them', () => {
  it('gives the same products for any encoding, delimiter, title, spacing and heading', async () => {
    const saved = fc.record({
      encoding: fc.constantFrom('utf8', 'win1252', 'utf16le'),
      addBOM: fc.boolean(),
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      above: fc.constantFrom([], ['Price list, week 2; all branches', ''], ['sep=;'], ['', '']),
      between: fc.constantFrom([], [''], ['  ', '']),
      pad: fc.constantFrom('', ' ', '  '),
      vat: fc.constantFrom('20%', '20', '0.2'),
      headings: fc.constantFrom(
        ['sku', 'name', 'price', 'vat'],
        ['Product Code', 'DESCRIPTION', 'Price (£)', 'VAT %'],
        ['Item No.', 'Product name', 'Price ex. VAT', 'vat_rate'],
      ),
    });
    await fc.assert(
      fc.asyncProperty(saved, async ({ encoding, addBOM, delimiter, newline, pad, ...file }) => {
        const line = (cells) => cells.map((cell) => pad + cell + pad).join(delimiter);
        const text = [
          ...file.above,
          line(file.headings),
          line(['0017', '"Crème fraîche, 2 kg"', '"£1,299.00"', '0']),
          ...file.between,
          line(['B2', 'Chef’s 12" pizza', '19.99', file.vat]),
          ...file.between,
        ].join(newline);
        const list = await read(iconv.encode(text, encoding, { addBOM }));
        expect(list.problems).toEqual([]);
        expect(products(list)).toEqual(CLEAN);
      }),
      { seed: 8, numRuns: 200 },
    );
  });

  it('reads a short Windows file whose only special character is £', async () => {
    const list = await read(iconv.encode('sku;price\n0017;£12.99\n', 'win1252'));
    expect(products(list)).toEqual([{ sku: '0017', unitPricePence: 1299 }]);
  });

  it('undoes number formats on barcodes, and line breaks and capitals in labels', async () => {
    const list = await read('sku;name;storage;ean\nA;"Peas,\n garden";FROZEN;5,060,123,456,789.00');
    expect(products(list)).toEqual([
      { sku: 'A', name: 'Peas, garden', storage: 'Frozen', gtin: '5060123456789' },
    ]);
  });

  it('keeps empty cells in place between tabs', async () => {
    const list = await read('sku\tgtin\tprice\nA\t\t2.00');
    expect(products(list)).toEqual([{ sku: 'A', gtin: null, unitPricePence: 200 }]);
  });

  it('reads the sheet of a workbook that holds the list, with its numbers exact', async () => {
    const prices = [
      ['Week 2'],
      [],
      ['SKU', 'Price', 'VAT', 'Barcode'],
      ['0017', 0.1 + 19.89, 0.2, 5060123456789],
    ];
    const workbook = (...sheets) =>
      writeWorkbook(sheets.map((data, n) => ({ sheet: `S${n}`, data }))).toBuffer();
    const list = await readPriceList('list.xlsx', await workbook([['Notes']], prices));
    expect(list.rows).toEqual([
      { row: 4, sku: '0017', unitPricePence: 1999, vatRate: 0.2, gtin: '5060123456789' },
    ]);

    const twoLists = await workbook(prices, prices);
    await expect(readPriceList('list.xlsx', twoLists)).rejects.toThrow('Choose one with --sheet');
    expect((await readPriceList('list.xlsx', twoLists, { sheet: 's1' })).rows).toHaveLength(1);
  });
});

describe('columns', () => {
  it('takes a mapped heading over a usual one, and lists what it ignores', async () => {
    const list = await read('ref_no,Price,wsp_ex_vat,Buyer\nA,9.99,7.50,Sam', {
      map: ['price=WSP_EX_VAT', 'sku=ref_no'],
    });
    expect(products(list)).toEqual([{ sku: 'A', unitPricePence: 750 }]);
    expect(list.header.ignored).toEqual(['Price', 'Buyer']);
  });

  it('reads a column headed in pence as pence', async () => {
    expect(products(await read('sku,unitPricePence\nA,1999'))).toEqual([{ sku: 'A', unitPricePence: 1999 }]);
  });

  it('tells allergens never supplied from none', async () => {
    const list = await read('sku,allergens\nA,\nB,None\nC,Milk; Eggs');
    expect(list.rows.map(({ allergens }) => allergens)).toEqual([null, [], ['Milk', 'Eggs']]);
  });
});

describe('refusals', () => {
  it.each([
    ['A,1.00,0,5.06E+12', 'Row 3, column D (Barcode): "5.06E+12" has been shortened'],
    ['A,1.00,0,5060000000001000000', 'Row 3, column D (Barcode)'],
    ['A,1.00,0,5060000000000', 'has been rounded'],
    ['A,,0,', 'Row 3, column B (Price): the price is missing'],
    ['A,0,0,', 'Row 3, column B (Price): "0" is a price of zero'],
    ['A,1.00,17.5%,', 'Row 3, column C (VAT): "17.5%" is not a known VAT rate'],
    [',1.00,0,', 'Row 3, column A (SKU): the sku is missing'],
    ['A,1,020,0,', 'Row 3: it has 5 cells under 4 headings'],
    ['A,1.00,0,\nA,2.00,0,', 'Row 4, column B (Price): SKU "A" is also on row 3, with a different price'],
  ])('leaves out %j and keeps the rest', async (bad, message) => {
    const list = await read(`SKU,Price,VAT,Barcode\nGOOD,1.00,0,\n${bad}`);
    expect(complaints(list)).toContain(message);
    expect(list.rows.map(({ sku }) => sku)).toEqual(['GOOD']);
  });

  it('counts a row repeated exactly as one', async () => {
    const list = await read('sku,price\nA,1.5\nsku,price\nA,£1.50');
    expect(list).toMatchObject({ rows: [{ sku: 'A', unitPricePence: 150 }], problems: [] });
  });

  it.each([
    ['', [], 'The file is empty'],
    ['sku,price\n', [], 'no products'],
    ['id,cost\n1,2', [], 'The fullest reads "id", "cost"'],
    ['sku,Trade price,List price\nA,1,2', [], '"Trade price", "List price" could each be the price'],
    ['sku,name\nA,B', ['price=wsp'], 'no column "wsp" for price'],
    ['sku,price\nA,1', ['cost=price'], 'FIELD is one of sku, name'],
    ['sku,name\nA,B\nC,"Open\nD,E', [], 'Row 3, column 2: a quotation mark is never closed'],
    [`sku,price\n${'A,1\n'.repeat(MAX_IMPORT_ROWS)}A,1`, [], 'more than 300,000 rows'],
  ])('refuses unusable file %#', async (text, map, message) => {
    await expect(read(text, { map })).rejects.toThrow(message);
  });
});

describe('export', () => {
  const awkward = fc
    .string({ unit: fc.constantFrom(...'=+-@\'",;|\t\n aé£0＝🍓'), maxLength: 8 })
    .map((text) => text.trim());
  const filled = awkward.filter(Boolean);
  const product = fc.record({
    sku: filled,
    name: filled,
    category: fc.array(filled, { minLength: 1, maxLength: 3 }),
    packSize: awkward,
    unitPricePence: fc.integer({ min: 1, max: 10_000_000 }),
    vatRate: fc.constantFrom(0, 0.05, 0.2),
    stockState: fc.constantFrom('in_stock', 'low', 'out'),
    storage: awkward,
    gtin: fc.constantFrom(null, '00012345678905', '5060123456789'),
    ingredients: awkward,
    allergens: fc.option(fc.subarray(['=Milk', 'Tree nuts', 'Eggs'])),
    imageUrls: fc.subarray(['/api/pictures/a', 'https://example.com/a,b.png']),
    active: fc.boolean(),
  });

  it('imports back unchanged, and no cell starts a formula', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(product, { minLength: 1, selector: ({ sku }) => sku }),
        async (drawn) => {
          const range = drawn.map((fields) => exportedProductSchema.parse(fields));
          const csv = exportHeader() + exportRows(range);
          const list = await read(csv);
          expect(list.problems).toEqual([]);
          expect(products(list)).toEqual(range);
          expect(parse(csv, { bom: true }).flat()).not.toContainEqual(expect.stringMatching(/^[=+\-@＝\t]/));
        },
      ),
      { seed: 8, numRuns: 200 },
    );
  });
});
