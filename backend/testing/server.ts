import { Writable } from 'node:stream';
import { createProcessor } from '../adapters/processor';
import { createApp } from '../app';
import { startStandIn } from '../stand-ins/processor';

const START = '2027-01-06T12:00:00Z';

export function movableClock(start = START) {
  let time = Date.parse(start);
  return {
    now: () => new Date(time),
    set: (instant) => void (time = new Date(instant).getTime()),
    advance: (ms) => void (time += ms),
  };
}

/** The real server on a given database, with a clock that stands still and mail and logs kept for reading. */
export async function assembleApi(
  database,
  { settings = {}, clock = movableClock(), mailer = undefined, processorTimeoutMs = undefined } = {},
) {
  const mails = [];
  const logs = [];
  const standIn = await startStandIn({ now: () => clock.now().getTime() });
  const { app, context } = await createApp({
    db: database.db,
    now: clock.now,
    processor: createProcessor({ url: standIn.url, key: standIn.key, timeoutMs: processorTimeoutMs }),
    mailer: mailer ?? { send: async (mail) => void mails.push(mail) },
    logStream: new Writable({ write: (line, _encoding, done) => done(void logs.push(String(line))) }),
    settings: {
      secret: 'a secret that only the tests ever use',
      publicUrl: 'http://localhost',
      demo: false,
      logLevel: 'info',
      requestsPerMinute: 1_000_000,
      ...settings,
    },
  });

  /** `client.post('/orders', body)` gives `{ status, body, headers }`. */
  function clientFor(token = undefined, headers = {}) {
    const call =
      (method) =>
      async (path, payload = undefined) => {
        const authorization = token && { authorization: `Bearer ${token}` };
        const reply = await app.inject({
          method,
          url: `/api${path}`,
          payload,
          headers: { ...authorization, ...headers },
        });
        if (reply.statusCode === 500) console.error(logs.findLast((line) => line.includes('"err"')));
        const isJson = reply.body && reply.headers['content-type']?.includes('json');
        return { status: reply.statusCode, headers: reply.headers, body: isJson ? reply.json() : reply.body };
      };
    return {
      get: call('GET'),
      post: call('POST'),
      put: call('PUT'),
      patch: call('PATCH'),
      delete: call('DELETE'),
    };
  }

  async function close() {
    await app.close();
    await standIn.close();
    await database.close();
  }

  return { app, context, db: database.db, clock, standIn, mails, logs, clientFor, close };
}
