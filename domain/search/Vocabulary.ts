import { letterBits, singularsOf, slipsAllowed, slipsBetween } from './spelling';
import { keySpan, TextColumn } from './TextColumn';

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
  /** The index positions of the products whose names hold each word. */
  private readonly slotsByWord = new Map<string, number[]>();
  private readonly words = new TextColumn();
  private readonly letters: number[] = [];

  add(word: string, slot: number) {
    const slots = this.slotsByWord.get(word);
    if (slots) {
      if (slots[slots.length - 1] !== slot) slots.push(slot);
      return;
    }
    this.slotsByWord.set(word, [slot]);
    this.words.push(word);
    this.letters.push(letterBits(word));
  }

  /** The words that `typed` may stand for, cheapest first. */
  match(typed: string): WordMatch[] {
    const begun = this.begunBy(typed);
    const found = count(begun);
    const singulars = singularsOf(typed).flatMap((singular) => {
      const slots = this.slotsByWord.get(singular);
      return slots ? [{ slots, cost: 2 }] : [];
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
      if (this.slotsByWord.has(first) && this.begunBy(second).length > 0) return [first, second];
    }
    return undefined;
  }

  private begunBy(typed: string): WordMatch[] {
    // Two letters are far more often the start of a word than all of one.
    const mayBeWhole = typed.length > 2 || /^\d/.test(typed);
    return this.words.beginningWith(typed).map((at) => {
      const word = this.words.texts[at] ?? '';
      return { slots: this.slotsByWord.get(word) ?? [], cost: mayBeWhole && word === typed ? 0 : 1 };
    });
  }

  private near(typed: string): WordMatch[] {
    const allowed = slipsAllowed(typed);
    if (allowed === 0) return [];
    const wanted = letterBits(typed);
    const initial = keySpan(typed.charAt(0));
    const latin = initial.from < initial.to;
    const { letters, words } = this;
    const matches: WordMatch[] = [];
    for (let at = 0; at < letters.length; at++) {
      // Each slip can explain one absent letter, which is cleared from these bits.
      let absent = wanted & ~(letters[at] ?? 0);
      absent &= absent - 1;
      if (absent & (absent - 1)) continue;
      const key = words.keys[at] ?? 0;
      const sameInitial =
        key >= initial.from && key <= initial.to && (latin || words.texts[at]?.[0] === typed[0]);
      if (!sameInitial && typed.length < 5) continue;
      // People seldom get the first letter wrong, so that is the only slip such a word may hold.
      const limit = sameInitial ? allowed : 1;
      if (absent && limit < 2) continue;
      const word = words.texts[at] ?? '';
      const slips = slipsBetween(typed, word, limit);
      if (!slips) continue;
      const unfinished = word.length > typed.length + slips;
      matches.push({
        slots: this.slotsByWord.get(word) ?? [],
        cost: NEAR + 2 * slips + (unfinished ? 1 : 0) + (sameInitial ? 0 : 2),
      });
    }
    return matches;
  }
}
