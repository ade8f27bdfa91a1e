import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Shortlist } from './Shortlist';

test('gives what a full sort would, though it is offered only ranks within its cutoff', () => {
  const ranks = fc.array(fc.integer({ min: 0, max: 30 }), { maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(ranks, fc.integer({ min: 1, max: 20 }), (rankOf, limit) => {
      const shortlist = new Shortlist(limit);
      rankOf.forEach((rank, slot) => rank <= shortlist.cutoff && shortlist.add(rank, slot));

      const sorted = [...rankOf.keys()].sort((a, b) => rankOf[a] - rankOf[b] || b - a);
      expect(shortlist.take((a, b) => b - a)).toEqual(sorted.slice(0, limit));
    }),
    { seed: 7, numRuns: 300 },
  );
});
