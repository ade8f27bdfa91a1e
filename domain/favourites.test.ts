import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyFavouriteEdits } from './favourites';
import { MAX_FAVOURITES } from './limits';

const at = (minute) => new Date(Date.UTC(2027, 0, 6, 10, minute)).toISOString();
const add = (productId, minute = 0, more = {}) => ({
  kind: 'add',
  productId,
  defaultQty: 1,
  at: at(minute),
  ...more,
});
const quantity = (productId, defaultQty, minute) => ({
  kind: 'quantity',
  productId,
  defaultQty,
  at: at(minute),
});
const remove = (productId, minute) => ({ kind: 'remove', productId, at: at(minute) });
const move = (productId, before) => ({ kind: 'move', productId, before });

const shelf = applyFavouriteEdits([], [add('oil'), add('chips'), add('salt')]).items;
const after = (...edits) =>
  applyFavouriteEdits(shelf, edits).items.map(({ productId, defaultQty }) => `${productId} ${defaultQty}`);

test('the latest quantity wins, in whatever order and however often the edits arrive', () => {
  const edits = [quantity('oil', 3, 1), quantity('oil', 9, 2), quantity('oil', 5, 3)];
  fc.assert(
    fc.property(fc.shuffledSubarray([...edits, ...edits], { minLength: 5 }), (arrivals) => {
      expect(after(...arrivals)[0]).toBe('oil 5');
    }),
    { seed: 1 },
  );
});

test('a removal yields to a later quantity or a later add, and beats an earlier one', () => {
  expect(after(quantity('oil', 5, 2), remove('oil', 1))).toContain('oil 5');
  expect(after(quantity('oil', 5, 1), add('oil', 3), remove('oil', 2))).toContain('oil 5');
  expect(after(quantity('oil', 5, 1), remove('oil', 2))).toEqual(['chips 1', 'salt 1']);
});

test('a quantity or a move does not bring back what was removed', () => {
  expect(after(remove('oil', 2), quantity('oil', 5, 1), move('oil', null))).toEqual(['chips 1', 'salt 1']);
});

test('moves and adds name the favourite to stand in front of', () => {
  expect(after(move('salt', 'oil'))).toEqual(['salt 1', 'oil 1', 'chips 1']);
  expect(after(move('oil', null))).toEqual(['chips 1', 'salt 1', 'oil 1']);
  expect(after(add('cod', 1, { before: 'chips' }))).toEqual(['oil 1', 'cod 1', 'chips 1', 'salt 1']);
});

test('a move in front of something that has gone, or of itself, changes nothing', () => {
  expect(after(move('oil', 'gone'), move('chips', 'chips'))).toEqual(['oil 1', 'chips 1', 'salt 1']);
});

test('an add past the limit is reported, and a removal makes room', () => {
  const full = applyFavouriteEdits(
    [],
    Array.from({ length: MAX_FAVOURITES }, (_, n) => add(`p${n}`)),
  ).items;
  const { items, overLimit } = applyFavouriteEdits(full, [add('oil'), remove('p0', 1), add('salt', 2)]);
  expect(overLimit).toEqual(['oil']);
  expect(items).toHaveLength(MAX_FAVOURITES);
  expect(items.at(-1).productId).toBe('salt');
});
