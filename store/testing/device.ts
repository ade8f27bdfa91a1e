import { AxiosError } from 'axios';
import { readCustomer } from '@/backend/features/account/customers';
import { startSession } from '@/backend/features/auth/sessions';
import { createStore } from '../createStore';
import { beginSession } from '../session';

/**
 * A phone running the real store against a server from `startTestApi`. It syncs only when told to, unless resumed.
 * Replace `network` to lose or repeat requests: it is given `deliver`, and what it returns is the reply.
 */
export function createTestDevice(api, { clockSkewMs = 0 } = {}) {
  const stored = new Map();
  let tokens = null;

  async function adapter(config) {
    async function deliver() {
      const { method, data: payload, params: query = {} } = config;
      const headers = config.headers.toJSON();
      const reply = await api.app.inject({
        method,
        url: config.baseURL + config.url,
        payload,
        query: JSON.parse(JSON.stringify(query)),
        headers,
      });
      return { status: reply.statusCode, headers: reply.headers, data: reply.body };
    }
    const reply = await device.network(deliver, config);
    if (!reply) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const response = { ...reply, config };
    if (config.validateStatus(reply.status)) return response;
    throw new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, undefined, response);
  }

  const device = {
    stored,
    app: undefined,
    network: (deliver, _request) => deliver(),
    dispatch: (action) => device.app.store.dispatch(action),
    state: () => device.app.store.getState(),
    sync: (name) => device.app.services.sync(name),

    /** Starts the app afresh from what the device has stored. */
    async launch() {
      device.app?.pause();
      device.app?.persistor.pause();
      await device.app?.persistor.flush();
      device.app = createStore({
        storage: {
          getItem: async (key) => stored.get(key) ?? null,
          setItem: async (key, value) => void stored.set(key, value),
          removeItem: async (key) => void stored.delete(key),
        },
        tokens: { read: async () => tokens, write: async (next) => void (tokens = next) },
        onWriteFailed: () => undefined,
        clock: () => api.clock.now().getTime() + clockSkewMs,
        transport: { adapter },
      });
      await device.app.restored;
      return device;
    },

    async signIn({ id }) {
      if (!device.app) await device.launch();
      const customer = await readCustomer(api.db, id);
      await device.dispatch(beginSession({ ...(await startSession(api.context, id)), customer }));
      return device;
    },
  };
  return device;
}
