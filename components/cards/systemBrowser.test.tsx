import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { redirectSystemPath } from '@/app/+native-intent';
import { Confirmation } from '@/components/checkout/Confirmation';
import { renderScreen } from '@/components/testing/renderScreen';
import { sampleOrder } from '@/domain/checkout/testing/samples';
import { SERVER_TIME_HEADER } from '@/domain/wire/auth';
import { cardSetupRequestSchema } from '@/domain/wire/payments';
import { selectChoices } from '@/store/checkout';
import { ordersReceived } from '@/store/orders';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({ getPermissionsAsync: async () => ({ granted: true }) }));

const CARD_PAGE = 'https://processor.example/card/set_1';
const BANK_PAGE = 'https://processor.example/challenge/ch_1';
const card = { token: 'set_1', brand: 'Visa', last4: '4242', expMonth: 8, expYear: 2039 };
const reply = (data) => ({ data, headers: { [SERVER_TIME_HEADER]: Date.now() } });

async function enterCard(result) {
  const order = sampleOrder({ status: 'payment_failed' });
  const replies = { '/payments/setup': { id: 'set_1', url: CARD_PAGE }, '/payments/setup/set_1': result };
  const server = jest.fn(({ url }) => reply(replies[url] ?? order));
  const { store } = await renderScreen(<Confirmation orderId={order.id} />, {
    actions: [ordersReceived([order])],
    server,
  });
  const sentTo = (path) => server.mock.calls.find(([{ url }]) => url === path)?.[0];
  fireEvent.press(screen.getByRole('button', { name: 'Retry with a new card' }));
  await waitFor(() => expect(sentTo('/payments/setup/set_1')).toBeDefined());
  await waitFor(() => expect(screen.getByRole('button', { name: /^Retry/ })).toBeEnabled());
  return {
    entered: selectChoices(store.getState()).card.entered,
    setupRequest: JSON.parse(sentTo('/payments/setup').data),
  };
}

it('takes a card in the system browser, and returns by a link that is not a screen', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'success' });
  const { entered, setupRequest } = await enterCard({ card });
  const { returnUrl } = cardSetupRequestSchema.parse(setupRequest);
  expect(openAuthSessionAsync.mock.calls).toEqual([[CARD_PAGE, returnUrl, expect.anything()]]);
  expect(entered).toEqual(card);
  expect(redirectSystemPath({ path: returnUrl, initial: false })).toBeNull();
  expect(redirectSystemPath({ path: 'larder://order/1', initial: false })).toBe('larder://order/1');
});

it('has no card when the browser is closed early', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect((await enterCard({ card: null })).entered).toBeUndefined();
});

it('says so when there is no browser to open', async () => {
  openAuthSessionAsync.mockRejectedValue(new Error('No matching browser activity found'));
  await enterCard({ card: null });
  expect(await screen.findByText(/could not open the secure card page/)).toBeTruthy();
});

it('believes only the server about 3-D Secure, whatever the return link says', async () => {
  const paid = sampleOrder({ status: 'paid' });
  let order = sampleOrder({
    status: 'placed',
    payment: { ...paid.payment, state: 'action_required', actionUrl: BANK_PAGE },
  });
  const server = jest.fn(() => reply(order));
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: 'larder://processor-return?paid=true' });
  await renderScreen(<Confirmation orderId={order.id} />, { actions: [ordersReceived([order])], server });
  await waitFor(() => expect(server).toHaveBeenCalledTimes(2));
  expect(openAuthSessionAsync.mock.calls.map(([url]) => url)).toEqual([BANK_PAGE]);
  expect(screen.queryByText('Order confirmed')).toBeNull();

  order = paid;
  fireEvent.press(screen.getByRole('button', { name: 'Verify with your bank' }));
  expect(await screen.findByText('Order confirmed')).toBeTruthy();
});
