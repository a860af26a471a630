import { randomUUID } from 'node:crypto';
import * as auth from '@society-gate/core/auth/contract';
import * as flats from '@society-gate/core/flats/contract';
import type { InputOf, Operation } from '@society-gate/core/kit/operation';
import * as members from '@society-gate/core/members/contract';
import * as roster from '@society-gate/core/roster/contract';
import { listGates } from '@society-gate/core/society/contract';
import * as visits from '@society-gate/core/visits/contract';
import sharp from 'sharp';
import type { Caller } from './test-server';
import { newPhone, signIn, type TestSociety } from './test-society';

/** A call that succeeds. Without `as`, each role that the operation allows makes it in turn. */
export type Example = (society: TestSociety) => Promise<{ input: unknown; as?: Caller }>;

function example<Op extends Operation>(
  op: Op,
  make: (society: TestSociety) => Promise<{ input: InputOf<Op>; as?: Caller }>,
): [string, Example] {
  return [op.name, make];
}

export async function sampleJpeg(): Promise<string> {
  const picture = sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } });
  return (
    await picture
      .withExif({ IFD0: { Copyright: 'a place' } })
      .jpeg()
      .toBuffer()
  ).toString('base64');
}

async function invitation({ server, admin }: TestSociety): Promise<{ id: string; phone: string }> {
  return server.call(admin, members.inviteMember, { name: 'Newcomer', phone: newPhone(), role: 'guard' });
}

const aVisit = async (society: TestSociety): Promise<{ input: { id: string } }> => ({
  input: { id: (await society.logVisit()).id },
});
const aRoster = async (): Promise<{ input: { file: Uint8Array } }> => ({
  input: { file: Buffer.from(`name,phone,role\nLata,${newPhone()},guard`) },
});
const shortName = (): string => randomUUID().slice(0, 6);

/** By operation name. One that takes no input needs none; the access tests fail for any other that has none. */
export const EXAMPLES = new Map<string, Example>([
  example(auth.requestCode, async () => ({ input: { phone: newPhone() } })),
  example(auth.verifyCode, async ({ server }) => {
    const phone = newPhone();
    await server.call({}, auth.requestCode, { phone });
    return { input: { phone, code: server.codes.get(phone) ?? '' } };
  }),
  example(auth.signOut, async ({ server }) => ({ input: {}, as: await signIn(server) })),
  example(auth.setLanguage, async () => ({ input: { language: 'en' as const } })),

  example(flats.addBlock, async () => ({ input: { name: shortName() } })),
  example(flats.addFlats, async ({ blockId }) => ({ input: { blockId, flats: [{ number: shortName() }] } })),
  example(flats.editFlat, async ({ emptyFlatId }) => ({
    input: { id: emptyFlatId, number: '103', extension: '7', occupancy: 'vacant' as const },
  })),

  example(members.inviteMember, async ({ flatId }) => ({
    input: { name: 'Lata', phone: newPhone(), role: 'resident' as const, flatId },
  })),
  example(members.makeInviteCode, async (society) => ({ input: { id: (await invitation(society)).id } })),
  example(members.removeMember, async (society) => ({ input: { id: (await invitation(society)).id } })),
  example(members.acceptInvitation, async (society) => {
    const { id, phone } = await invitation(society);
    return { input: { id }, as: await signIn(society.server, phone) };
  }),
  example(members.redeemInviteCode, async (society) => {
    const { code } = await society.server.call(society.admin, members.makeInviteCode, await invitation(society));
    return { input: { code }, as: await signIn(society.server) };
  }),

  example(roster.previewRoster, aRoster),
  example(roster.importRoster, aRoster),

  example(visits.createVisit, async ({ server, guard, flatId }) => {
    const gateId = (await server.call(guard, listGates, {})).items[0]?.id;
    return { input: { flatId, gateId, visitorName: 'Gopal', purpose: 'guest' as const } };
  }),
  example(visits.changeVisit, async (society) => ({
    input: { id: (await society.logVisit({ purpose: 'delivery' })).id, state: 'left_at_gate' as const },
  })),
  example(visits.listVisits, async (society) => ({ input: { after: (await society.logVisit()).id } })),
  example(visits.readVisit, aVisit),
  example(visits.confirmAlert, aVisit),
  example(visits.attachPhoto, async (society) => ({
    input: { id: (await society.logVisit()).id, jpeg: await sampleJpeg() },
  })),
  example(visits.readVisitPhoto, async (society) => {
    const { id } = await society.logVisit();
    await society.server.call(society.guard, visits.attachPhoto, { id, jpeg: await sampleJpeg() });
    return { input: { id } };
  }),
]);
