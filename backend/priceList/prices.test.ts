import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_PRICE_PENCE } from '@/domain/limits';
import { formatPence } from '@/domain/money';
import { readVat } from './cells';
import { Unreadable } from './errors';
import { readPrice, writePrice } from './prices';

const pounds = { inPence: false, decimalCommas: false };
const seeded = { seed: 8, numRuns: 500 };

describe('prices', () => {
  it.each([
    ['19.99', 1999],
    ['£1,299.00', 129900],
    ['1,299', 129900],
    ['£ 4.5', 450],
    ['.85', 85],
    ['85p', 85],
    ['12 GBP', 1200],
    ['19,99', 1999],
    ['1.299,00', 129900],
    ['1 299,5', 129950],
    ['19.9900', 1999],
    ['19.989999999999998', 1999],
  ])('reads %s as %i pence', (text, pence) => {
    expect(readPrice(text, pounds)).toBe(pence);
  });

  it.each([
    ['0.00', 'zero'],
    ['-4.00', 'negative'],
    ['(£4.00)', 'negative'],
    ['1.299', 'fraction of a penny'],
    ['€4.00', 'not a price in pounds'],
    ['POA', 'not a price in pounds'],
    ['£', 'not a price in pounds'],
    ['1,29,9', 'not a price in pounds'],
    ['1e3', 'not a price in pounds'],
    ['100000.01', 'over the limit'],
  ])('refuses %s: %s', (text, cause) => {
    expect(readPrice(text, pounds).cause).toContain(cause);
  });

  it('will not guess at 1,250 or 1.250 among decimal commas', () => {
    for (const text of ['1,250', '1.250']) {
      expect(readPrice(text, { ...pounds, decimalCommas: true }).cause).toContain('thousands or decimals');
    }
  });

  it('reads every way of writing an amount as the same pence', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: MAX_PRICE_PENCE }), (pence) => {
        const british = formatPence(pence);
        const continental = british.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
        for (const text of [british, continental, writePrice(pence), String(pence * 0.01), `${pence}p`]) {
          expect(readPrice(text, pounds)).toBe(pence);
        }
      }),
      seeded,
    );
  });

  it('gives whole pence in range or a cause, whatever is typed', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,£p -e'), maxLength: 12 }), (text) => {
        const price = readPrice(text, pounds);
        if (price instanceof Unreadable) return price.cause.includes(text);
        return Number.isInteger(price) && price >= 1 && price <= MAX_PRICE_PENCE;
      }),
      seeded,
    );
  });
});

describe('VAT rates', () => {
  it.each([
    [0.2, ['20%', '20', '0.2', '0.20', '20.00 %', '0,2', 'Standard']],
    [0.05, ['5%', '5', '.05', 'reduced']],
    [0, ['0%', '0', '0.00', 'Zero-rated']],
  ])('reads %d', (rate, spellings) => {
    for (const text of spellings) expect(readVat(text)).toBe(rate);
  });

  it.each(['17.5%', '0.2%', '2', 'T1', 'yes', '-20'])('refuses %s', (text) => {
    expect(readVat(text).cause).toContain('not a known VAT rate');
  });
});
