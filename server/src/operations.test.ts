import { ROLES } from '@society-gate/core/kit/operation';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { features } from './features';
import { transact } from './kit/work';
import { EXAMPLES } from './testing/examples';
import { startTestServer } from './testing/test-server';
import { makeSociety } from './testing/test-society';

const server = await startTestServer();
const ours = await makeSociety(server);
const theirs = await makeSociety(server);
afterAll(() => server.close());

const operations = features.flatMap(({ handlers }) => handlers.map(({ operation }) => operation));
const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
/** It works only on an empty server, so the set-up tests check it there. */
const NEEDS_EMPTY_SERVER = 'society.create';
/** The POSTs that change no record. */
const UNAUDITED = ['auth.request_code', 'roster.preview'];

const exampleOf = (op, society) => EXAMPLES.get(op.name)?.(society) ?? { input: {} };
const rolesOf = (op) => (typeof op.access === 'string' ? ['guard'] : op.access);
const auditCount = () =>
  server.inspect(async ({ db }) => (await db.selectFrom('auditEntry').select('id').execute()).length);

describe.each(operations.filter(({ name }) => name !== NEEDS_EMPTY_SERVER))('$name', (op) => {
  test.each(rolesOf(op))(
    'works for %s, is audited if it writes, and gives a guard no resident’s phone',
    async (role) => {
      const { input, as = ours[role] } = await exampleOf(op, ours);
      const before = await auditCount();
      const reply = await server.call(as, op, input);
      expect((await auditCount()) > before).toBe(op.method !== 'GET' && !UNAUDITED.includes(op.name));
      if (role !== 'guard') return;
      for (const { phone } of [ours.resident, ours.spouse, ours.neighbour])
        expect(JSON.stringify(reply)).not.toContain(phone.slice(3));
    },
  );

  if (op.access !== 'anyone') {
    test('refuses a stranger, every other role, and a borrowed membership', async () => {
      const { input } = await exampleOf(op, ours);
      expect((await server.attempt({}, op, input)).status).toBe(401);
      if (op.access === 'user') return;
      for (const role of ROLES.filter((other) => !op.access.includes(other))) {
        expect(await server.attempt(ours[role], op, input)).toEqual({
          status: 403,
          body: { error: { code: 'forbidden' } },
        });
      }
      const borrowed = { ...theirs[op.access[0]], membershipId: ours[op.access[0]].membershipId };
      expect((await server.attempt(borrowed, op, input)).status).toBe(403);
    });
  }

  test.each(rolesOf(op))('shows %s nothing of another society, and knows none of its identifiers', async (role) => {
    const { input, as = ours[role] } = await exampleOf(op, ours);
    const foreignIds = JSON.stringify((await exampleOf(op, theirs)).input).match(UUID) ?? [];
    const json = JSON.stringify(input);
    for (const [index, id] of (json.match(UUID) ?? []).entries()) {
      expect((await server.attempt(as, op, JSON.parse(json.replace(id, foreignIds[index])))).status).toBe(404);
    }
    expect(JSON.stringify(await server.call(as, op, input))).not.toMatch(
      new RegExp(`${theirs.id}|${theirs.flatId}|${theirs.blockId}`),
    );
  });

  test('never fails on a field of the wrong kind', async () => {
    const { input, as = ours[rolesOf(op)[0]] } = await exampleOf(op, ours);
    for (const field of op.maxUploadBytes ? [] : Object.keys(op.input.entries)) {
      for (const junk of [7, 'a\u0000b', '\ud800', 'x'.repeat(90), [[]], { a: 1 }, '9999-99-99T00:00:00Z']) {
        if (junk === '\ud800' && (op.method === 'GET' || field === 'id')) continue;
        expect((await server.attempt(as, op, { ...input, [field]: junk })).status, field).toBeLessThan(500);
      }
    }
  });
});

test('OpenAPI lists every operation, with its body', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();
  const listed = Object.values(paths).flatMap((methods) =>
    Object.values(methods).map(({ operationId }) => operationId),
  );
  expect(listed.sort()).toEqual(operations.map(({ name }) => name).sort());
  expect(paths['/visits'].post.requestBody.content['application/json'].schema.required).toEqual([
    'visitorName',
    'purpose',
    'flatId',
  ]);
});

describe('the database itself', () => {
  test('shows a transaction only its own society, in every table that has one', async () => {
    await transact(server.services, async (work) => {
      await work.enter(ours.id);
      const { rows } = await sql`
        select relname, relforcerowsecurity and relrowsecurity as walled from pg_class join pg_attribute on attrelid = oid
        where attname = 'society_id' and relkind = 'r'`.execute(work.db);
      expect(rows.length).toBeGreaterThan(8);
      for (const { relname, walled } of rows) {
        const seen = await sql`select distinct society_id from ${sql.table(relname)}`.execute(work.db);
        expect({ relname, walled, seen: seen.rows }).toEqual({ relname, walled: true, seen: [{ societyId: ours.id }] });
      }
    });
  });

  test('refuses a row for another society', async () => {
    const writing = transact(server.services, async (work) => {
      await work.enter(ours.id);
      await work.db.insertInto('gate').values({ societyId: theirs.id, id: theirs.id, createdAt: work.now }).execute();
    });
    await expect(writing).rejects.toThrow('row-level security');
  });

  test('refuses to change the audit log, which holds no name or phone', async () => {
    await expect(server.inspect(({ db }) => db.deleteFrom('auditEntry').execute())).rejects.toThrow(
      'cannot be changed',
    );
    const entries = await server.inspect(({ db }) => db.selectFrom('auditEntry').selectAll().execute());
    expect(JSON.stringify(entries)).not.toMatch(/Gopal|Lata|Newcomer|\+91/);
  });
});
