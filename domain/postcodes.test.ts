import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { deliveringBranch, distanceKm, locatePostcode, nearestBranch, prefixCovers } from './postcodes';

const LONDON = { lat: 51.508, lng: -0.128 };
const EDINBURGH = { lat: 55.953, lng: -3.188 };

describe('a delivery prefix', () => {
  test.each([
    ['E1', 'E1 4AB', true],
    ['E1', 'e14ab', true],
    ['E1', 'E1W 2AB', true],
    ['E1', 'E14 5AB', false],
    ['E14', 'e14ab', false],
    ['E14', 'e145ab', true],
    ['E1W', 'E1 4AB', false],
    ['E', 'E14 5AB', true],
    ['E', 'EC1A 1BB', false],
    ['E', 'EN3 4AB', false],
    [' en ', 'EN3 4AB', true],
    ['', 'E1 4AB', false],
    ['E1', 'E1', false],
  ])('"%s" covers "%s": %s', (prefix, postcode, expected) => {
    expect(prefixCovers(prefix, postcode)).toBe(expected);
  });

  test('covers a district however it is typed, and no other district', () => {
    const district = fc.integer({ min: 1, max: 29 });
    const space = fc.constantFrom('', ' ', '  ');
    const property = fc.property(
      district,
      district,
      space,
      space,
      fc.boolean(),
      (ours, theirs, before, between, lower) => {
        const typed = `${before}LS${theirs}${between}4AB`;
        expect(prefixCovers(`LS${ours}`, lower ? typed.toLowerCase() : typed)).toBe(ours === theirs);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('the delivering branch', () => {
  const far = { id: 'far', ...EDINBURGH, deliveryPostcodePrefixes: ['E', 'ZZ'] };
  const near = { id: 'near', ...LONDON, deliveryPostcodePrefixes: ['E1'] };
  const elsewhere = { id: 'elsewhere', ...LONDON, deliveryPostcodePrefixes: ['SE'] };
  const branches = [elsewhere, far, near];

  test('is the default branch when that covers the address', () => {
    expect(deliveringBranch(branches, 'E1 4AB', 'far')).toBe(far);
  });

  test('is otherwise the nearest that covers it', () => {
    expect(deliveringBranch(branches, 'E1 4AB', 'elsewhere')).toBe(near);
    expect(deliveringBranch(branches, 'E1 4AB', null)).toBe(near);
  });

  test('still delivers to a covered postcode that the table cannot place', () => {
    expect(deliveringBranch(branches, 'ZZ1 1AA')).toBe(far);
  });

  test('is none when no prefix covers the address', () => {
    expect(deliveringBranch(branches, 'TR1 1AA', 'near')).toBeUndefined();
  });
});

describe('placing a postcode', () => {
  test('finds its district', () => {
    expect(distanceKm(locatePostcode('sw1a1aa'), LONDON)).toBeLessThan(3);
    expect(distanceKm(locatePostcode('EH1 1YZ'), EDINBURGH)).toBeLessThan(3);
    expect(nearestBranch([LONDON, EDINBURGH], 'NE1 4ST')).toBe(EDINBURGH);
  });

  test.each(['ZZ9 9ZZ', 'E99 1AA', 'EN30 4AB', 'E1', '', 'constructor'])(
    'gives no position for "%s"',
    (typed) => {
      expect(locatePostcode(typed)).toBeUndefined();
      expect(nearestBranch([LONDON], typed)).toBeUndefined();
    },
  );
});

test('London is 534 km from Edinburgh', () => {
  expect(Math.round(distanceKm(LONDON, EDINBURGH))).toBe(534);
});
