import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '@/components/testing/renderScreen';
import { selectBasketQuantity } from '@/store/basket';
import { productsReceived } from '@/store/catalogue';
import { ProductDetail } from './ProductDetail';

const CHIPS = {
  id: '5f0c1c1e-6a55-4a0e-9c53-0d7f1b1f2a01',
  sku: '00120',
  name: 'Chips',
  categoryId: 'frozen',
  packSize: '4 × 2.5 kg',
  unitPricePence: 1449,
  vatRate: 0.2,
  stockState: 'in_stock',
  storage: 'Frozen',
  allergens: [],
  imageUrls: [],
  active: true,
  version: 1,
};

function open(row = {}, detail = undefined) {
  const product = { ...CHIPS, ...row };
  return renderScreen(<ProductDetail productId={CHIPS.id} />, {
    actions: [productsReceived([product])],
    server: () =>
      detail && { data: { ...product, gtin: null, nutrientRef: null, nutrients: null, ...detail } },
  });
}

test('offline, the cached facts show and the product can still be added', async () => {
  const { store } = await open();
  expect(await screen.findByText('Connect to see')).toBeOnTheScreen();
  expect(screen.getByText('Excluding VAT at 20%')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Quantity of Chips'), '6');
  fireEvent.press(screen.getByRole('button', { name: 'Add to basket' }));
  expect(selectBasketQuantity(store.getState(), CHIPS.id)).toBe(6);
});

test.each([
  [null, 'Not provided: check the pack'],
  [[], 'None'],
  [['milk'], 'Milk'],
])('allergens of %j read "%s"', async (allergens, words) => {
  await open({ allergens }, { ingredients: 'Potatoes' });
  await screen.findByText('Potatoes');
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.queryByText(/^Nutrition/)).toBeNull();
});

test('the nutrient panel tells a zero from a figure that is missing', async () => {
  const grams = { fat: 4.2, saturates: 0, carbohydrate: 21, sugars: 0.5, fibre: null, protein: 2, salt: 0.1 };
  await open(
    {},
    { ingredients: 'Potatoes', nutrients: { per: '100g', energyKj: 560, energyKcal: 134, ...grams } },
  );
  expect(await screen.findByText('560 kJ / 134 kcal')).toBeOnTheScreen();
  expect(screen.getByText('0 g')).toBeOnTheScreen();
  expect(screen.getByText('Not provided')).toBeOnTheScreen();
});

test('a product that is out of stock offers alternatives and cannot be added', async () => {
  await open({ stockState: 'out' }, { ingredients: 'Potatoes' });
  await screen.findByText('Potatoes');
  expect(screen.getByText('Out of stock')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'See alternatives' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add to basket' })).toBeNull();
});

test('a link to a product that does not exist says so', async () => {
  await renderScreen(<ProductDetail productId={CHIPS.id} />, {
    server: () => ({ status: 404, data: { code: 'not_found', message: 'Not found' } }),
  });
  expect(await screen.findByText('Product not found')).toBeOnTheScreen();
});
