import { expect } from '@playwright/test';
import { newPhone } from '../server/src/testing/test-society';
import { button, fill, tap } from './browser';
import { reload, test } from './fixtures';

test('the office adds flats, invites someone who joins by code from another number, and removes them', async ({
  society,
  phoneOf,
}) => {
  const office = await phoneOf(society.admin);
  await tap(office, 'English', 'Add a block');
  await fill(office, { 'Block’s name': 'B' });
  await tap(office, 'Save');
  await expect(office.getByText('Flats: 3 · Blocks: 2')).toBeVisible();
  await tap(office, 'Add flats', 'B');
  await fill(office, { 'Flat number': '201, G-1', 'Intercom extension (optional)': '21' });
  await tap(office, 'Add flats');
  await expect(office.getByRole('alert')).toContainText('as many extensions as flats');
  await fill(office, { 'Intercom extension (optional)': '21, 22' });
  await tap(office, 'Add flats', 'B-G-1 · Vacant · Intercom 22', 'Tenant', 'Save');
  await expect(button(office, 'B-G-1 · Tenant · Intercom 22')).toBeVisible();

  await tap(office, 'People', 'Invite');
  await fill(office, { Name: 'Uma', 'Mobile number': newPhone() });
  await tap(office, 'B-201', 'Invite', /^Uma · B-201/, 'Make an invite code');
  const code = await office.getByText(/^[A-Z0-9]{5} [A-Z0-9]{5}$/).innerText();

  const uma = await phoneOf({ phone: newPhone() });
  await expect(uma.getByText(/कोई न्योता नहीं है/)).toBeVisible();
  await fill(uma, { 'न्योते का कोड': code });
  await tap(uma, 'कोड से जुड़ें');
  await expect(button(uma, 'B-201')).toBeVisible();

  await tap(office, 'Remove from the society', 'Yes, remove');
  await expect(uma.getByText(/कोई न्योता नहीं है/)).toBeVisible();
});

test('someone with two roles chooses one, is alerted for the other, and signs out', async ({ society, phoneOf }) => {
  await society.join('admin', undefined, society.resident.phone);
  const page = await phoneOf(society.resident);
  await tap(page, /^पदाधिकारी ·/);
  await expect(button(page, 'लोग')).toBeVisible();
  await society.logVisit();
  await tap(page, 'देखें', 'आने दें', 'A-101', /^पदाधिकारी ·/, 'सेटिंग', 'साइन आउट', 'हाँ, साइन आउट करें');
  await expect(button(page, 'कोड भेजें')).toBeVisible();
  await reload(page);
  await expect(button(page, 'कोड भेजें')).toBeVisible();
});

test('a newcomer reads the walkthrough in English, and is told of a wrong code', async ({ server, newPhone: open }) => {
  const page = await open(server.address);
  await page.getByRole('radio', { name: 'English' }).click();
  await tap(page, 'Next', 'Next', 'Next', 'Next');
  await expect(page.getByText(/does not replace guards/)).toBeInViewport();
  await tap(page, 'Start');
  const phone = newPhone();
  await fill(page, { 'Mobile number': phone });
  await tap(page, 'Send code');
  await expect(button(page, /again in \d+ s/)).toBeDisabled();
  await fill(page, { '6-digit code': server.codes.get(phone) === '000000' ? '111111' : '000000' });
  await expect(page.getByRole('alert')).toContainText('Wrong or expired code');
});
