import { addToGroup } from '../addToGroup';

// The end of the text, a space, ten digits, 26 letters and anything else. Ten of these fit a double exactly.
const SYMBOLS = 39;
const OTHER = SYMBOLS - 1;
const PACKED = 10;
const FIRST_PLACE = SYMBOLS ** (PACKED - 1);
const SECOND_PLACE = FIRST_PLACE / SYMBOLS;
const WHOLLY_PACKED = /^[a-z\d]{0,10}$/;

/** The start of a folded text, as a number that sorts as the text does. */
function pack(text: string): number {
  let key = 0;
  for (let at = 0, place = FIRST_PLACE; at < PACKED && at < text.length; at++, place /= SYMBOLS) {
    const code = text.charCodeAt(at);
    if (code > 122) return key + OTHER * place;
    key += (code >= 97 ? code - 85 : code >= 48 ? code - 46 : 1) * place;
  }
  return key;
}

/** The first and last keys of the texts that begin with this. */
export const keySpan = (start: string) => ({ from: pack(start), to: pack(`${start}\uffff`) });

/** A number for the key's first two characters, in their order. */
export const openingOf = (key: number) => Math.floor(key / SECOND_PLACE);

/** Folded texts by position. Their keys lie together in memory, so scanning those is many times quicker. */
export class TextColumn {
  readonly texts: string[] = [];
  readonly keys: number[] = [];
  private readonly positionsByOpening = new Map<number, number[]>();

  push(text: string) {
    const key = pack(text);
    addToGroup(this.positionsByOpening, openingOf(key), this.texts.length);
    this.texts.push(text);
    this.keys.push(key);
  }

  /** In no particular order. */
  beginningWith(start: string): number[] {
    const { keys, texts } = this;
    const { from, to } = keySpan(start);
    let found: number[] = [];
    for (let opening = openingOf(from); opening <= openingOf(to); opening++)
      found = found.concat(this.positionsByOpening.get(opening) ?? []);
    if (!WHOLLY_PACKED.test(start)) return found.filter((at) => texts[at]?.startsWith(start));
    return start.length <= 2 ? found : found.filter((at) => (keys[at] ?? 0) >= from && (keys[at] ?? 0) <= to);
  }

  compare(a: number, b: number): number {
    const byKey = (this.keys[a] ?? 0) - (this.keys[b] ?? 0);
    if (byKey !== 0) return byKey;
    const [first = '', second = ''] = [this.texts[a], this.texts[b]];
    return first < second ? -1 : Number(first > second);
  }
}
