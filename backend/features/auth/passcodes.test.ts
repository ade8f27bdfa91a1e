import { describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@/domain/londonTime';
import { startTestApi } from '../../testing/api';
import { everythingStored } from '../../testing/fixtures';

const api = await startTestApi({ settings: { trustProxy: '127.0.0.1' } });

let people = 0;
function visitor() {
  const email = `chef${++people}@example.com`;
  const client = api.clientFor(undefined, { 'x-forwarded-for': `203.0.113.${people}` });
  return {
    email,
    ask: (address = email) => client.post('/auth/otp/request', { email: address }),
    answer: (code, address = email) => client.post('/auth/otp/verify', { email: address, code }),
    code: () => /\d{6}/.exec(api.mails.findLast((mail) => mail.to === email).text)[0],
  };
}
const otherThan = (code) => (code === '123456' ? '654321' : '123456');

async function signIn(person = visitor()) {
  await person.ask();
  return (await person.answer(person.code())).body;
}

describe('passcodes', () => {
  test('a mailed code starts an account, once', async () => {
    const person = visitor();
    const { accessToken, customer } = await signIn(person);
    expect(customer).toMatchObject({ email: person.email, businessName: null });
    expect((await api.clientFor(accessToken).get('/me')).body).toEqual(customer);
    expect((await person.answer(person.code())).status).toBe(400);
  });

  test('e-mails are compared without case or stray spaces, and the reply hides whether an account exists', async () => {
    const person = visitor();
    const unknown = await person.ask();
    const { customer } = await signIn(person);
    const known = await person.ask(` ${person.email.toUpperCase()} `);
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
    expect((await person.answer(person.code(), person.email.toUpperCase())).body.customer.id).toBe(
      customer.id,
    );
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries the right code gives %i', async (wrongTries, status) => {
    const person = visitor();
    await person.ask();
    const guesses = Array.from({ length: wrongTries }, () => person.answer(otherThan(person.code())));
    for (const guess of await Promise.all(guesses))
      expect(guess).toMatchObject({ status: 400, body: { code: 'wrong_code' } });
    expect((await person.answer(person.code())).status).toBe(status);
  });

  test.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])('a code %i ms old gives %i', async (age, status) => {
    const person = visitor();
    await person.ask();
    api.clock.advance(age);
    expect((await person.answer(person.code())).status).toBe(status);
  });

  test('a sixth request in a quarter of an hour is refused until it passes', async () => {
    const person = visitor();
    for (let asked = 0; asked < 5; asked++) expect((await person.ask()).status).toBe(200);
    expect(await visitor().ask(person.email)).toMatchObject({
      status: 429,
      body: { message: expect.stringContaining('15 minutes') },
    });
    api.clock.advance(15 * MINUTE_MS);
    expect((await person.ask()).status).toBe(200);
  });

  test('codes and tokens are stored only as hashes, and logs hold none of them', async () => {
    const person = visitor();
    const { accessToken, refreshToken } = await signIn(person);
    await person.ask();
    const stored = await everythingStored(api.db);
    expect(stored).not.toContain(refreshToken);
    expect(stored).not.toMatch(new RegExp(`\\b${person.code()}\\b`));
    expect(api.logs.join()).toContain('/api/auth/otp/verify');
    for (const secret of [person.email, accessToken, refreshToken])
      expect(api.logs.join()).not.toContain(secret);
  });
});

describe('sessions', () => {
  test('an access token lasts 15 minutes, and a refresh can be repeated after a lost reply', async () => {
    const { accessToken, refreshToken } = await signIn();
    api.clock.advance(15 * MINUTE_MS);
    expect((await api.clientFor(accessToken).get('/me')).status).toBe(401);
    await api.clientFor(refreshToken).post('/auth/refresh');
    const again = await api.clientFor(refreshToken).post('/auth/refresh');
    expect((await api.clientFor(again.body.accessToken).get('/me')).status).toBe(200);
  });

  test('neither token does the job of the other', async () => {
    const { accessToken, refreshToken } = await signIn();
    expect((await api.clientFor(refreshToken).get('/me')).status).toBe(401);
    expect((await api.clientFor(accessToken).post('/auth/refresh')).status).toBe(401);
  });

  test('signing out ends both tokens at once', async () => {
    const { accessToken, refreshToken } = await signIn();
    expect((await api.clientFor(accessToken).get('/me')).status).toBe(200);
    await api.clientFor(refreshToken).post('/auth/sign-out');
    expect((await api.clientFor(accessToken).get('/me')).status).toBe(401);
    expect((await api.clientFor(refreshToken).post('/auth/refresh')).status).toBe(401);
  });

  test('a session ends after 90 days without use', async () => {
    const client = api.clientFor((await signIn()).refreshToken);
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [90, 401],
    ]) {
      api.clock.advance(days * DAY_MS);
      expect((await client.post('/auth/refresh')).status).toBe(status);
    }
  });
});
