import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { renderScreen } from '@/components/testing/renderScreen';
import { SERVER_TIME_HEADER } from '@/domain/wire/auth';
import { branchesReceived } from '@/store/branches/slice';
import { customerReceived } from '@/store/session/slice';
import { BranchFinder } from './BranchFinder';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true), openSettings: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 53.8, longitude: -1.55 } })),
}));
jest.mock('react-native-maps', () => {
  const { Text, View } = jest.requireActual('react-native');
  return { __esModule: true, default: View, Marker: ({ title }) => <Text>{`Pin ${title}`}</Text> };
});

const daily = (opens, closes) =>
  [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, opens, closes, closed: false }));
const branch = (name, lat, lng) => ({
  ...{ id: name, name, lat, lng, address: '1 Dock Road', postcode: 'E1 4AB', phone: '+44 (0)20 7946 0123' },
  ...{
    hours: daily('06:00', '18:00'),
    telesalesHours: daily('08:00', '01:00'),
    deliveryPostcodePrefixes: [],
    closures: [],
  },
});
const BRANCHES = [
  branch('Bristol', 51.45, -2.57),
  branch('Enfield', 51.66, -0.03),
  branch('Leeds', 53.78, -1.5),
];
const CUSTOMER = { id: 'customer', businessName: 'Harbour Grill', defaultBranchId: 'Enfield' };

const names = () => screen.getAllByRole('heading').map((heading) => heading.props.children);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

function search(postcode) {
  fireEvent.changeText(screen.getByLabelText('Postcode'), postcode);
  press('Search');
}

async function open({ granted = false, branches = BRANCHES, server = undefined } = {}) {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  await renderScreen(<BranchFinder />, {
    actions: [customerReceived(CUSTOMER), branchesReceived(branches)],
    server,
  });
  await screen.findByText(granted ? 'Nearest to you first' : /Location is off/);
}

afterEach(() => jest.restoreAllMocks());

test('sorts by distance from the device when it may', async () => {
  await open({ granted: true });
  expect(names()).toEqual(['Leeds', 'Enfield', 'Bristol']);
  expect(screen.getByText('2.5 miles')).toBeOnTheScreen();
});

test('sorts by name when location is denied, then by a postcode, and keeps that order after a bad one', async () => {
  await open();
  expect(names()).toEqual(['Bristol', 'Enfield', 'Leeds']);
  search('e14ab');
  expect(names()).toEqual(['Enfield', 'Bristol', 'Leeds']);
  expect(screen.getByText('about 10 miles')).toBeOnTheScreen();

  search('London');
  expect(screen.getByText(/Enter a full UK postcode/)).toBeOnTheScreen();
  search('ZZ9 9ZZ');
  expect(screen.getByText(/We can’t place ZZ9 9ZZ/)).toBeOnTheScreen();
  expect(names()).toEqual(['Enfield', 'Bristol', 'Leeds']);
});

test('offers the settings when location is asked for again and still denied', async () => {
  await open();
  press('Use my location');
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('after midnight the branch is closed, telesales is still open, and a closure shows', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-05T00:30Z'));
  await open({ branches: [{ ...BRANCHES[0], closures: [{ day: '2027-01-07', reason: 'Stocktake' }] }] });
  for (const text of [
    'Closed',
    'Today 06:00–18:00',
    'Opens at 06:00',
    'Open',
    'Open until 01:00',
    'Closed on Thursday 7 January: Stocktake',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  press('All hours at Bristol');
  expect(screen.getByRole('row', { name: /Thu 7/ })).toHaveTextContent('Thu 7ClosedClosed');
});

test('hands calls and directions to the system apps', async () => {
  await open();
  press(/^Call Leeds/);
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+442079460123');
  press('Directions to Leeds');
  const maps =
    Platform.OS === 'ios'
      ? /^https:\/\/maps\.apple\.com.*=53\.78,-1\.5$/
      : /^https:\/\/www\.google\.com.*=53\.78,-1\.5$/;
  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(maps));
});

test('shows the system map on iOS, and the plot on Android without a key', async () => {
  await open();
  press('Map');
  expect(screen.queryAllByText(/^Pin /)).toHaveLength(Platform.OS === 'ios' ? 3 : 0);
  expect(screen.queryAllByRole('img', { name: /^Map of branches/ })).toHaveLength(
    Platform.OS === 'ios' ? 0 : 1,
  );
});

test('changes the default branch, and says so when it cannot', async () => {
  const server = jest.fn();
  await open({ server });
  press('Make this my branch: Leeds');
  await screen.findByText('Your branch has not changed');

  server.mockImplementation(({ data }) => ({
    headers: { [SERVER_TIME_HEADER]: Date.now() },
    data: { ...CUSTOMER, ...JSON.parse(data) },
  }));
  press('Make this my branch: Leeds');
  await screen.findByRole('button', { name: 'Make this my branch: Enfield' });
  await waitFor(() => expect(screen.queryByText('Your branch has not changed')).toBeNull());
});
