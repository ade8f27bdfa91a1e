import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen, TABLET } from '@/components/testing/renderScreen';
import { addAllToBasket } from '@/store/basket';
import { productsReceived } from '@/store/catalogue';
import { BasketPane } from './BasketPane';
import { BasketScreen } from './BasketScreen';
import * as notes from './LineNotes';

const product = (id, name, fields = {}) => ({
  ...{ id, name, sku: name, categoryId: 'c', packSize: 'Case', unitPricePence: 2000, vatRate: 0, version: 1 },
  ...{ stockState: 'in_stock', storage: 'Ambient', allergens: [], imageUrls: [], active: true, ...fields },
});
const range = [
  product('a1', 'Chips'),
  product('b2', 'Oil', { vatRate: 0.2 }),
  product('c3', 'Butter', { stockState: 'out' }),
];
const actions = [productsReceived(range), addAllToBasket(range.map(({ id }) => ({ productId: id, qty: 2 })))];
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a stepper tap changes the total and redraws no other row', async () => {
  const drawn = jest.spyOn(notes, 'LineNotes');
  await renderScreen(<BasketScreen />, { actions });
  expect(screen.getByText('£88.00')).toBeOnTheScreen();
  drawn.mockClear();
  press('Increase Oil');
  expect(screen.getByText('£112.00')).toBeOnTheScreen();
  expect(new Set(drawn.mock.calls.map(([{ productId }]) => productId))).toEqual(new Set(['b2']));
});

test('the pane lists a skipped line, and drops a whole line in one tap with Undo', async () => {
  await renderScreen(<BasketPane />, { actions, size: TABLET });
  expect(screen.getByText('Skipped: Butter is out of stock')).toBeOnTheScreen();
  press('Remove lines');
  press('Remove Chips from basket');
  expect(screen.getAllByTestId('basket-line')).toHaveLength(1);
  press('Undo');
  expect(screen.getAllByTestId('basket-line')).toHaveLength(2);
});
