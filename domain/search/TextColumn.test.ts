import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TextColumn } from './TextColumn';

const tail = fc.string({ unit: fc.constantFrom(...'az09 жя米'), maxLength: 4 });
const folded = fc.tuple(fc.constantFrom('', 'mozzarel', 'zzzzzzzzz'), tail).map((parts) => parts.join(''));

test('finds and sorts as the texts themselves would, in any script and at any length', () => {
  fc.assert(
    fc.property(fc.array(folded, { size: 'medium' }), folded, (texts, start) => {
      const column = new TextColumn();
      for (const text of texts) column.push(text);
      const textsAt = (positions) => positions.map((at) => texts[at]);

      const found = column.beginningWith(start).sort((a, b) => a - b);
      expect(textsAt(found)).toEqual(texts.filter((text) => text.startsWith(start)));
      expect(textsAt([...texts.keys()].sort((a, b) => column.compare(a, b)))).toEqual([...texts].sort());
    }),
    { seed: 7, numRuns: 500 },
  );
});
