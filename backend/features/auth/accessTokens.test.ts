import { expect, test } from 'vitest';
import { MINUTE_MS } from '@/domain/londonTime';
import { startTestApi } from '../../testing/api';
import { startSession } from './sessions';

const api = await startTestApi();
const statusWith = async (token) => (await api.clientFor(token).get('/me')).status;

async function usedSession() {
  const tokens = await startSession(api.context, (await api.newCustomer()).id);
  expect(await statusWith(tokens.accessToken)).toBe(200);
  return tokens;
}

test('a token that has been accepted still runs out after 15 minutes', async () => {
  const { accessToken } = await usedSession();
  api.clock.advance(15 * MINUTE_MS - 1);
  expect(await statusWith(accessToken)).toBe(200);
  api.clock.advance(1);
  expect(await statusWith(accessToken)).toBe(401);
});

test('a token that has been accepted stops working on signing out', async () => {
  const { accessToken, refreshToken } = await usedSession();
  await api.clientFor(refreshToken).post('/auth/sign-out');
  expect(await statusWith(accessToken)).toBe(401);
});

test("an accepted token's claims are refused under another signature", async () => {
  const [own, other] = [await usedSession(), await usedSession()].map(({ accessToken }) =>
    accessToken.split('.'),
  );
  expect(await statusWith([own[0], own[1], other[2]].join('.'))).toBe(401);
});
