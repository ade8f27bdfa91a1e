import { act, render } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Dimensions } from 'react-native';
import { Provider } from 'react-redux';
import { NoticeLayer } from '@/components/ui/NoticeLayer';
import { SERVER_TIME_HEADER } from '@/domain/wire/auth';
import { dismissNotice } from '@/services/device/notices';
import { createStore } from '@/store/createStore';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

export function resizeWindow(size) {
  const window = { scale: 2, fontScale: 1, ...size };
  act(() => Dimensions.set({ window, screen: window }));
}

afterEach(() => act(dismissNotice));

/**
 * Draws `ui` over a real, empty store that syncs nothing by itself. `actions` are dispatched first.
 * `server` is given each request and returns `{ status?, data }`, or nothing for no answer.
 * `router` from expo-router is a set of spies.
 */
export async function renderScreen(
  ui,
  { actions = [], size = PHONE, server = (_request) => undefined } = {},
) {
  async function adapter(config) {
    const reply = await server(config);
    if (!reply) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const response = { status: 200, headers: { [SERVER_TIME_HEADER]: String(Date.now()) }, config, ...reply };
    if (config.validateStatus(response.status)) return response;
    throw new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, undefined, response);
  }
  const { store, restored } = createStore({
    storage: { getItem: async () => null, setItem: async () => undefined, removeItem: async () => undefined },
    tokens: {
      read: async () => ({ accessToken: 'access', refreshToken: 'refresh' }),
      write: async () => undefined,
    },
    onWriteFailed: () => undefined,
    transport: { adapter },
  });
  await restored;
  for (const action of actions) await store.dispatch(action);
  resizeWindow(size);
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <NoticeLayer>{children}</NoticeLayer>
    </Provider>
  );
  return { store, ...render(ui, { wrapper }) };
}
