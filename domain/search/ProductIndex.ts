import { NEAR, Vocabulary } from './Vocabulary';
import { bareSku, isSearchable, queryWords, wordsOf } from './words';

export interface Searchable {
  id: string;
  sku: string;
  name: string;
  active: boolean;
}

interface Entry<Product> {
  product: Product;
  /** The folded name, by which products are listed. */
  name: string;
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

/** Products that rank alike, under a rank for which lower is better. */
type Groups<Product> = Map<number, Entry<Product>[]>;

const WHOLE_SKU = -1;
const START_OF_SKU = NEAR - 1;
const COST_CEILING = 255;
const LENGTH_CEILING = 255;
/** Leaves room below it for every combination of cost, leading word and length. */
const TIER = 2 ** 20;

const compare = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

function group<Product>(groups: Groups<Product>, rank: number, entry: Entry<Product>) {
  const peers = groups.get(rank);
  if (peers) peers.push(entry);
  else groups.set(rank, [entry]);
}

/** Sorts only the groups that reach the page, which is what keeps a two-letter query quick. */
function takeBest<Product extends Searchable>(groups: Groups<Product>, limit: number) {
  let products: Product[] = [];
  let total = 0;
  for (const rank of Int32Array.from(groups.keys()).sort()) {
    const entries = groups.get(rank) ?? [];
    total += entries.length;
    if (products.length >= limit) continue;
    entries.sort((a, b) => compare(a.name, b.name) || compare(a.product.sku, b.product.sku));
    products = products.concat(entries.slice(0, limit - products.length).map(({ product }) => product));
  }
  return { products, total };
}

/** Search and listing for the server and the app alike. Products are put in one by one, in any order. */
export class ProductIndex<Product extends Searchable> {
  private readonly entries: (Entry<Product> | undefined)[] = [];
  private readonly skus: string[] = [];
  private readonly slotsById = new Map<string, number>();
  private readonly slotsBySkuStart = new Map<string, number[]>();
  private readonly vocabulary = new Vocabulary();

  put(product: Product) {
    const known = this.entries[this.slotsById.get(product.id) ?? -1];
    if (known?.product.name === product.name && known.product.sku === product.sku) {
      known.product = product;
      return;
    }
    if (known) this.remove(product.id);
    const slot = this.entries.length;
    const words = wordsOf(product.name);
    const sku = bareSku(product.sku);
    this.entries.push({ product, name: words.join(' ') });
    this.skus.push(sku);
    this.slotsById.set(product.id, slot);
    for (const word of words) this.vocabulary.add(word, slot);
    const siblings = this.slotsBySkuStart.get(sku.slice(0, 2));
    if (siblings) siblings.push(slot);
    else this.slotsBySkuStart.set(sku.slice(0, 2), [slot]);
  }

  remove(id: string) {
    const slot = this.slotsById.get(id);
    if (slot !== undefined) this.entries[slot] = undefined;
    this.slotsById.delete(id);
  }

  /** Active products by name, with those that start with a number after Z. */
  list({ limit, accept }: Selection<Product>): Found<Product> {
    const groups: Groups<Product> = new Map();
    for (const entry of this.entries) {
      if (!entry?.product.active || (accept && !accept(entry.product))) continue;
      const initial = entry.name.charCodeAt(0);
      const second = Math.min(entry.name.charCodeAt(1) || 0, 127);
      group(groups, initial >= 97 ? initial * 128 + second : 2 ** 24, entry);
    }
    return { ...takeBest(groups, limit), query: '' };
  }

  /** The customer's own products first, then starts of a word or of the SKU, then near spellings. */
  search(query: string, ownIds: readonly string[], selection: Selection<Product>): Found<Product> {
    if (isSearchable(query)) {
      for (const words of this.readings(queryWords(query))) {
        const found = takeBest(this.rank(words, ownIds, selection), selection.limit);
        if (found.total > 0) return { ...found, query: words.join(' ') };
      }
    }
    return { products: [], total: 0, query };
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

  private rank(words: string[], ownIds: readonly string[], { accept }: Selection<Product>): Groups<Product> {
    const { slots, costs } = this.matchAll(words);
    const own = new Uint8Array(this.entries.length);
    for (const id of ownIds) own[this.slotsById.get(id) ?? -1] = 1;
    const typed = words.join('');
    const opening = words[0]?.slice(0, 3) ?? '';
    const groups: Groups<Product> = new Map();
    for (const slot of slots) {
      const entry = this.entries[slot];
      if (!entry?.product.active || (accept && !accept(entry.product))) continue;
      const cost = costs[slot] ?? 0;
      const tier = (cost >= NEAR ? 2 : 0) + (own[slot] ? 0 : 1);
      const likeness = (Math.min(cost, COST_CEILING) + 1) * 2 + (entry.name.startsWith(opening) ? 0 : 1);
      // Shorter names are closer matches. Products found by SKU run in the order of its next character.
      const nextInSku = cost === START_OF_SKU && this.skus[slot]?.charCodeAt(typed.length);
      const length = Math.min(nextInSku || entry.name.length, LENGTH_CEILING);
      group(groups, tier * TIER + likeness * (LENGTH_CEILING + 1) + length, entry);
    }
    return groups;
  }

  /** The slots whose names match every word, or whose SKUs start with them all, and what each costs. */
  private matchAll(words: string[]) {
    const wordsMatched = new Uint8Array(this.entries.length);
    const costs = new Int16Array(this.entries.length);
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
    for (const slot of this.slotsBySkuStart.get(typedSku.slice(0, 2)) ?? []) {
      const sku = this.skus[slot];
      if (!sku?.startsWith(typedSku)) continue;
      const byName = wordsMatched[slot] === words.length;
      if (!byName) slots.push(slot);
      const cost = sku === typedSku ? WHOLE_SKU : START_OF_SKU;
      costs[slot] = byName ? Math.min(cost, costs[slot] ?? 0) : cost;
    }
    return { slots, costs };
  }
}
