import { expect, it } from 'vitest';
import { cardExpired, formatExpiry } from './cards';

it.each([
  [8, '2029-08-31T22:59:59.999Z', false],
  [8, '2029-08-31T23:00:00Z', true],
  [12, '2029-12-31T23:59:59.999Z', false],
  [12, '2030-01-01T00:00:00Z', true],
  [10, '2029-09-15T12:00:00Z', false],
])('a card for month %i of 2029 at %s: expired is %s', (expMonth, at, expired) => {
  expect(cardExpired({ expMonth, expYear: 2029 }, Date.parse(at))).toBe(expired);
});

it('prints an expiry as the card does', () => {
  expect(formatExpiry({ expMonth: 8, expYear: 2029 })).toBe('08/29');
});
