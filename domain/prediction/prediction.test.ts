import { describe, expect, test } from 'vitest';
import { shiftDay } from '../londonTime';
import { habitsOf, HISTORY_DEPTH, orderingDay } from './history';
import { rankSuggestions } from './suggestions';
import { usualOrder } from './usualOrder';

const FRIDAY = '2027-01-08';
const MONDAY = '2027-01-11';

const order = (quantities, day?) => ({
  day,
  lines: Object.entries(quantities).map(([productId, qty]) => ({ productId, qty })),
});
const repeated = (count, quantities) => Array.from({ length: count }, () => order(quantities));
const listed = (history, today?) => usualOrder(history, today).lines.map((line) => line.productId);
const twiceWeekly = (weeks, monday, friday) =>
  Array.from({ length: weeks }, (_, week) => [
    order(monday, shiftDay(MONDAY, -7 * (week + 1))),
    order(friday, shiftDay(FRIDAY, -7 * (week + 1))),
  ]).flat();

describe('the usual order', () => {
  test('is empty without history, and is the only order when there is one', () => {
    expect(listed([])).toEqual([]);
    expect(listed([order({ oil: 2, chips: 4 })])).toEqual(['oil', 'chips']);
  });

  test('keeps a staple that was missed once, and leaves out a one-off and a dropped habit', () => {
    const history = [
      order({ chips: 4, candles: 1 }),
      ...repeated(14, { chips: 4, oil: 2 }),
      ...repeated(6, { chips: 4, lard: 1 }),
    ];
    expect(listed(history)).toEqual(['chips', 'oil']);
  });

  test.each([
    [[44, 4, 4], 4],
    [[6, 6, 6, 2, 2, 2, 2], 6],
    [[2, 8], 2],
    [[8, 2], 8],
  ])('quantities of %j, newest first, are usually %i', (quantities, usual) => {
    const history = quantities.map((chips) => order({ chips }));
    expect(usualOrder(history, undefined).lines).toMatchObject([{ qty: usual, lastQty: quantities[0] }]);
  });

  test("follows the weekday's own lines and quantities once there are four such orders", () => {
    const history = twiceWeekly(4, { milk: 6, chips: 2 }, { cod: 3, chips: 9 });
    expect(usualOrder(history, FRIDAY)).toMatchObject({
      weekday: 5,
      orderCount: 4,
      lines: [
        { productId: 'cod', qty: 3 },
        { productId: 'chips', qty: 9 },
      ],
    });
    expect(listed(history, MONDAY)).toEqual(['milk', 'chips']);
    expect(usualOrder(history.slice(0, 6), FRIDAY)).toMatchObject({ weekday: undefined, orderCount: 6 });
  });

  test('follows the weekday when only the quantities differ', () => {
    expect(usualOrder(twiceWeekly(4, { chips: 2 }, { chips: 9 }), FRIDAY).lines).toMatchObject([{ qty: 9 }]);
  });

  test("uses every day's orders when the weekday's have nothing more in common", () => {
    const history = [1, 2, 3, 4].flatMap((week) => [
      order({ chips: 1 }, shiftDay(MONDAY, -7 * week)),
      order({ chips: 1, [`special ${week}`]: 1 }, shiftDay(FRIDAY, -7 * week)),
    ]);
    expect(usualOrder(history, FRIDAY)).toMatchObject({ weekday: undefined, orderCount: 8 });
  });
});

describe('suggestions', () => {
  test('put a recent habit ahead of an equally frequent older one, and best sellers after both', () => {
    const history = [...repeated(3, { oat: 1 }), ...repeated(3, { soya: 1 })];
    expect(rankSuggestions(history, undefined, ['cola', 'soya'])).toEqual(['oat', 'soya', 'cola']);
  });

  test('settle a tie by popularity', () => {
    expect(rankSuggestions([order({ oil: 1, salt: 1 })], undefined, ['salt'])).toEqual(['salt', 'oil']);
  });

  test('are the best sellers for a new customer', () => {
    expect(rankSuggestions([], FRIDAY, ['chips', 'oil'])).toEqual(['chips', 'oil']);
  });
});

test('orders beyond the history depth are forgotten', () => {
  const history = [...repeated(HISTORY_DEPTH, { chips: 1 }), order({ lard: 1 })];
  expect(habitsOf(history).map((habit) => habit.productId)).toEqual(['chips']);
});

test('an order after midnight belongs to the evening before', () => {
  expect(orderingDay(Date.parse('2027-07-09T00:30:00+01:00'))).toBe('2027-07-08');
  expect(orderingDay(Date.parse('2027-07-09T04:00:00+01:00'))).toBe('2027-07-09');
});
