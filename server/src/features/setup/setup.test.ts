import { readMe } from '@society-gate/core/members/contract';
import { setUpSociety } from '@society-gate/core/setup/contract';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../testing/test-server';
import { signIn } from '../../testing/test-society';
import { setupToken } from './found-society';

test('the set-up link makes one society, for someone who is signed in, and is audited', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const input = {
    name: 'Neem Court',
    city: 'Bhopal',
    pinCode: '४६२ ००१',
    adminName: 'Lata',
    token: setupToken(server.services.keyed),
  };
  const people = [await signIn(server), await signIn(server)];
  expect((await server.attempt({}, setUpSociety, input)).status).toBe(401);
  expect((await server.attempt(people[0], setUpSociety, { ...input, token: 'guess' })).status).toBe(403);
  const statuses = await Promise.all(
    people.map(async (person) => (await server.attempt(person, setUpSociety, input)).status),
  );
  expect(statuses.toSorted()).toEqual([200, 403]);
  expect((await server.call(people[statuses.indexOf(200)], readMe, {})).memberships).toMatchObject([
    { role: 'admin', status: 'active' },
  ]);
  expect(
    await server.inspect(({ db }) =>
      db.selectFrom('auditEntry').select('id').where('action', '=', 'society.create').execute(),
    ),
  ).toHaveLength(1);
});
