import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen, TABLET } from '@/components/testing/renderScreen';
import { selectBasketLines } from '@/store/basket';
import { productsReceived } from '@/store/catalogue';
import { connectionChanged } from '@/store/connection/slice';
import { selectFavourites } from '@/store/favourites';
import { favouritesReceived } from '@/store/favourites/slice';
import { FavouritesScreen } from './FavouritesScreen';

const product = (id, name, fields = {}) => ({
  id,
  name,
  sku: id,
  categoryId: 'aisle',
  packSize: '1 kg',
  unitPricePence: 500,
  vatRate: 0,
  stockState: 'in_stock',
  storage: 'Chilled',
  allergens: [],
  imageUrls: [],
  active: true,
  version: 1,
  ...fields,
});
const range = [
  product('a1', 'Cheddar'),
  product('b2', 'Cream'),
  product('c3', 'Butter', { stockState: 'out' }),
];
const at = '2026-01-01T00:00:00.000Z';
const items = range.map(({ id }) => ({ productId: id, defaultQty: 4, addedAt: at, updatedAt: at }));
const actions = [productsReceived(range), favouritesReceived({ items, answered: 0 })];

test('the sheet adds what was typed, and counts neither skipped nor unavailable rows', async () => {
  const { store } = await renderScreen(<FavouritesScreen />, { actions });
  expect(screen.getByRole('button', { name: 'Add all to basket · 2 lines' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'See alternatives to Butter' })).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Quantity of Cheddar'), '12');
  fireEvent.changeText(screen.getByLabelText('Quantity of Cream'), '0');
  expect(screen.getByText('Skipped this time')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Add all to basket · 1 line' }));
  expect(selectBasketLines(store.getState())).toMatchObject([{ productId: 'a1', qty: 12 }]);
});

test('a tablet has room for a remove button on each row', async () => {
  const { store } = await renderScreen(<FavouritesScreen />, { actions, size: TABLET });
  fireEvent.press(screen.getByRole('button', { name: 'Remove Cream from favourites' }));
  expect(selectFavourites(store.getState()).map(({ productId }) => productId)).toEqual(['a1', 'c3']);
});

test('loading, could not load and nothing yet are told apart', async () => {
  const { store } = await renderScreen(<FavouritesScreen />);
  expect(screen.getByText('Loading your favourites…')).toBeOnTheScreen();
  act(() => void store.dispatch(connectionChanged({ offline: true })));
  expect(screen.getByText('Could not load your favourites')).toBeOnTheScreen();
  act(() => void store.dispatch(favouritesReceived({ items: [], answered: 0 })));
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});
