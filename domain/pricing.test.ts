import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MAX_BASKET_LINES, MAX_PRICE_PENCE, MAX_QUANTITY } from './limits';
import { formatPence } from './money';
import { bestPromotion, lineVatPence, priceLines, shortOfDelivery } from './pricing';

const line = (qty, listPricePence, vatRate = 0, unitPricePence = listPricePence) => ({
  qty,
  listPricePence,
  unitPricePence,
  vatRate,
});

describe('totals', () => {
  test('a basket with two promotions, and the same once one has ended', () => {
    expect(priceLines([line(10, 2000, 0, 1800), line(4, 1500, 0.2, 1299)], 'deliver')).toEqual({
      subtotalPence: 26000,
      discountPence: 2804,
      vatPence: 1039,
      deliveryPence: 0,
      totalPence: 24235,
    });
    expect(priceLines([line(10, 2000, 0, 1800), line(4, 1500, 0.2)], 'deliver').totalPence).toBe(25200);
  });

  test.each([
    [3, 333, 0.2, 200],
    [36, 166, 0.2, 1195],
    [1, 1010, 0.05, 51],
  ])('VAT on %i × %i at %d is %i', (qty, price, rate, vat) =>
    expect(lineVatPence(line(qty, price, rate))).toBe(vat),
  );

  test.each([
    [15000, 'deliver', 15999],
    [24999, 'deliver', 25998],
    [25000, 'deliver', 25000],
    [100, 'collect', 100],
  ])('%i of goods to %s costs %i', (goods, fulfilment, total) => {
    expect(priceLines([line(1, goods)], fulfilment)).toMatchObject({ totalPence: total, vatPence: 0 });
  });

  test('the delivery minimum is £150', () => expect([14999, 15000].map(shortOfDelivery)).toEqual([1, 0]));

  test('any basket within the limits agrees with exact arithmetic', () => {
    const price = fc.integer({ min: 1, max: MAX_PRICE_PENCE });
    const anyLine = fc.tuple(
      fc.integer({ min: 1, max: MAX_QUANTITY }),
      price,
      price,
      fc.constantFrom(0, 5, 20),
    );
    fc.assert(
      fc.property(fc.array(anyLine, { maxLength: MAX_BASKET_LINES, size: 'max' }), (drawn) => {
        let exact = 0n;
        const lines = drawn.map(([qty, one, other, percent]) => {
          const paid = BigInt(qty) * BigInt(Math.min(one, other));
          const hundredths = paid * BigInt(percent);
          exact += paid + hundredths / 100n + (hundredths % 100n >= 50n ? 1n : 0n);
          return line(qty, Math.max(one, other), percent / 100, Math.min(one, other));
        });
        expect(BigInt(priceLines(lines, 'collect').totalPence)).toBe(exact);
      }),
      { seed: 1 },
    );
  });
});

describe('promotions', () => {
  const [startsAt, endsAt] = ['2027-01-04T00:00:00Z', '2027-01-11T00:00:00Z'];
  const priceAt = (now, ...prices) =>
    bestPromotion(
      2000,
      prices.map((promoPricePence) => ({ promoPricePence, startsAt, endsAt })),
      now,
    )?.promoPricePence;

  test('one is live from its start to a millisecond before its end', () => {
    const moments = [
      Date.parse(startsAt) - 1,
      Date.parse(startsAt),
      Date.parse(endsAt) - 1,
      Date.parse(endsAt),
    ];
    expect(moments.map((now) => priceAt(now, 1800))).toEqual([undefined, 1800, 1800, undefined]);
  });

  test('the lowest wins, and none raises a price', () => {
    expect(priceAt(Date.parse(startsAt), 1800, 1700, 1900)).toBe(1700);
    expect(priceAt(Date.parse(startsAt), 2000, 2100)).toBeUndefined();
  });
});

test('amounts read as Intl would write them', () => {
  const intl = new Intl.NumberFormat('en-GB', { style: 'currency', currency: 'GBP' });
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 2 ** 43 }),
      (pence) => formatPence(pence) === intl.format(pence / 100),
    ),
    { seed: 1 },
  );
  expect(formatPence(-700)).toBe('−£7.00');
});
