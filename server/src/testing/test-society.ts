import { requestCode, verifyCode } from '@society-gate/core/auth/contract';
import { addBlock, addFlats } from '@society-gate/core/flats/contract';
import type { InputOf, Role } from '@society-gate/core/kit/operation';
import { acceptInvitation, inviteMember } from '@society-gate/core/members/contract';
import { createVisit, type Visit } from '@society-gate/core/visits/contract';
import { foundSociety } from '../features/setup/found-society';
import { transact } from '../kit/work';
import type { TestServer } from './test-server';

export interface TestMember {
  phone: string;
  token: string;
  membershipId: string;
}

/** A society with one block of three flats. `resident` and `spouse` live in A-101, `neighbour` in A-102. */
export interface TestSociety extends Record<Role | 'spouse' | 'neighbour', TestMember> {
  server: TestServer;
  id: string;
  blockId: string;
  flatId: string;
  emptyFlatId: string;
  join(role: Role, flatId?: string, phone?: string): Promise<TestMember>;
  logVisit(more?: Partial<InputOf<typeof createVisit>>): Promise<Visit>;
}

let phonesUsed = 0;

export function newPhone(): string {
  return `+9197${String(++phonesUsed).padStart(8, '0')}`;
}

export async function signIn(server: TestServer, phone = newPhone()): Promise<{ phone: string; token: string }> {
  await server.call({}, requestCode, { phone });
  return { phone, ...(await server.call({}, verifyCode, { phone, code: server.codes.get(phone) ?? '' })) };
}

export async function makeSociety(server: TestServer): Promise<TestSociety> {
  async function arrive(phone: string, membershipId: string): Promise<TestMember> {
    const person = await signIn(server, phone);
    await server.call(person, acceptInvitation, { id: membershipId });
    return { ...person, membershipId };
  }

  const phone = newPhone();
  const { societyId, membershipId } = await transact(server.services, (work) =>
    foundSociety(work, { name: 'Neem Court', city: 'Bhopal', pinCode: '462001' }, { name: 'Office', phone }),
  );
  const admin = await arrive(phone, membershipId);
  const block = await server.call(admin, addBlock, { name: 'A' });
  const flats = ['101', '102', '103'].map((number) => ({ number, extension: `1${number}` }));
  const { items } = await server.call(admin, addFlats, { blockId: block.id, flats });
  const [flatId, nextDoorId, emptyFlatId] = items.map(({ id }) => id) as [string, string, string];

  async function join(role: Role, home?: string, mobile = newPhone()): Promise<TestMember> {
    const { id } = await server.call(admin, inviteMember, { role, flatId: home, phone: mobile, name: `A ${role}` });
    return arrive(mobile, id);
  }

  const guard = await join('guard');
  return {
    server,
    id: societyId,
    blockId: block.id,
    flatId,
    emptyFlatId,
    admin,
    guard,
    shopkeeper: await join('shopkeeper'),
    resident: await join('resident', flatId),
    spouse: await join('resident', flatId),
    neighbour: await join('resident', nextDoorId),
    join,
    logVisit: (more) => server.call(guard, createVisit, { flatId, visitorName: 'Gopal', purpose: 'guest', ...more }),
  };
}
