import { expect } from '@playwright/test';
import { changeVisit, listVisits } from '@society-gate/core/visits/contract';
import { button, fill, flatTaps, logGuest, tap } from './browser';
import { installed, notificationsOn, reload, test } from './fixtures';

const register = async ({ server, admin }) => (await server.call(admin, listVisits, {})).items;

test('a rider for two flats, with a photo and a plate, is one card, one Let in and one exit', async ({
  society,
  phoneOf,
}) => {
  const [guard, resident, neighbour] = [
    await phoneOf(society.guard),
    await phoneOf(society.resident),
    await phoneOf(society.neighbour),
  ];
  await tap(guard, 'नई एंट्री', 'डिलीवरी', 'फ़ोटो', 'फ़ोटो खींचें', 'गाड़ी');
  await fill(guard, { 'गाड़ी का नंबर': 'mp04 ab 1234' });
  await tap(guard, 'Zepto', ...flatTaps('A-101'), 'खोजें');
  await guard.getByRole('searchbox').or(guard.getByRole('textbox')).fill('a102');
  await tap(guard, 'A-102', 'फ़्लैट से पूछें');
  await expect(guard.getByTestId('waiting-card')).toHaveCount(1);
  await expect(neighbour.getByRole('img', { name: 'Zepto की फ़ोटो' }).first()).toBeVisible();
  await expect(neighbour.getByTestId('approval-card')).toContainText('MP04AB1234');

  for (const page of [resident, neighbour]) await tap(page, 'आने दें');
  await tap(guard, 'अंदर जाने दें', 'अभी अंदर · 1', 'बाहर गए', 'वापस लें');
  await expect(guard.getByTestId('inside-card')).toContainText(/A-10., A-10./);
  await tap(guard, 'बाहर गए');
  await expect
    .poll(() => register(society), { timeout: 20_000 })
    .toMatchObject([{ state: 'exited' }, { state: 'exited' }]);
});

test('bad input is explained beside its field, in either language, and nothing typed is lost', async ({
  society,
  phoneOf,
}) => {
  const guard = await phoneOf(society.guard);
  await tap(guard, 'नई एंट्री');
  await fill(guard, { नाम: 'गोपाल ४३२१ ४३२१ ४३२१', 'मोबाइल (ज़रूरी नहीं)': '12345' });
  await tap(guard, 'आगे');
  await expect(guard.getByRole('alert')).toHaveText([/आधार/, /10 अंकों/]);
  await tap(guard, 'English');
  await expect(guard.getByRole('alert')).toHaveText([/Aadhaar/, /10-digit/]);
  await guard.goBack();
  await tap(guard, 'No, finish it');
  await expect(guard.getByRole('textbox', { name: 'Mobile (optional)' })).toHaveValue('12345');
});

test('a mistaken entry is cancelled, and the flat’s card goes', async ({ society, phoneOf }) => {
  const [guard, resident] = [await phoneOf(society.guard), await phoneOf(society.resident)];
  await logGuest(guard, 'गोपाल', 'A-101');
  await expect(resident.getByTestId('approval-card')).toBeVisible();
  await tap(guard, 'एंट्री रद्द करें');
  await expect(resident.getByTestId('approval-card')).toBeHidden({ timeout: 20_000 });
  expect(await register(society)).toMatchObject([{ state: 'cancelled' }]);
});

test('offline, an entry survives a restart, and arrives later without ringing anyone', async ({ society, phoneOf }) => {
  const guard = await phoneOf(society.guard);
  await installed(guard);
  await logGuest(guard, 'पहला', 'A-102');
  await expect.poll(() => register(society)).toHaveLength(1);
  await tap(guard, 'एंट्री रद्द करें');
  await guard.context().setOffline(true);
  await logGuest(guard, 'गोपाल', 'A-101');
  await tap(guard, 'फ़्लैट में कॉल करें', 'किसी को ऊपर भेजा', 'आने दें', 'अंदर जाने दें');
  await expect(button(guard, 'अभी अंदर · 1')).toBeVisible();
  await reload(guard);
  await expect(guard.getByText('ऑफ़लाइन · 4 भेजने बाकी')).toBeVisible();
  await expect(button(guard, 'अभी अंदर · 1')).toBeVisible();

  await guard.context().setOffline(false);
  await expect(guard.getByText('ऑनलाइन', { exact: true })).toBeVisible({ timeout: 40_000 });
  const [late, cancelled] = await register(society);
  expect(late).toMatchObject({
    state: 'inside',
    offline: true,
    reason: 'sent_someone',
    flags: [],
    answerBy: late.createdAt,
  });
  expect(cancelled.state).toBe('cancelled');
});

test('a decision that the server refuses asks for attention, and the Let in behind it still arrives', async ({
  server,
  society,
  phoneOf,
}) => {
  const guard = await phoneOf(society.guard);
  const visit = await society.logVisit();
  await expect(guard.getByTestId('waiting-card')).toBeVisible();
  await installed(guard);
  await expect(async () => {
    await guard.context().setOffline(false);
    await reload(guard);
    await guard.context().setOffline(true);
    await expect(guard.getByTestId('waiting-card')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await tap(guard, 'फ़्लैट में कॉल करें', 'इंटरकॉम पर', 'आने दें', 'अंदर जाने दें');
  await expect(button(guard, 'अभी अंदर · 1')).toBeVisible();
  await server.call(society.resident, changeVisit, { id: visit.id, state: 'declined' });
  await guard.context().setOffline(false);
  await tap(guard, /दर्ज नहीं हुईं/);
  await expect(guard.getByText(/पहले ही दूसरा जवाब/)).toBeVisible();
  await expect.poll(() => register(society)).toMatchObject([{ state: 'inside', flags: ['entered_after_decline'] }]);
});

test('a phone that cannot save says so, and keeps the entry on screen', async ({ society, phoneOf }) => {
  const guard = await phoneOf(society.guard);
  await guard.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('full', 'QuotaExceededError');
    };
  });
  await logGuest(guard, 'गोपाल', 'A-101');
  await expect(guard.getByText(/फ़ोन में सेव नहीं हुआ/)).toBeVisible();
  await expect(button(guard, 'A-101 हटाएँ')).toBeVisible();
  expect(await register(society)).toEqual([]);
});

test('with no socket, the poll brings the card and the notification', async ({ society, phoneOf }) => {
  const resident = await phoneOf(society.resident);
  await resident.routeWebSocket('**/ws', () => undefined);
  const caughtUp = resident.waitForResponse('**/visits/current');
  await reload(resident);
  await caughtUp;
  await society.logVisit();
  await expect(resident.getByTestId('approval-card')).toBeVisible({ timeout: 25_000 });
  await expect.poll(() => notificationsOn(resident), { timeout: 25_000 }).toHaveLength(1);
});

test('Approve works from the notification', async ({ society, phoneOf }) => {
  const resident = await phoneOf(society.resident);
  await installed(resident);
  await society.logVisit();
  await expect.poll(() => notificationsOn(resident)).toHaveLength(1);
  await resident
    .context()
    .serviceWorkers()[0]
    .evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      const press = new NotificationEvent('notificationclick', { notification, action: 'approved' });
      // Only the browser's own events may extend a worker's life.
      self.dispatchEvent(Object.assign(press, { waitUntil: () => undefined }));
    });
  await expect.poll(() => register(society)).toMatchObject([{ state: 'approved' }]);
  await expect.poll(() => notificationsOn(resident)).toMatchObject([{ title: 'मंज़ूर' }]);
});

test('Back closes a step, then a screen, then a tab, and a reload keeps the screen', async ({ society, phoneOf }) => {
  const guard = await phoneOf(society.guard);
  const backTo = async (depth, name) => {
    await expect.poll(() => guard.evaluate(() => history.state?.depth)).toBe(depth + 1);
    await guard.goBack();
    await expect(button(guard, name)).toBeVisible();
  };
  await tap(guard, 'नई एंट्री');
  await reload(guard);
  await tap(guard, 'कैब', 'Ola');
  await backTo(1, 'Ola');
  await backTo(0, 'नई एंट्री');
  await tap(guard, 'सेटिंग', 'यह कैसे चलता है');
  await backTo(1, 'साइन आउट');
  await backTo(0, 'नई एंट्री');
});

test('a double tap on Let in does not let in the next visitor too', async ({ server, society, phoneOf }) => {
  for (const visit of [await society.logVisit(), await society.logVisit()]) {
    await server.call(society.resident, changeVisit, { id: visit.id, state: 'approved' });
  }
  const guard = await phoneOf(society.guard);
  await expect(guard.getByTestId('waiting-card')).toHaveCount(2);
  await guard.clock.setFixedTime(Date.now());
  await button(guard, 'अंदर जाने दें').first().click();
  await expect(guard.getByTestId('waiting-card')).toHaveCount(1);
  await tap(guard, 'अंदर जाने दें', 'अभी अंदर · 1');
  await expect(guard.getByText('ऑनलाइन', { exact: true }).filter({ visible: true })).toBeVisible();
  expect((await register(society)).map(({ state }) => state).sort()).toEqual(['approved', 'inside']);
});
