import { listFlats } from '@society-gate/core/flats/contract';
import { listMembers, removeMember } from '@society-gate/core/members/contract';
import { importRoster, MAX_ROSTER_BYTES, previewRoster } from '@society-gate/core/roster/contract';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/test-server';
import { makeSociety } from '../../testing/test-society';

const server = await startTestServer();
afterAll(() => server.close());

const roster = (...lines) => ({ file: Buffer.from(['block,flat,name,phone,role', ...lines].join('\n')) });

test('a preview stores nothing, an import makes what is missing, and a second import changes nothing', async () => {
  const { admin } = await makeSociety(server);
  const file = roster(
    'a,103,Uma,8100000001,tenant',
    'B,7,Ravi,8100000002,',
    'b,7,Mala,8100000003,',
    ',,Bhim,8100000004,guard',
  );
  const stored = async () => [
    await server.call(admin, listFlats, {}),
    (await server.call(admin, listMembers, {})).items.length,
  ];
  const before = await stored();
  const preview = await server.call(admin, previewRoster, file);
  expect(await stored()).toEqual(before);
  expect(await server.call(admin, importRoster, file)).toEqual({ ...preview, newBlocks: 1, newFlats: 1, errors: [] });
  const after = await stored();
  expect(after[0].items.slice(2)).toMatchObject([
    { label: 'A-103', occupancy: 'tenant' },
    { label: 'B-7', occupancy: 'owner' },
  ]);
  expect(after[1]).toBe(before[1] + 4);
  expect((await server.call(admin, importRoster, file)).rows.filter(({ isNew }) => isNew)).toEqual([]);
  expect(await stored()).toEqual(after);
});

test('a tenant is not added to an owner’s home, nor a removed person brought back', async () => {
  const { admin, spouse } = await makeSociety(server);
  await server.call(admin, removeMember, { id: spouse.membershipId });
  expect(
    await server.call(admin, importRoster, roster('A,102,Uma,8100000001,tenant', `A,101,Mala,${spouse.phone},`)),
  ).toMatchObject({
    rows: [],
    errors: [
      { line: 2, code: 'owner_lives_here' },
      { line: 3, code: 'removed_earlier' },
    ],
  });
});

test('a file past the size limit is refused', async () => {
  const { admin } = await makeSociety(server);
  expect(await server.attempt(admin, previewRoster, { file: Buffer.alloc(MAX_ROSTER_BYTES + 1) })).toEqual({
    status: 413,
    body: { error: { code: 'too_large' } },
  });
});
