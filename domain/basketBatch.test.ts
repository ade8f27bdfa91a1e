import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planBatch } from './basketBatch';
import { freeName, suggestName } from './basketNames';
import { forgottenHabits, looksMistyped } from './basketSlips';
import { basketNameKey, basketNameSchema } from './wire/savedBaskets';

const lines = (quantities) => Object.entries(quantities).map(([productId, qty]) => ({ productId, qty }));
const anything = () => undefined;

test('adding all raises each line to at least the quantity, and offers the rest on top', () => {
  const plan = planBatch(
    lines({ oil: 5, chips: 1 }),
    lines({ oil: 2, chips: 4, cream: 3 }),
    'raise',
    anything,
  );
  expect(plan.lines).toEqual(lines({ oil: 5, chips: 4, cream: 3 }));
  expect(planBatch(plan.lines, plan.onTop, 'sum', anything).lines).toEqual(
    lines({ oil: 7, chips: 5, cream: 3 }),
  );
});

test('an exact line lowers the quantity too', () => {
  const plan = planBatch(lines({ oil: 5 }), [{ productId: 'oil', qty: 2, exact: true }], 'raise', anything);
  expect(plan).toMatchObject({ lines: lines({ oil: 2 }), onTop: [] });
});

test('a merge of 600 and 600 gives 999, and says so', () => {
  const plan = planBatch(lines({ oil: 600 }), lines({ oil: 600 }), 'sum', anything);
  expect(plan).toMatchObject({ lines: lines({ oil: 999 }), capped: ['oil'] });
});

test('the line after the 500th is skipped, while lines already there can still rise', () => {
  const full = Array.from({ length: 500 }, (_, index) => ({ productId: `p${index}`, qty: 1 }));
  const plan = planBatch(full, lines({ extra: 1, p0: 4 }), 'raise', anything);
  expect(plan.skipped).toEqual([{ productId: 'extra', qty: 1, reason: 'basket_full' }]);
  expect(plan.changes).toEqual(lines({ p0: 4 }));
});

test('the changes lead to the planned basket, and adding all twice changes nothing more', () => {
  const some = fc.dictionary(fc.constantFrom(...'abcdef'), fc.integer({ min: 1, max: 999 })).map(lines);
  const cannotAdd = (productId) => (productId === 'f' ? 'out_of_stock' : undefined);
  fc.assert(
    fc.property(some, some, fc.constantFrom('raise', 'sum', 'replace'), (basket, batch, mode) => {
      const plan = planBatch(basket, batch, mode, cannotAdd);
      const applied = new Map([...basket, ...plan.changes].map(({ productId, qty }) => [productId, qty]));
      expect(new Map([...applied].filter(([, qty]) => qty > 0))).toEqual(
        new Map(plan.lines.map(({ productId, qty }) => [productId, qty])),
      );
      expect(plan.takenCount + plan.skipped.length).toBe(batch.length);
      expect(planBatch(plan.lines, batch, 'raise', cannotAdd).changes).toEqual([]);
    }),
    { seed: 4 },
  );
});

test('a doubled digit is noticed, and a busy week is not', () => {
  expect([looksMistyped(44, 4), looksMistyped(11, 1), looksMistyped(8, 4), looksMistyped(3, 1)]).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('habits are recalled for a usual order, and not for a top-up', () => {
  const usual = [
    ...['oil', 'chips', 'cream'].map((productId) => ({ productId, chance: 0.9 })),
    { productId: 'salt', chance: 0.3 },
  ];
  expect(forgottenHabits(usual, (id) => id === 'chips' || id === 'cream')).toEqual([usual[0]]);
  expect(forgottenHabits(usual, (id) => id === 'chips')).toEqual([]);
});

test('the suggested name is the day in London, made unique', () => {
  const justPastMidnight = Date.parse('2027-07-01T23:30:00Z');
  expect(suggestName([], justPastMidnight)).toBe('Friday');
  expect(suggestName([{ name: 'FRIDAY' }], justPastMidnight)).toBe('Friday 2 Jul');
  expect(suggestName([{ name: 'Friday' }, { name: 'Friday 2 Jul' }], justPastMidnight)).toBe(
    'Friday 2 Jul 2',
  );
});

test('a copy of the longest name is still a valid name', () => {
  const name = '🍕'.repeat(40);
  expect(basketNameSchema.parse(freeName([{ name }], name))).toBe(`${'🍕'.repeat(38)} 2`);
});

test.each([
  ['  Bank   holiday ', 'bank HOLIDAY'],
  ['Cafe\u0301', 'CAFÉ'],
  ['Пятница', 'пятница'],
  ['Straße', 'STRASSE'],
])('“%s” and “%s” are the same name', (one, other) => {
  expect(basketNameKey(basketNameSchema.parse(one))).toBe(basketNameKey(basketNameSchema.parse(other)));
});
