import { act, fireEvent, screen } from '@testing-library/react-native';
import { CatalogueScreen } from '@/components/catalogue/CatalogueScreen';
import { renderScreen } from '@/components/testing/renderScreen';
import { selectBasketQuantity } from '@/store/basket';
import { categoriesReceived, feedAdvanced, productsReceived, refreshEnded } from '@/store/catalogue/slice';
import { toggleFavourite } from '@/store/favourites';
import { AlternativesSheet } from './AlternativesSheet';
import { ProductSearch } from './ProductSearch';

const row = (id, name, fields = {}) => ({
  id,
  name,
  version: 1,
  sku: id,
  categoryId: 'dairy',
  packSize: '2 kg',
  unitPricePence: 1000,
  vatRate: 0,
  stockState: 'in_stock',
  storage: 'Chilled',
  allergens: null,
  imageUrls: [],
  active: true,
  ...fields,
});

const stocked = [
  categoriesReceived([
    { id: 'dairy', name: 'Dairy', parentId: null, sort: 0 },
    { id: 'dry', name: 'Dry goods', parentId: null, sort: 1 },
  ]),
  productsReceived([
    row('10', 'Mozzarella'),
    row('20', 'Grated mozzarella'),
    row('30', 'Unsalted butter', { stockState: 'out' }),
    row('40', 'Salted butter', { unitPricePence: 1400 }),
    row('50', 'Garlic butter', { stockState: 'out' }),
    row('60', 'Herb butter', { active: false }),
    row('70', 'Butter beans', { categoryId: 'dry' }),
  ]),
  feedAdvanced({ complete: true }),
];

const type = (text) => fireEvent.changeText(screen.getByLabelText('Search products or SKU'), text);

function expectRows(...names) {
  const links = screen.queryAllByRole('link');
  expect(links).toHaveLength(names.length);
  names.forEach((name, at) => expect(links[at]).toHaveTextContent(new RegExp(name)));
}

test('search shows own products until two letters are typed, ranks them first, and adds from a result', async () => {
  const { store } = await renderScreen(<ProductSearch />, { actions: [...stocked, toggleFavourite('20')] });
  type('m');
  expectRows('Grated mozzarella');
  type('mozarella');
  expectRows('Grated mozzarella', 'Mozzarella');

  fireEvent.press(screen.getByRole('button', { name: 'Add Mozzarella to basket' }));
  expect(selectBasketQuantity(store.getState(), '10')).toBe(1);
  type('quinoa');
  expect(screen.getByText('No match for “quinoa”')).toBeOnTheScreen();
});

test('the same search follows a new favourite and a change to the range', async () => {
  const { store } = await renderScreen(<ProductSearch />, { actions: stocked });
  type('mo');
  expectRows('Mozzarella', 'Grated mozzarella');
  act(() => void store.dispatch(toggleFavourite('20')));
  expectRows('Grated mozzarella', 'Mozzarella');
  act(() => void store.dispatch(productsReceived([row('10', 'Burrata', { version: 2 })])));
  expectRows('Grated mozzarella');
});

test('alternatives can be ordered and are of the same kind, and one is taken only on a tap', async () => {
  const onPick = jest.fn();
  await renderScreen(<AlternativesSheet productId="30" onPick={onPick} onClose={jest.fn()} />, {
    actions: stocked,
  });
  expectRows('Salted butter');
  expect(onPick).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Choose Salted butter, 2 kg' }));
  expect(onPick).toHaveBeenCalledWith('40');
});

test('the catalogue counts what a category and a query leave', async () => {
  await renderScreen(<CatalogueScreen />, { actions: stocked });
  expect(screen.getByText('6 products · excl. VAT')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Dry goods' }));
  expect(screen.getByText('1 product · excl. VAT')).toBeOnTheScreen();
  type('mozz');
  fireEvent.press(screen.getByRole('button', { name: 'Clear filters' }));
  expect(screen.getByText('2 products · excl. VAT')).toBeOnTheScreen();
});

test.each([
  ['Loading the catalogue…', []],
  ['Could not load the catalogue', [refreshEnded({ failed: true })]],
  ['No products yet', [feedAdvanced({ complete: true })]],
])('an empty catalogue can say "%s"', async (words, actions) => {
  await renderScreen(<CatalogueScreen />, { actions });
  expect(screen.getByText(words)).toBeOnTheScreen();
});
