import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router, usePathname } from 'expo-router';
import { renderScreen } from '@/components/testing/renderScreen';
import { sampleOrder } from '@/domain/checkout/testing/samples';
import { ordersReceived } from '@/store/orders';
import { signedIn } from '@/store/session/slice';
import { useOrderAlerts } from './useOrderAlerts';

jest.mock('expo-router', () => ({ router: { push: jest.fn() }, usePathname: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

function Alerts() {
  useOrderAlerts();
  return null;
}

const tapOn = (identifier) => ({ notification: { request: { identifier } } });

async function receive(order, { notificationsEnabled = true, granted = true, pathname = '/' } = {}) {
  usePathname.mockReturnValue(pathname);
  Notifications.getPermissionsAsync.mockResolvedValue({ granted });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
  const actions = [
    signedIn({ id: 'me', notificationsEnabled }),
    ordersReceived([sampleOrder({ status: 'paid' })]),
  ];
  const { store } = await renderScreen(<Alerts />, { actions });
  await act(async () => store.dispatch(ordersReceived([order])));
  return Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
}

const onItsWay = sampleOrder({ status: 'out_for_delivery' });

it('raises a notification on a change of status, which opens the order', async () => {
  const [alert, ...others] = await receive(onItsWay);
  expect(others).toEqual([]);
  expect(alert.content).toEqual({
    title: 'Order L100001: Out for delivery',
    body: 'Delivery, Monday 4 Jan, 08:00',
  });
  const [[onTap]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  onTap(tapOn(alert.identifier));
  expect(router.push).toHaveBeenCalledWith('/order/order');
});

it('opens the order whose notification launched the app', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn('earlier'));
  await receive(onItsWay);
  expect(router.push.mock.calls).toEqual([['/order/earlier']]);
});

it.each([
  ['the customer has turned alerts off', onItsWay, { notificationsEnabled: false }],
  ['the order is on screen', onItsWay, { pathname: '/order/order' }],
  ['the order is new to the device', { ...onItsWay, id: 'another' }, {}],
])('stays quiet when %s', async (_, order, options) => {
  expect(await receive(order, options)).toEqual([]);
  expect(screen.queryByText(/Out for delivery/)).toBeNull();
});

it('says it in the app, without asking, when the system does not allow notifications', async () => {
  expect(await receive(onItsWay, { granted: false })).toEqual([]);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  fireEvent.press(await screen.findByRole('button', { name: 'View order' }));
  expect(router.push).toHaveBeenCalledWith('/order/order');
});
