import { listFlats } from '@society-gate/core/flats/contract';
import { readRevisions } from '@society-gate/core/kit/realtime';
import { DAY_MS } from '@society-gate/core/kit/time';
import {
  acceptInvitation,
  inviteMember,
  makeInviteCode,
  readMe,
  redeemInviteCode,
  removeMember,
} from '@society-gate/core/members/contract';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/test-server';
import { makeSociety, newPhone, signIn } from '../../testing/test-society';

const server = await startTestServer();
const society = await makeSociety(server);
afterAll(() => server.close());

const invite = (phone = newPhone()) =>
  server.call(society.admin, inviteMember, { name: 'Lata', phone, role: 'resident', flatId: society.flatId });
const codeOf = async (caller, op, input) => (await server.attempt(caller, op, input)).body.error?.code;

test('an invitation lapses after 30 days, and can be renewed', async () => {
  const { id, phone } = await invite();
  const person = await signIn(server, phone);
  expect((await server.call(person, readMe, {})).memberships).toMatchObject([
    { id, status: 'invited', flatLabel: 'A-101' },
  ]);
  expect(await codeOf(person, listFlats, {})).toBe('forbidden');
  await expect(invite(phone)).rejects.toThrow('already_member');
  server.pass(30 * DAY_MS);
  expect(await codeOf(person, acceptInvitation, { id })).toBe('not_found');
  await invite(phone);
  await server.call(person, acceptInvitation, { id });
  expect(await server.call(person, readMe, {})).toMatchObject({
    user: { name: 'Lata' },
    memberships: [{ id, status: 'active' }],
  });
});

test('an invite code works once, from any phone, for seven days', async () => {
  const [used, unused] = [
    await server.call(society.admin, makeInviteCode, await invite()),
    await server.call(society.admin, makeInviteCode, await invite()),
  ];
  const [first, second] = [await signIn(server), await signIn(server)];
  expect((await server.call(first, redeemInviteCode, { code: ` ${used.code.toLowerCase()}` })).status).toBe('active');
  expect(await codeOf(second, redeemInviteCode, used)).toBe('wrong_invite_code');
  server.pass(7 * DAY_MS);
  for (let guess = 0; guess < 10; guess++)
    expect(await codeOf(second, redeemInviteCode, unused)).toBe('wrong_invite_code');
  expect(await codeOf(second, redeemInviteCode, unused)).toBe('too_many_requests');
});

test('someone in two societies says which membership acts', async () => {
  const other = await makeSociety(server);
  const twice = await other.join('guard', undefined, society.neighbour.phone);
  expect((await server.call(twice, readMe, {})).memberships).toHaveLength(2);
  expect(await codeOf({ token: twice.token }, listFlats, {})).toBe('membership_required');
  expect((await server.call(twice, listFlats, {})).items).toHaveLength(3);
  expect((await server.call(society.neighbour, listFlats, {})).items).toMatchObject([{ label: 'A-102' }]);
});

test('a society keeps an office bearer, even when two remove each other at once', async () => {
  const { admin, join } = await makeSociety(server);
  expect(await codeOf(admin, removeMember, { id: admin.membershipId })).toBe('last_admin');
  const second = await join('admin');
  const outcomes = await Promise.all([
    codeOf(admin, removeMember, { id: second.membershipId }),
    codeOf(second, removeMember, { id: admin.membershipId }),
  ]);
  expect(outcomes.filter((code) => code === undefined)).toHaveLength(1);
});

test('a change moves the revision for the office and not for the gate', async () => {
  const revisions = () => Promise.all([society.admin, society.guard].map((who) => server.call(who, readRevisions, {})));
  const [office, gate] = await revisions();
  await invite();
  expect(await revisions()).toEqual([{ ...office, members: office.members + 1 }, gate]);
});
