import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderScreen } from '@/components/testing/renderScreen';
import { showNotice } from '@/services/device/notices';
import { connectionChanged } from '@/store/connection/slice';
import { AppText } from './AppText';
import { Screen } from './Screen';
import { Sheet } from './Sheet';

const page = (children = null) => (
  <Screen title="Basket" area="basket" back>
    {children}
  </Screen>
);

test('back leads to Home when there is nothing behind the screen', async () => {
  await renderScreen(page());
  jest.spyOn(router, 'canGoBack').mockReturnValueOnce(false);
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(router.replace).toHaveBeenCalledWith('/');
});

test('shows the offline bar only while offline', async () => {
  const { store } = await renderScreen(page(), { actions: [connectionChanged({ offline: true })] });
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  act(() => void store.dispatch(connectionChanged({ offline: false })));
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test("a toast's action runs and takes the toast away", async () => {
  const undo = jest.fn();
  await renderScreen(page());
  act(() => showNotice({ title: 'Removed Chips', actions: [{ label: 'Undo', onPress: undo }] }));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed Chips')).toBeNull();
});

test('a toast raised in a sheet outlives the sheet', async () => {
  const withSheet = (open) =>
    page(
      <Sheet open={open} title="Save basket" onClose={jest.fn()}>
        <AppText>Name</AppText>
      </Sheet>,
    );
  await renderScreen(withSheet(false));
  screen.rerender(withSheet(true));
  act(() => showNotice({ title: 'Saved Friday' }));
  screen.rerender(withSheet(false));
  expect(screen.queryByText('Name')).toBeNull();
  expect(screen.getByText('Saved Friday')).toBeOnTheScreen();
});
