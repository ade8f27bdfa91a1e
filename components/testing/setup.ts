import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  // The library's own mock leaves out the handle, which holds a sheet's title and its close button.
  default: ({ handleComponent, children }) => {
    const { createElement, Fragment } = jest.requireActual('react');
    return createElement(Fragment, null, createElement(handleComponent), children);
  },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// Nothing is laid out here, so a list is told that it has a phone's worth of room.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

jest.mock('expo-router', () => {
  const { useEffect } = jest.requireActual('react');
  const moves = ['back', 'dismissAll', 'dismissTo', 'navigate', 'push', 'replace', 'setParams'];
  const router = { ...Object.fromEntries(moves.map((move) => [move, jest.fn()])), canGoBack: () => true };
  return {
    router,
    useRouter: () => router,
    useIsFocused: () => true,
    useFocusEffect: (effect) => useEffect(effect, [effect]),
    useLocalSearchParams: jest.fn(() => ({})),
    useScrollToTop: jest.fn(),
  };
});

afterEach(() => jest.clearAllMocks());
