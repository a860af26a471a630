import { rmSync } from 'node:fs';
import { expect } from '@playwright/test';
import { sampleRoster } from '../server/src/testing/sample-roster';
import { ADDRESS, runCommand, tempFolder } from '../server/src/testing/server-process';
import { button, chooseFile, fill, logGuest, signInOnScreen, tap } from './browser';
import { reload, test } from './fixtures';

test('from an empty server to a visitor who came and went, all still there after a restart', async ({ newPhone }) => {
  const DATA_DIR = tempFolder();
  let server = runCommand(['serve'], { DATA_DIR });
  try {
    const address = await server.printed(ADDRESS);
    const signedIn = async (phone, link = address) => {
      const page = await newPhone(link);
      await signInOnScreen(page, phone, () => server.printed(new RegExp(`${phone}","code":"(\\d{6})`)));
      return page;
    };

    const office = await signedIn('8999999999', await server.printed(/(http\S+#setup=\S+)/));
    await fill(office, { 'सोसाइटी का नाम': 'नीम कोर्ट', शहर: 'भोपाल', 'पिन कोड': '462001', 'आपका नाम': 'लता' });
    await tap(office, 'सोसाइटी बनाएँ', 'सूची से जोड़ें');
    await chooseFile(office, 'फ़ाइल चुनें', sampleRoster(600));
    await expect(office.getByText('नए ब्लॉक: 5 · नए फ़्लैट: 600')).toBeVisible();
    await tap(office, 'सबको जोड़ें', 'हो गया');

    const [guard, resident] = [await signedIn('8200000000'), await signedIn('8100000000')];
    for (const page of [guard, resident]) await tap(page, 'जुड़ें');
    await expect(button(resident, 'होम')).toBeVisible();
    await logGuest(guard, 'गोपाल', 'A-101');
    await tap(resident, 'आने दें');
    await tap(guard, 'अंदर जाने दें', 'अभी अंदर · 1', 'बाहर गए');
    await expect(resident.getByText('बाहर गए')).toBeVisible({ timeout: 20_000 });

    expect((await server.stop()).code).toBe(0);
    server = runCommand(['serve'], { DATA_DIR, PORT: new URL(address).port });
    await server.printed(ADDRESS);
    const secondPhone = await signedIn('8100000000');
    await tap(secondPhone, 'कौन आया');
    await expect(secondPhone.getByText(/^(गोपाल|बाहर गए)$/).filter({ visible: true })).toHaveCount(2);
    await expect((await signedIn('8999999999')).getByText('600 फ़्लैट · 5 ब्लॉक')).toBeVisible();
  } finally {
    await server.stop('SIGKILL');
    rmSync(DATA_DIR, { recursive: true });
  }
});

test('the demo lets one browser be the guard and a resident, in two tabs', async ({ newPhone }) => {
  const demo = runCommand(['demo']);
  try {
    const guard = await newPhone(await demo.printed(ADDRESS));
    await tap(guard, 'आगे', 'छोड़ें', /^गार्ड ·/);
    await expect(button(guard, 'नई एंट्री')).toBeVisible();
    const resident = await guard.context().newPage();
    await resident.goto(guard.url());
    await tap(resident, 'हरि बहादुर', /नीलम/);
    await expect(button(resident, 'होम')).toBeVisible();
    await reload(guard);
    await logGuest(guard, 'गोपाल', 'A-101');
    await tap(resident, 'आने दें');
    await expect(button(guard, 'अंदर जाने दें')).toBeVisible();
  } finally {
    await demo.stop();
  }
});
