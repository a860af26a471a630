import { expect } from '@playwright/test';
import { MINUTE_MS } from '@society-gate/core/kit/time';
import { listMembers } from '@society-gate/core/members/contract';
import { listVisits, readVisit } from '@society-gate/core/visits/contract';
import { button, chooseFile, logGuest, tap } from './browser';
import { installed, notificationsOn, reload, test } from './fixtures';

test('1. Pending visit reaches the resident', async ({ server, society, phoneOf }) => {
  const [guard, resident] = [await phoneOf(society.guard), await phoneOf(society.resident)];
  await installed(resident);
  await logGuest(guard, 'गोपाल', 'A-101');
  await expect(resident.getByTestId('approval-card')).toContainText('गोपाल');
  await expect
    .poll(() => notificationsOn(resident))
    .toEqual([{ title: 'गेट पर कोई आया है', body: 'गोपाल · मेहमान · A-101' }]);
  await expect(guard.getByTestId('waiting-card')).toContainText('फ़ोन पर पहुँचा');
  expect((await server.call(society.resident, listVisits, {})).items).toMatchObject([{ state: 'pending' }]);
  await tap(resident, 'आने दें');
  await expect.poll(() => notificationsOn(resident)).toEqual([]);
});

test('2. First decision wins', async ({ server, society, phoneOf }) => {
  const [first, second] = [await phoneOf(society.resident), await phoneOf(society.spouse)];
  await tap(second, 'English');
  const visit = await society.logVisit();
  await expect(button(second, 'Approve')).toBeVisible();
  // The second phone hears nothing more, so its Approve is still there to be tapped.
  await second.context().route('**/visits/current', (route) => route.abort());
  const { publish } = server.services.hub;
  server.services.hub.publish = () => undefined;
  await tap(first, 'मना करें');
  await expect(first.getByTestId('approval-card')).toContainText('मना किया');
  server.services.hub.publish = publish;

  await tap(second, 'Approve');
  await expect(second.getByTestId('approval-card')).toContainText('Already decided by another member');
  expect((await server.call(society.guard, readVisit, visit)).state).toBe('declined');
});

test('3. Unanswered visit expires', async ({ server, society, phoneOf }) => {
  const guard = await phoneOf(society.guard);
  await logGuest(guard, 'गोपाल', 'A-101');
  await expect
    .poll(async () => (await server.call(society.guard, listVisits, { state: 'pending' })).items)
    .toHaveLength(1);
  await expect(button(guard, 'फ़्लैट में कॉल करें')).toBeHidden();
  server.pass(5 * MINUTE_MS);
  await expect(guard.getByTestId('waiting-card')).toContainText('जवाब नहीं आया');
  expect((await server.call(society.guard, listVisits, {})).items).toMatchObject([{ state: 'expired' }]);

  await tap(guard, 'फ़्लैट में कॉल करें');
  await expect(guard.getByText('1101')).toBeVisible();
  await tap(guard, 'इंटरकॉम पर', 'आने दें', 'अंदर जाने दें');
  await expect
    .poll(async () => (await server.call(society.resident, listVisits, {})).items)
    .toMatchObject([{ state: 'inside', reason: 'intercom', flags: [] }]);
});

test('8. Roster import reports bad rows', async ({ server, society, phoneOf }) => {
  const phones = Array.from({ length: 10 }, (_, n) => (n === 2 ? '4100000002' : n === 6 ? '81000' : `810000000${n}`));
  const file = [
    'block,flat,name,phone,role',
    ...phones.map((phone, n) => `B,20${n},Person ${n},${phone},resident`),
  ].join('\n');
  const office = await phoneOf(society.admin);
  await tap(office, 'English', 'People', 'Import roster');
  await chooseFile(office, 'Choose a file', Buffer.from(file));
  await expect(office.getByText('8 will be invited')).toBeVisible();
  await tap(office, 'Add them all');
  await expect(office.getByText('8 invited')).toBeVisible();
  await expect(office.getByRole('alert')).toHaveText([/^Line 4: The mobile number/, /^Line 8: The mobile number/]);
  expect(
    (await server.call(society.admin, listMembers, {})).items.filter(({ status }) => status === 'invited'),
  ).toHaveLength(8);
});

test('12. Language switch', async ({ society, phoneOf }) => {
  const page = await phoneOf(society.resident);
  await tap(page, 'सेटिंग');
  await page.getByRole('radio', { name: 'English' }).click();
  for (const tab of ['Settings', 'History', 'Home']) {
    await tap(page, tab);
    expect((await page.locator('body').ariaSnapshot()).replaceAll('हिन्दी', '')).not.toMatch(/[\u0900-\u097f]/);
  }
  await reload(page);
  await expect(button(page, 'Settings')).toBeVisible();
});
