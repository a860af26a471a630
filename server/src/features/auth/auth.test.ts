import { requestCode, signOut, verifyCode } from '@society-gate/core/auth/contract';
import { MINUTE_MS, SECOND_MS } from '@society-gate/core/kit/time';
import { readMe } from '@society-gate/core/members/contract';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/test-server';
import { newPhone, signIn } from '../../testing/test-society';

const server = await startTestServer();
afterAll(() => server.close());

const ask = async (phone) => (await server.attempt({}, requestCode, { phone })).status;
const verify = async (phone, code = server.codes.get(phone)) =>
  (await server.attempt({}, verifyCode, { phone, code })).status;
const wrongCodeFor = (phone) => (server.codes.get(phone) === '000000' ? '111111' : '000000');

test('a code works once, and using it ends the wait for the next', async () => {
  const phone = newPhone();
  expect([await ask(phone), await ask(phone), await verify(phone), await verify(phone), await ask(phone)]).toEqual([
    200, 429, 200, 401, 200,
  ]);
});

test('a code dies after five minutes, or five wrong tries', async () => {
  const [slow, guessed] = [newPhone(), newPhone()];
  await ask(guessed);
  await Promise.all([1, 2, 3, 4, 5].map(() => verify(guessed, wrongCodeFor(guessed))));
  expect(await verify(guessed)).toBe(401);
  await ask(slow);
  server.pass(5 * MINUTE_MS);
  expect(await verify(slow)).toBe(401);
});

test('a phone gets eight codes an hour', async () => {
  const phone = newPhone();
  const statuses = [];
  for (let count = 0; count < 9; count++) {
    statuses.push(await ask(phone));
    server.pass(30 * SECOND_MS);
  }
  expect(statuses).toEqual([...Array(8).fill(200), 429]);
});

test('a lost reply can be asked for again with its key, and the stored reply is unreadable', async () => {
  const phone = newPhone();
  await ask(phone);
  const again = () => server.call({ idempotencyKey: 'k' }, verifyCode, { phone, code: server.codes.get(phone) });
  const { token } = await again();
  expect(await again()).toEqual({ token });
  const [{ sealedReply }] = await server.inspect(({ db }) => db.selectFrom('idempotency').selectAll().execute());
  expect(sealedReply.toString()).not.toContain(token);
});

test('signing out ends that device only, and an altered token is refused', async () => {
  const first = await signIn(server);
  const second = await signIn(server, first.phone);
  await server.call(first, signOut, {});
  expect((await server.attempt(first, readMe, {})).status).toBe(401);
  expect((await server.call(second, readMe, {})).memberships).toEqual([]);
  const token = `${second.token.split('.', 2).join('.')}.${first.token.split('.')[2]}`;
  expect((await server.attempt({ token }, readMe, {})).status).toBe(401);
});
