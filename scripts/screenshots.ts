import { mkdirSync } from 'node:fs';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { flatTaps, LAUNCH, logGuest, PHONE, tap } from '../e2e/browser';
import { ADDRESS, runCommand } from '../server/src/testing/server-process';

const [WIDTH, HEIGHT, GAP] = [360, 640, 16];

const demo = runCommand(['demo']);
const browser = await chromium.launch(LAUNCH);

async function open(persona: RegExp): Promise<Page> {
  const page = await (await browser.newContext({ ...PHONE, permissions: ['notifications'] })).newPage();
  await page.goto(await demo.printed(ADDRESS));
  await tap(page, 'आगे', 'छोड़ें', persona);
  await page.getByRole('tablist').waitFor();
  return page;
}

async function shoot(page: Page): Promise<Buffer> {
  await page.waitForTimeout(600);
  return page.screenshot();
}

try {
  const [guard, resident] = [await open(/^गार्ड ·/), await open(/नीलम/)];
  await logGuest(guard, 'गोपाल दास', 'B-702');
  await tap(guard, 'नई एंट्री', 'डिलीवरी');
  const shots = [await shoot(guard)];
  await tap(guard, 'Swiggy', ...flatTaps('A-101'), '2', '0');
  shots.push(await shoot(guard));
  await tap(guard, 'फ़्लैट से पूछें');
  shots.push(await shoot(resident));
  await tap(resident, 'आने दें');
  shots.push(await shoot(guard));

  mkdirSync('docs', { recursive: true });
  await sharp({
    create: { width: shots.length * (WIDTH + GAP) + GAP, height: HEIGHT + 2 * GAP, channels: 3, background: '#D6D0C4' },
  })
    .composite(shots.map((input, index) => ({ input, left: GAP + index * (WIDTH + GAP), top: GAP })))
    .png({ palette: true })
    .toFile('docs/gate.png');
} finally {
  await browser.close();
  await demo.stop();
}
