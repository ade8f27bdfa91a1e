import { Shortlist } from './Shortlist';
import { keySpan, openingOf, TextColumn } from './TextColumn';
import { NEAR, Vocabulary } from './Vocabulary';
import { bareSku, isSearchable, queryWords, wordsOf } from './words';

export interface Searchable {
  id: string;
  sku: string;
  name: string;
  active: boolean;
}

interface Selection<Product> {
  limit: number;
  accept?: (product: Product) => boolean;
}

interface Found<Product> {
  products: Product[];
  /** How many there are without the limit. */
  total: number;
  /** The words that found them, which differ from what was typed when that found nothing. */
  query: string;
}

const WHOLE_SKU = -1;
const START_OF_SKU = NEAR - 1;
const LENGTH_CEILING = 255;
/** Leaves room below it for every combination of cost, leading word and length. */
const TIER = 2 ** 20;
const LETTER_A = keySpan('a');

/** Search and listing for the server and the app alike. Products are put in one by one, in any order. */
export class ProductIndex<Product extends Searchable> {
  // A column for each fact, by slot, so that ranking thousands of products never has to visit them.
  private readonly products: Product[] = [];
  private readonly listed: boolean[] = [];
  private readonly nameLengths: number[] = [];
  private readonly names = new TextColumn();
  private readonly skus = new TextColumn();
  private readonly slotsById = new Map<string, number>();
  private readonly vocabulary = new Vocabulary();
  private marked?: { ids: readonly string[]; marks: Uint8Array };

  put(product: Product) {
    let slot = this.slotsById.get(product.id) ?? -1;
    const known = this.products[slot];
    if (known?.name !== product.name || known.sku !== product.sku) {
      this.remove(product.id);
      slot = this.products.length;
      const words = wordsOf(product.name);
      const name = words.join(' ');
      this.names.push(name);
      this.nameLengths.push(Math.min(name.length, LENGTH_CEILING));
      this.skus.push(bareSku(product.sku));
      this.slotsById.set(product.id, slot);
      for (const word of words) this.vocabulary.add(word, slot);
    }
    this.products[slot] = product;
    this.listed[slot] = product.active;
  }

  remove(id: string) {
    const slot = this.slotsById.get(id);
    if (slot !== undefined) this.listed[slot] = false;
    this.slotsById.delete(id);
  }

  /** Active products by name, with those that start with a number after Z. */
  list({ limit, accept }: Selection<Product>): Found<Product> {
    const shortlist = new Shortlist(limit);
    let total = 0;
    this.names.keys.forEach((key, slot) => {
      if (!this.listed[slot] || accept?.(this.products[slot] as Product) === false) return;
      total++;
      const rank = openingOf(key) + (key < LETTER_A.from ? TIER : 0);
      if (rank <= shortlist.cutoff) shortlist.add(rank, slot);
    });
    return { products: this.productsOn(shortlist), total, query: '' };
  }

  /** The customer's own products first, then starts of a word or of the SKU, then near spellings. */
  search(query: string, ownIds: readonly string[], { limit, accept }: Selection<Product>): Found<Product> {
    if (isSearchable(query)) {
      for (const words of this.readings(queryWords(query))) {
        const shortlist = new Shortlist(limit);
        const total = this.rank(words, ownIds, accept, shortlist);
        if (total > 0) return { products: this.productsOn(shortlist), total, query: words.join(' ') };
      }
    }
    return { products: [], total: 0, query };
  }

  private productsOn(shortlist: Shortlist) {
    return shortlist
      .take((a, b) => this.names.compare(a, b) || this.skus.compare(a, b))
      .map((slot) => this.products[slot] as Product);
  }

  /** A 1 in the slot of each of these products. A device asks for the same ones with every key. */
  private marksOf(ids: readonly string[]) {
    if (this.marked?.ids !== ids || this.marked.marks.length !== this.products.length) {
      this.marked = { ids, marks: new Uint8Array(this.products.length) };
      for (const id of ids) this.marked.marks[this.slotsById.get(id) ?? -1] = 1;
    }
    return this.marked.marks;
  }

  /** Run-together words split, then the words as typed, then joined, then without a pack size. */
  private *readings(words: string[]): Generator<string[]> {
    if (words.length === 0) return;
    const split = words.flatMap((word) => this.vocabulary.split(word) ?? word);
    if (split.length > words.length) yield split;
    yield words;
    for (let at = 1; at < words.length; at++) {
      const pair = words.slice(at - 1, at + 1).join('');
      if (!/\d/.test(pair)) yield [...words.slice(0, at - 1), pair, ...words.slice(at + 1)];
    }
    const named = words.filter((word) => word.length > 2 && !/^\d/.test(word));
    if (named.length > 0 && named.length < words.length) yield named;
  }

  // The loops from here on run over thousands of matches, and are plain because phones interpret them.

  /** Offers each match to the shortlist, and counts them. */
  private rank(
    words: string[],
    ownIds: readonly string[],
    accept: Selection<Product>['accept'],
    shortlist: Shortlist,
  ) {
    const { products, listed, nameLengths } = this;
    const [names, skus] = [this.names.keys, this.skus.keys];
    const { slots, costs } = this.matchAll(words);
    const own = this.marksOf(ownIds);
    const { from: firstSku, to: lastSku } = keySpan(words.join(''));
    const { from: firstName, to: lastName } = keySpan(words[0]?.slice(0, 3) ?? '');
    let total = 0;
    for (let at = 0; at < slots.length; at++) {
      const slot = slots[at] ?? 0;
      if (!listed[slot] || accept?.(products[slot] as Product) === false) continue;
      total++;
      const cost = costs[slot] ?? 0;
      const tier = (cost >= NEAR ? 2 : 0) + (own[slot] ? 0 : 1);
      const name = names[slot] ?? 0;
      const opens = name >= firstName && name <= lastName;
      const likeness = (cost + 1) * 2 + (opens ? 0 : 1);
      // Shorter names are closer matches. Products found by SKU run in the order of its next character.
      const place =
        cost === START_OF_SKU
          ? (LENGTH_CEILING * ((skus[slot] ?? 0) - firstSku)) / (lastSku - firstSku + 1)
          : (nameLengths[slot] ?? 0);
      const rank = tier * TIER + likeness * (LENGTH_CEILING + 1) + (place | 0);
      if (rank <= shortlist.cutoff) shortlist.add(rank, slot);
    }
    return total;
  }

  /** The slots whose SKUs start with all the words, or whose names match every one, and what each costs. */
  private matchAll(words: string[]) {
    const typedSku = words.join('');
    const slots = this.skus.beginningWith(typedSku);
    const costs = new Int16Array(this.products.length);
    const { keys, texts } = this.skus;
    const wholeKey = keySpan(typedSku).from;
    for (let at = 0; at < slots.length; at++) {
      const slot = slots[at] ?? 0;
      costs[slot] = keys[slot] === wholeKey && texts[slot] === typedSku ? WHOLE_SKU : START_OF_SKU;
    }

    const wordsMatched = new Uint8Array(this.products.length);
    const costsSoFar = new Int16Array(this.products.length);
    words.forEach((word, position) => {
      const last = position === words.length - 1;
      for (const { slots: holders, cost } of this.vocabulary.match(word)) {
        for (let at = 0; at < holders.length; at++) {
          const slot = holders[at] ?? 0;
          if (wordsMatched[slot] !== position) continue;
          wordsMatched[slot] = position + 1;
          const byName = (costsSoFar[slot] = (costsSoFar[slot] ?? 0) + cost);
          if (!last) continue;
          const bySku = costs[slot];
          if (!bySku) slots.push(slot);
          if (!bySku || byName < bySku) costs[slot] = byName;
        }
      }
    });
    return { slots, costs };
  }
}
