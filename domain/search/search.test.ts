import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { commonStarts, filterByText, highlightRanges, matchesText, ProductIndex } from '.';

const product = (name, sku = name.toUpperCase().split('').reverse().join(''), active = true) => ({
  id: name,
  sku,
  name,
  active,
});

function indexOf(products) {
  const index = new ProductIndex();
  for (const item of products) index.put(item);
  return index;
}

const range = indexOf([
  ...[
    'Grated mozzarella',
    'Mature cheddar',
    'Crème fraîche',
    'Halal chicken wings',
    'Chicken breast',
    'Chickpeas',
    'Tomato ketchup',
    'Vanilla ice cream',
    'Cornflour',
    'Salt & vinegar crisps',
    "Chef's knife",
    'Egg noodles',
    'Beef mince',
    'Ginger beer',
    'Salted butter',
    'Batter mix',
    'Cola',
  ].map((name) => product(name)),
  product('Napkins', 'PK-0017'),
  product('Straws', 'PK-00170'),
  product('Chicken kiev', 'FZ-1', false),
]);
const names = (query, ownIds = []) =>
  range.search(query, ownIds, { limit: 20 }).products.map(({ name }) => name);

describe('search', () => {
  test.each([
    ['mozarella', 'Grated mozzarella'],
    ['mozar', 'Grated mozzarella'],
    ['mozarela', 'Grated mozzarella'],
    ['chedder', 'Mature cheddar'],
    ['creme fraiche', 'Crème fraîche'],
    ['FRAÎCHE crème', 'Crème fraîche'],
    ['wings chikcen', 'Halal chicken wings'],
    ['cetchup', 'Tomato ketchup'],
    ['icecream', 'Vanilla ice cream'],
    ['corn flour', 'Cornflour'],
    ['salt and vinegar', 'Salt & vinegar crisps'],
    ['chef’s', "Chef's knife"],
    ['eggs', 'Egg noodles'],
    ['cola 330ml', 'Cola'],
    ['beer', 'Ginger beer'],
  ])('"%s" finds %s alone', (query, name) => {
    expect(names(query)).toEqual([name]);
  });

  test('starts at two characters', () => {
    expect(names('c')).toEqual([]);
    expect(names(' c ')).toEqual([]);
    expect(names('co')).toEqual(['Cola', 'Cornflour']);
  });

  test('puts own products first, but only those that match', () => {
    expect(names('chick')).toEqual(['Chickpeas', 'Chicken breast', 'Halal chicken wings']);
    expect(names('chick', ['Cola', 'Halal chicken wings'])).toEqual([
      'Halal chicken wings',
      'Chickpeas',
      'Chicken breast',
    ]);
  });

  test('keeps an own product first when it arrives or is renamed between two searches', () => {
    const index = indexOf([product('Rice')]);
    const ownIds = ['Wild rice'];
    const first = () => index.search('rice', ownIds, { limit: 1 }).products[0].name;
    expect(first()).toBe('Rice');
    index.put(product('Wild rice'));
    expect(first()).toBe('Wild rice');
    index.put({ ...product('Wild rice'), name: 'Black rice' });
    expect(first()).toBe('Black rice');
  });

  test('knows which two characters find the most', () => {
    const products = [product('Ham', '0-11'), product('Crème brûlée', '012'), product('A crab', '013')];
    expect(commonStarts(products)).toEqual(['01', 'cr', 'ha', 'br']);
  });

  test('puts the word typed before a near spelling, even an own one', () => {
    expect(names('batter', ['Salted butter'])).toEqual(['Batter mix', 'Salted butter']);
  });

  test("a supplier's misspelling does not outrank the customer's own product", () => {
    const index = indexOf([product('Mozarella'), ...[1, 2, 3, 4, 5].map((n) => product(`Mozzarella ${n}`))]);
    expect(index.search('mozarella', ['Mozzarella 4'], { limit: 1 }).products[0].name).toBe('Mozzarella 4');
  });

  test('finds a SKU by its start, with or without punctuation, the whole one first', () => {
    expect(names('pk0017')).toEqual(['Napkins', 'Straws']);
    expect(names('PK-00170')).toEqual(['Straws']);
  });

  test('never shows an inactive product', () => {
    expect(names('kiev', ['Chicken kiev'])).toEqual([]);
    expect(range.list({ limit: 99 }).total).toBe(19);
  });

  test('follows a rename and a removal', () => {
    const index = indexOf([product('Lemons'), product('Limes')]);
    index.put({ ...product('Lemons'), name: 'Oranges' });
    index.remove('Limes');
    const total = (query) => index.search(query, [], { limit: 9 }).total;
    expect(['lemons', 'limes', 'oranges'].map(total)).toEqual([0, 0, 1]);
  });

  test('lists by name, ignoring case and accents, with numbers last', () => {
    const index = indexOf(['7 Up', 'figs', 'Éclairs', 'Eggs', 'Apples'].map((name) => product(name)));
    expect(index.list({ limit: 9 }).products.map(({ name }) => name)).toEqual([
      'Apples',
      'Éclairs',
      'Eggs',
      'figs',
      '7 Up',
    ]);
  });

  test('ranks alike whatever order the products came in, and a page is the start of the next', () => {
    const word = fc.constantFrom('chips', 'chicken', 'chilli', 'cheddar', 'chedar', 'oil', '10');
    const phrase = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));
    fc.assert(
      fc.property(fc.array(phrase, { maxLength: 30 }), phrase, fc.nat(12), (phrases, typed, length) => {
        const products = phrases.map((name, n) => ({ id: `p${n}`, sku: `${100 + n}`, name, active: true }));
        const query = typed.slice(0, 2 + length);
        const all = indexOf(products).search(query, ['p3'], { limit: 99 });
        const page = indexOf(products.toReversed()).search(query, ['p3'], { limit: 5 });
        expect(page).toEqual({ ...all, products: all.products.slice(0, 5) });
      }),
      { seed: 1 },
    );
  });
});

describe('highlights', () => {
  const marked = (text, query) => highlightRanges(text, query).map(([start, end]) => text.slice(start, end));

  test.each([
    ['Crème fraîche', 'frai crem', ['Crèm', 'fraî']],
    ['Cre\u0300me', 'cre', ['Cre\u0300']],
    ['Grated mozzarella', 'mozarella', ['mozzarella']],
    ["Chef's knife", 'chefs', ["Chef's"]],
    ['Œufs 500g', 'oeu 500', ['Œu', '500']],
    ['Chicken chips', 'ch chic', ['Chic', 'ch']],
  ])('%s for "%s"', (text, query, parts) => {
    expect(marked(text, query)).toEqual(parts);
  });

  test('stay inside the text and in order for any input', () => {
    const text = fc.string({ unit: fc.constantFrom(..."abcéÆß1 -'(*\u0301İ酒", '🍟') });
    fc.assert(
      fc.property(text, text, (name, query) => {
        const edges = highlightRanges(name, query).flat();
        expect([0, ...edges, name.length]).toEqual([0, ...edges, name.length].sort((a, b) => a - b));
      }),
      { seed: 1 },
    );
  });

  test('a short list falls back on near spellings only when nothing else matches', () => {
    const list = ['Battered cod', 'Salted butter'];
    expect(filterByText(list, 'butter', String)).toEqual(['Salted butter']);
    expect(filterByText(list, 'saltd', String)).toEqual(['Salted butter']);
  });

  test('a short list is matched on every word', () => {
    expect(matchesText('Mature cheddar', 'chedder mat')).toBe(true);
    expect(matchesText('Mature cheddar', 'cheddar mild')).toBe(false);
  });
});
