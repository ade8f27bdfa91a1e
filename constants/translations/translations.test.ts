import { expect, test } from 'vitest';
import { t } from '.';

test('a count picks its plural, whichever was asked for first', () => {
  expect([2, 1, 0, 2].map((count) => t('common.lines', { count }))).toEqual([
    '2 lines',
    '1 line',
    '0 lines',
    '2 lines',
  ]);
});

test.each(['{{name}}', '$t(common.done)', "$& and $'", '<b>Fish & chips</b>'])(
  'the name %s stays text',
  (name) => {
    expect(t('basket.add', { name })).toBe(`Add ${name} to basket`);
  },
);
