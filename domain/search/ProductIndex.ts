import { keySpan, TextColumn } from './TextColumn';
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

/** The slots of products that rank alike, under a rank for which lower is better. */
type Groups = Map<number, number[]>;

const WHOLE_SKU = -1;
const START_OF_SKU = NEAR - 1;
const COST_CEILING = 255;
const LENGTH_CEILING = 255;
/** Leaves room below it for every combination of cost, leading word and length. */
const TIER = 2 ** 20;
const LETTER_A = keySpan('a');
/** About as many keys as share their first two letters. */
const LIST_GROUP = (LETTER_A.to - LETTER_A.from) / 38;

function group(groups: Groups, rank: number, slot: number) {
  const peers = groups.get(rank);
  if (peers) peers.push(slot);
  else groups.set(rank, [slot]);
}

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
    const groups: Groups = new Map();
    const { keys } = this.names;
    for (let slot = 0; slot < keys.length; slot++) {
      const key = keys[slot] ?? 0;
      if (this.shows(slot, accept)) group(groups, key < LETTER_A.from ? TIER : (key / LIST_GROUP) | 0, slot);
    }
    return { ...this.takeBest(groups, limit), query: '' };
  }

  /** The customer's own products first, then starts of a word or of the SKU, then near spellings. */
  search(query: string, ownIds: readonly string[], selection: Selection<Product>): Found<Product> {
    if (isSearchable(query)) {
      for (const words of this.readings(queryWords(query))) {
        const found = this.takeBest(this.rank(words, ownIds, selection), selection.limit);
        if (found.total > 0) return { ...found, query: words.join(' ') };
      }
    }
    return { products: [], total: 0, query };
  }

  private shows(slot: number, accept: Selection<Product>['accept']) {
    return this.listed[slot] && (!accept || accept(this.products[slot] as Product));
  }

  /** Sorts only the groups that reach the page, which is what keeps a two-letter query quick. */
  private takeBest(groups: Groups, limit: number) {
    let best: number[] = [];
    let total = 0;
    for (const rank of Int32Array.from(groups.keys()).sort()) {
      const slots = groups.get(rank) ?? [];
      total += slots.length;
      if (best.length >= limit) continue;
      slots.sort((a, b) => this.names.compare(a, b) || this.skus.compare(a, b));
      best = best.concat(slots.slice(0, limit - best.length));
    }
    return { products: best.map((slot) => this.products[slot] as Product), total };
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

  private rank(words: string[], ownIds: readonly string[], { accept }: Selection<Product>): Groups {
    const { slots, costs } = this.matchAll(words);
    const own = new Uint8Array(this.products.length);
    for (const id of ownIds) own[this.slotsById.get(id) ?? -1] = 1;
    const sku = keySpan(words.join(''));
    const opening = keySpan(words[0]?.slice(0, 3) ?? '');
    const groups: Groups = new Map();
    slots.forEach((slot) => {
      if (!this.shows(slot, accept)) return;
      const cost = costs[slot] ?? 0;
      const tier = (cost >= NEAR ? 2 : 0) + (own[slot] ? 0 : 1);
      const name = this.names.keys[slot] ?? 0;
      const opens = name >= opening.from && name <= opening.to;
      const likeness = (Math.min(cost, COST_CEILING) + 1) * 2 + (opens ? 0 : 1);
      // Shorter names are closer matches. Products found by SKU run in the order of its next character.
      const place =
        cost === START_OF_SKU
          ? (LENGTH_CEILING * ((this.skus.keys[slot] ?? 0) - sku.from)) / (sku.to - sku.from + 1)
          : (this.nameLengths[slot] ?? 0);
      group(groups, tier * TIER + likeness * (LENGTH_CEILING + 1) + (place | 0), slot);
    });
    return groups;
  }

  /** The slots whose names match every word, or whose SKUs start with them all, and what each costs. */
  private matchAll(words: string[]) {
    const wordsMatched = new Uint8Array(this.products.length);
    const costs = new Int16Array(this.products.length);
    const slots: number[] = [];
    words.forEach((word, position) => {
      const last = position === words.length - 1;
      for (const match of this.vocabulary.match(word)) {
        for (const slot of match.slots) {
          if (wordsMatched[slot] !== position) continue;
          wordsMatched[slot] = position + 1;
          costs[slot] = (costs[slot] ?? 0) + match.cost;
          if (last) slots.push(slot);
        }
      }
    });
    const typedSku = words.join('');
    const wholeKey = keySpan(typedSku).from;
    this.skus.beginningWith(typedSku).forEach((slot) => {
      const byName = wordsMatched[slot] === words.length;
      if (!byName) slots.push(slot);
      const whole = this.skus.keys[slot] === wholeKey && this.skus.texts[slot] === typedSku;
      const cost = whole ? WHOLE_SKU : START_OF_SKU;
      costs[slot] = byName ? Math.min(cost, costs[slot] ?? 0) : cost;
    });
    return { slots, costs };
  }
}
