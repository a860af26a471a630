import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readInbox } from '@society-gate/core/alerts/contract';
import { listFlats } from '@society-gate/core/flats/contract';
import { DAY_MS, HOUR_MS, later, MINUTE_MS } from '@society-gate/core/kit/time';
import { removeMember } from '@society-gate/core/members/contract';
import {
  attachPhoto,
  changeVisit,
  confirmAlert,
  createVisit,
  listCurrentVisits,
  listVisits,
  readVisit,
  readVisitPhoto,
} from '@society-gate/core/visits/contract';
import sharp from 'sharp';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { sampleJpeg } from '../../testing/examples';
import { startTestServer } from '../../testing/test-server';
import { makeSociety, type TestSociety } from '../../testing/test-society';

const server = await startTestServer();
await server.app.ready();
afterAll(() => server.close());

let society: TestSociety;
beforeEach(async () => {
  society = await makeSociety(server);
});

const change = (who, { id }, state, more = {}) => server.call(society[who], changeVisit, { id, state, ...more });
const refusalOf = async (who, { id }, state, more = {}) => {
  const { status, body } = await server.attempt(society[who], changeVisit, { id, state, ...more });
  return `${status} ${body.error?.code}`;
};
const inboxOf = async (who) =>
  (await server.call(society[who], readInbox, {})).items.map(({ categoryId }) => categoryId);
const auditOf = ({ id }) =>
  server.inspect(async ({ db }) =>
    (await db.selectFrom('auditEntry').select('action').where('targetId', '=', id).orderBy('id').execute()).map(
      ({ action }) => action,
    ),
  );

async function listen({ token }) {
  const socket = await server.app.injectWS('/ws');
  const heard = [];
  socket.on('message', (message) => heard.push(JSON.parse(message)));
  socket.send(JSON.stringify({ token }));
  await once(socket, 'message');
  return { socket, heard };
}

test('a visitor is logged, approved, let in and marked out', async () => {
  const visit = await society.logVisit({ visitorPhone: '098765 43210', vehicleReg: 'up32 ab-1234' });
  expect(visit).toMatchObject({
    state: 'pending',
    flatLabel: 'A-101',
    visitorPhone: '+919876543210',
    vehicleReg: 'UP32AB1234',
    reachable: true,
  });
  expect(await refusalOf('guard', visit, 'inside')).toBe('409 wrong_state');
  expect((await server.call(society.resident, confirmAlert, visit)).alertedAt).toBe(server.now());
  await change('resident', visit, 'approved');
  expect(await refusalOf('resident', visit, 'inside')).toBe('403 forbidden');
  await change('guard', visit, 'inside');
  server.pass(MINUTE_MS);
  expect(await change('guard', visit, 'exited')).toMatchObject({
    state: 'exited',
    entryAt: visit.createdAt,
    exitAt: server.now(),
  });
  expect(await auditOf(visit)).toEqual([
    'visit.create',
    'visit.alerted',
    'visit.approved',
    'visit.inside',
    'visit.exited',
  ]);
});

test('the flat and the gate hear of it, and the neighbour does not', async () => {
  const [flat, gate, nextDoor] = await Promise.all([society.resident, society.guard, society.neighbour].map(listen));
  const visit = await society.logVisit();
  const update = {
    event: 'visit_update',
    payload: { visitId: visit.id, state: 'pending', visitorName: 'Gopal', purpose: 'guest' },
  };
  await vi.waitFor(
    () =>
      expect(flat.heard).toMatchObject([
        { event: 'ready' },
        { ...update, channel: `flat:${society.flatId}` },
        { event: 'inbox' },
      ]),
    10_000,
  );
  expect(gate.heard).toMatchObject([{ event: 'ready' }, { ...update, channel: `society:${society.id}:gate` }]);
  expect(nextDoor.heard).toEqual([{ event: 'ready' }]);
  expect([await inboxOf('resident'), await inboxOf('spouse'), await inboxOf('neighbour')]).toEqual([
    ['visit'],
    ['visit'],
    [],
  ]);
  expect((await server.attempt(society.neighbour, readVisit, visit)).status).toBe(404);
  expect(await refusalOf('neighbour', visit, 'approved')).toBe('404 not_found');
  for (const { socket } of [flat, gate, nextDoor]) socket.terminate();
});

test('removal closes the person’s socket and their access at once', async () => {
  const closed = once((await listen(society.resident)).socket, 'close');
  await server.call(society.admin, removeMember, { id: society.resident.membershipId });
  expect((await closed)[0]).toBe(4000);
  expect((await server.attempt(society.resident, listVisits, {})).status).toBe(403);
});

test('of two answers at once exactly one wins, and its author may repeat it', async () => {
  for (let round = 0; round < 15; round++) {
    const visit = await society.logVisit();
    const outcomes = await Promise.all([
      refusalOf('resident', visit, 'approved'),
      refusalOf('spouse', visit, 'declined'),
    ]);
    expect(outcomes.toSorted()).toEqual(['200 undefined', '409 already_decided']);
    const [who, state] = outcomes[0].startsWith('200') ? ['resident', 'approved'] : ['spouse', 'declined'];
    expect(await change(who, visit, state)).toMatchObject({ state, version: 2 });
  }
});

test('after five minutes the guard may record the answer, with a reason, and the flat is told', async () => {
  const visit = await society.logVisit();
  server.pass(5 * MINUTE_MS - 1);
  expect(await refusalOf('guard', visit, 'approved', { reason: 'intercom' })).toBe('409 flat_may_answer');
  server.pass(1);
  expect((await server.call(society.guard, listVisits, { state: 'pending' })).items).toEqual([]);
  expect((await server.call(society.guard, listVisits, { state: 'expired' })).items).toHaveLength(1);
  expect(await refusalOf('resident', visit, 'approved')).toBe('409 visit_expired');
  await server.sweep();
  await server.sweep();
  expect(await refusalOf('guard', visit, 'approved')).toBe('400 invalid_input');
  expect(await change('guard', visit, 'approved', { reason: 'intercom' })).toMatchObject({
    decidedBy: visit.loggedBy,
    reason: 'intercom',
  });
  expect(await inboxOf('resident')).toEqual(['visit_decided']);
  expect(await auditOf(visit)).toEqual(['visit.create', 'visit.expired', 'visit.approved']);
});

test('the guard decides at once for a flat where nobody is on the app', async () => {
  const visit = await society.logVisit({ flatId: society.emptyFlatId });
  expect(await change('guard', visit, 'declined', { reason: 'no_answer' })).toMatchObject({
    reachable: false,
    state: 'declined',
  });
});

test('a guard never overturns a decline, but a Let in that happened offline is kept and flagged', async () => {
  const visit = await society.logVisit();
  await change('resident', visit, 'declined');
  const queued = { occurredAt: server.now(), offline: true };
  expect(await refusalOf('guard', visit, 'approved', { ...queued, reason: 'intercom' })).toBe('409 already_decided');
  expect(await change('guard', visit, 'inside', queued)).toMatchObject({
    state: 'inside',
    decision: 'declined',
    flags: ['entered_after_decline'],
  });
});

test('a late entry keeps its own time and rings nobody', async () => {
  const occurredAt = later(server.now(), -3 * HOUR_MS);
  const visit = await society.logVisit({ occurredAt, offline: true });
  expect(visit).toMatchObject({ state: 'expired', createdAt: occurredAt, receivedAt: server.now() });
  await change('guard', visit, 'approved', { occurredAt, reason: 'intercom' });
  await server.sweep();
  expect(await change('guard', visit, 'inside', { occurredAt })).toMatchObject({ entryAt: occurredAt, flags: [] });
  expect((await society.logVisit({ settledAtGate: true })).state).toBe('expired');
  expect(await inboxOf('resident')).toEqual([]);
});

test('an unused approval lapses, a forgotten exit closes with no time, and guards then lose sight of both', async () => {
  const [unused, forgotten, parcel] = [
    await society.logVisit(),
    await society.logVisit(),
    await society.logVisit({ purpose: 'delivery' }),
  ];
  for (const visit of [unused, forgotten]) await change('resident', visit, 'approved');
  await change('guard', forgotten, 'inside');
  await change('resident', parcel, 'left_at_gate');
  server.pass(DAY_MS);
  await server.sweep();
  expect((await server.call(society.admin, readVisit, unused)).state).toBe('lapsed');
  expect(await server.call(society.resident, readVisit, forgotten)).toMatchObject({
    state: 'exit_not_recorded',
    exitAt: null,
  });
  for (const op of [listVisits, listCurrentVisits])
    expect((await server.call(society.guard, op, {})).items).toMatchObject([{ id: parcel.id }]);
  expect((await server.attempt(society.guard, readVisit, unused)).status).toBe(404);
});

test('a rider for two flats is let in once, and both see the one photo, small and bare', async () => {
  const first = await society.logVisit();
  const nextDoor = (await server.call(society.neighbour, listFlats, {})).items[0];
  const second = await society.logVisit({ flatId: nextDoor.id, groupId: first.id });
  await change('resident', first, 'approved');
  await change('guard', first, 'inside');
  expect((await change('neighbour', second, 'approved')).state).toBe('inside');
  expect((await server.attempt(society.guard, attachPhoto, { id: first.id, jpeg: 'bm90IGEgcGhvdG8=' })).status).toBe(
    422,
  );
  await server.call(society.guard, attachPhoto, { id: first.id, jpeg: await sampleJpeg() });
  const { jpeg } = await server.call(society.neighbour, readVisitPhoto, second);
  const { width, exif } = await sharp(Buffer.from(jpeg, 'base64')).metadata();
  expect({ width, exif }).toEqual({ width: 480, exif: undefined });
});

test('a repeated write gives its first result, by key or by identifier', async () => {
  const guard = { ...society.guard, idempotencyKey: 'one' };
  const input = { flatId: society.flatId, visitorName: 'Gopal', purpose: 'guest' };
  const replies = await Promise.all([1, 2, 3].map(() => server.call(guard, createVisit, input)));
  expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
  expect((await server.attempt(guard, createVisit, { ...input, visitorName: 'Other' })).status).toBe(422);
  const id = randomUUID();
  expect(await society.logVisit({ id })).toEqual(await society.logVisit({ id }));
  expect(await inboxOf('resident')).toHaveLength(2);
});

test('bad fields are named, and an Aadhaar number is not repeated back', async () => {
  const input = {
    flatId: society.flatId,
    visitorName: 'Gopal 4321 4321 4321',
    visitorPhone: '98765432101',
    vehicleReg: 'AB1',
  };
  expect((await server.attempt(society.guard, createVisit, input)).body).toEqual({
    error: {
      code: 'invalid_input',
      fields: { visitorName: 'aadhaar', purpose: 'required', visitorPhone: 'bad_phone', vehicleReg: 'bad_plate' },
    },
  });
});

test('history pages through every visit once, even those of one instant', async () => {
  for (let count = 0; count < 105; count++) await society.logVisit();
  const first = await server.call(society.resident, listVisits, {});
  const second = await server.call(society.resident, listVisits, { after: first.next });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(105);
  expect(second.next).toBeUndefined();
});

test('the next family sees nothing of the last, not even an entry of theirs that arrives late', async () => {
  const occurredAt = server.now();
  await society.logVisit();
  server.pass(MINUTE_MS);
  await server.call(society.admin, removeMember, { id: society.resident.membershipId });
  expect((await server.call(society.spouse, listVisits, {})).items).toHaveLength(1);
  await server.call(society.admin, removeMember, { id: society.spouse.membershipId });
  const newcomer = await society.join('resident', society.flatId);
  await society.logVisit({ occurredAt });
  const { id } = await society.logVisit();
  expect((await server.call(newcomer, listVisits, {})).items).toMatchObject([{ id }]);
  expect((await server.call(newcomer, readInbox, {})).items).toMatchObject([{ data: { visitId: id } }]);
});
