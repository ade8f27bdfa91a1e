import { letterBits, singularsOf, slipsAllowed, slipsBetween } from './spelling';

interface Term {
  word: string;
  letters: number;
  /** The index positions of the products whose names hold this word. */
  slots: number[];
}

interface WordMatch {
  slots: readonly number[];
  /** 0 for the word itself, 1 for its start, and from `NEAR` up for other spellings. */
  cost: number;
}

export const NEAR = 32;
/** A word that begins this many names is taken to be spelt as meant. */
const COMMON = 20;

const count = (matches: WordMatch[]) => matches.reduce((sum, { slots }) => sum + slots.length, 0);

/** Every word in the range's names, and where each occurs. */
export class Vocabulary {
  private readonly terms = new Map<string, Term>();
  private readonly byInitial = new Map<string, Term[]>();

  add(word: string, slot: number) {
    const known = this.terms.get(word);
    if (known) {
      if (known.slots[known.slots.length - 1] !== slot) known.slots.push(slot);
      return;
    }
    const term = { word, letters: letterBits(word), slots: [slot] };
    this.terms.set(word, term);
    const siblings = this.byInitial.get(word.charAt(0));
    if (siblings) siblings.push(term);
    else this.byInitial.set(word.charAt(0), [term]);
  }

  /** The words that `typed` may stand for, cheapest first. */
  match(typed: string): WordMatch[] {
    const begun = this.begunBy(typed);
    const found = count(begun);
    const singulars = singularsOf(typed).flatMap((singular) => {
      const term = this.terms.get(singular);
      return term ? [{ slots: term.slots, cost: 2 }] : [];
    });
    // Short words are one slip from too many others: "beer" should not bring beef.
    const doubtful = typed.length < 5 ? found + singulars.length === 0 : found < COMMON;
    const near = doubtful ? this.near(typed) : [];
    // A supplier's own misspelling must not hide the products that are spelt properly.
    const misspelt = found === 0 || (typed.length >= 7 && count(near) >= 5 * found);
    const discount = misspelt ? NEAR - 2 : 0;
    return [
      ...begun,
      ...singulars,
      ...near.map(({ slots, cost }) => ({ slots, cost: cost - discount })),
    ].sort((a, b) => a.cost - b.cost);
  }

  /** "icecream" as "ice" and "cream", or undefined when it is a known word or not two of them. */
  split(typed: string): [string, string] | undefined {
    if (typed.length < 6 || this.begunBy(typed).length > 0) return undefined;
    for (let at = typed.length - 3; at >= 3; at--) {
      const [first, second] = [typed.slice(0, at), typed.slice(at)];
      if (this.terms.has(first) && this.begunBy(second).length > 0) return [first, second];
    }
    return undefined;
  }

  private begunBy(typed: string): WordMatch[] {
    // Two letters are far more often the start of a word than all of one.
    const mayBeWhole = typed.length > 2 || /^\d/.test(typed);
    const matches: WordMatch[] = [];
    for (const { word, slots } of this.byInitial.get(typed.charAt(0)) ?? []) {
      if (word.startsWith(typed)) matches.push({ slots, cost: mayBeWhole && word === typed ? 0 : 1 });
    }
    return matches;
  }

  private near(typed: string): WordMatch[] {
    const allowed = slipsAllowed(typed);
    if (allowed === 0) return [];
    const letters = letterBits(typed);
    const matches: WordMatch[] = [];
    for (const [initial, terms] of this.byInitial) {
      const sameInitial = initial === typed[0];
      if (!sameInitial && typed.length < 5) continue;
      // People seldom get the first letter wrong, so that is the only slip such a word may hold.
      const limit = sameInitial ? allowed : 1;
      for (const term of terms) {
        let absent = letters & ~term.letters;
        absent &= absent - 1;
        if (limit > 1) absent &= absent - 1;
        if (absent !== 0) continue;
        const slips = slipsBetween(typed, term.word, limit);
        if (!slips) continue;
        const unfinished = term.word.length > typed.length + slips;
        matches.push({
          slots: term.slots,
          cost: NEAR + 2 * slips + (unfinished ? 1 : 0) + (sameInitial ? 0 : 2),
        });
      }
    }
    return matches;
  }
}
