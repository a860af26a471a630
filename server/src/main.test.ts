import { rmSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { ADDRESS, runCommand, tempFolder } from './testing/server-process';
import { freshDatabaseUrl } from './testing/test-server';

const SOCIETY = [
  'create-society',
  '--name',
  'Neem Court',
  '--city',
  'Bhopal',
  '--pin',
  '462001',
  '--admin-name',
  'Lata',
];

async function serve(settings) {
  const command = runCommand(['serve'], settings);
  onTestFinished(() => command.stop('SIGKILL'));
  const address = await command.printed(ADDRESS);
  async function call(path, body, headers = {}) {
    const reply = await fetch(address + path, {
      method: body ? 'POST' : 'GET',
      headers: { 'content-type': 'application/json', ...headers },
      body: body && JSON.stringify(body),
    });
    expect(reply.status).toBe(200);
    return reply.json();
  }
  return { ...command, call };
}

test('killing the server during writes loses no acknowledged visit, and its folder admits one process', {
  timeout: 180_000,
}, async () => {
  const settings = { DATA_DIR: tempFolder(), DATABASE_URL: await freshDatabaseUrl() };
  onTestFinished(() => rmSync(settings.DATA_DIR, { recursive: true }));
  expect((await runCommand([...SOCIETY, '--admin-phone', '81000 00001'], settings).ended).code).toBe(0);
  let server = await serve(settings);

  const phone = '+918100000001';
  await server.call('/auth/otp', { phone });
  const { token } = await server.call('/auth/verify', {
    phone,
    code: await server.printed(/"phone":"\+918100000001","code":"(\d{6})"/),
  });
  const signedIn = { authorization: `Bearer ${token}` };
  await server.call(
    `/memberships/${(await server.call('/me', undefined, signedIn)).memberships[0].id}/accept`,
    {},
    signedIn,
  );
  const [flat] = (await server.call('/flats', { flats: [{ number: '1' }] }, signedIn)).items;
  const { id } = await server.call('/memberships', { name: 'Lata', phone, role: 'guard' }, signedIn);
  await server.call(`/memberships/${id}/accept`, {}, signedIn);
  const guard = { ...signedIn, 'x-membership': id };

  if (!settings.DATABASE_URL) {
    expect(await runCommand(['serve'], settings).ended).toEqual({
      code: 1,
      output: expect.stringContaining('Stop the server first'),
    });
  }

  const acknowledged = [];
  for (const killAt of [25, 70]) {
    const write = async () => {
      while (acknowledged.length < killAt + 500) {
        acknowledged.push(
          (await server.call('/visits', { flatId: flat.id, visitorName: 'Gopal', purpose: 'guest' }, guard)).id,
        );
        if (acknowledged.length === killAt) server.stop('SIGKILL');
      }
    };
    await Promise.allSettled([write(), write(), write(), write()]);
    expect(acknowledged.length).toBeGreaterThanOrEqual(killAt);
    await server.ended;
    server = await serve(settings);
    for (const visitId of acknowledged) await server.call(`/visits/${visitId}`, undefined, guard);
  }
});

test('wrong options and settings are named', async () => {
  expect(await runCommand([...SOCIETY, '--admin-phone', '123']).ended).toEqual({
    code: 1,
    output: expect.stringContaining('--admin-phone must be'),
  });
  expect(await runCommand(['serve'], { PORT: 'http' }).ended).toEqual({
    code: 1,
    output: 'PORT must be a number from 0 to 65535.\n',
  });
});
