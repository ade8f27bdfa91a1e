import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { shiftDay } from '../../domain/londonTime';
import { evaluate } from './evaluate';
import { readHistories } from './readHistories';

const HEADER = 'customer,seq,date,product,qty\n';
const folder = mkdtempSync(join(tmpdir(), 'larder-eval-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileOf(text) {
  const file = join(folder, 'orders.csv');
  writeFileSync(file, text);
  return file;
}
const order = (productIds, day?) => ({ day, lines: productIds.map((productId) => ({ productId, qty: 1 })) });

/** Kitchens with a list of staples and occasional lines for each of their days, and a few one-offs an order. */
function kitchens({ weekdays, dated }) {
  const draws = fc.sample(fc.noBias(fc.nat(9999)), { seed: 7, numRuns: 60_000 });
  const random = () => draws.pop() / 10_000;
  const product = () => `p${Math.floor(1000 * random() ** 2)}`;
  return Array.from({ length: 30 }, () => {
    const lists = weekdays.map(() =>
      Array.from({ length: 25 }, () => ({ id: product(), chance: random() < 0.5 ? 0.9 : 0.3 })),
    );
    return Array.from({ length: 20 }, (_, n) => {
      const turn = n % weekdays.length;
      const regular = lists[turn].filter(({ chance }) => random() < chance).map(({ id }) => id);
      const day = shiftDay('2026-01-05', 7 * Math.floor(n / weekdays.length) + weekdays[turn]);
      return order([...new Set([...regular, product(), product()])], dated ? day : undefined);
    }).reverse();
  });
}

test('the command prints recall and the taps from each start', () => {
  const file = fileOf(`${HEADER}a,1,,oil,\na,1,,lard,\na,2,,oil,\na,2,,cod,\nb,1,,tea,\n`);
  const printed = execFileSync(process.execPath, ['--import', 'tsx', 'scripts/eval.ts', file]).toString();
  expect(printed).toContain('Customers 1 (left out: 1 with only one order)');
  expect(printed).toContain('Recall@10 0.500');
  expect(printed).toMatch(/usual order" +7\.0\n.*last order +7\.0\n.*empty basket +12\.0/);
}, 30_000);

test("nobody's hidden order informs a prediction", () => {
  const histories = ['a', 'b', 'c'].map((own) => [order(['novelty']), order([own])]);
  expect(evaluate(histories).recall).toBe(0);
});

test('best sellers come from before the day of the hidden order', () => {
  const customer = [order(['turkey'], '2026-06-01'), order(['oil'], '2026-05-01')];
  const otherBuysTurkeyOn = (day) => [customer, [order(['tea'], '2027-06-01'), order(['turkey'], day)]];
  expect(evaluate(otherBuysTurkeyOn('2026-05-31')).recall).toBe(0.5);
  expect(evaluate(otherBuysTurkeyOn('2026-06-02')).recall).toBe(0);
});

test.each([
  ['weekly kitchens', { weekdays: [0], dated: true }],
  ['kitchens with a Monday and a Friday list', { weekdays: [0, 4], dated: true }],
  ['the same with blank dates', { weekdays: [0, 4], dated: false }],
])('the usual order is the cheapest start for %s', (_, shape) => {
  const { taps } = evaluate(kitchens(shape));
  expect(taps.usualOrder).toBeLessThan(0.8 * Math.min(taps.lastOrder, taps.emptyBasket));
});

describe('reading a file', () => {
  test('takes rows in any order, sorts seq as numbers and sums a repeated product', async () => {
    const rows = 'a,9,2026-01-05,oil,2\r\na,10,2026-01-12 09:30,007,\r\n\r\na,9,,oil,3\r\n';
    expect(await readHistories(fileOf(`\uFEFFCustomer,Seq,Date,Product,Qty\r\n${rows}`))).toEqual([
      [
        { day: '2026-01-12', lines: [{ productId: '007', qty: 1 }] },
        { day: '2026-01-05', lines: [{ productId: 'oil', qty: 5 }] },
      ],
    ]);
  });

  test.each([
    ['customer,product\na,oil\n', 'the header lacks seq, date, qty'],
    [`${HEADER}a,1,,oil,\na,two,,oil,\n`, 'line 3: seq must be a whole number'],
    [`${HEADER}a,1,05/01/2026,oil,\n`, 'line 2: date must be YYYY-MM-DD or blank'],
    [`${HEADER}a,1,2026-02-30,oil,\n`, 'line 2: date must be'],
    [`${HEADER}a,1,,,-1\n`, 'line 2: product is blank; qty must be a number above 0'],
    [`${HEADER}a,1,,oil\n`, 'on line 2'],
    [`${HEADER}a,1,,oil,\n`, 'no customer has two orders'],
    ['', 'no customer has two orders'],
  ])('refuses %j', async (text, message) => {
    await expect(readHistories(fileOf(text)).then(evaluate)).rejects.toThrow(message);
  });
});
