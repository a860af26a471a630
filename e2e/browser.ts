import { execSync } from 'node:child_process';
import type { BrowserContextOptions, LaunchOptions, Locator, Page } from '@playwright/test';

export const LAUNCH: LaunchOptions = {
  executablePath: process.env.CHROMIUM ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
  args: ['--use-fake-device-for-media-stream', '--disable-quic'],
};

/** A small phone that is set to a time zone far from India's. */
export const PHONE: BrowserContextOptions = { viewport: { width: 360, height: 640 }, timezoneId: 'America/Denver' };

export function button(within: Page | Locator, name: string | RegExp): Locator {
  const named = { name, exact: true };
  return within.getByRole('button', named).or(within.getByRole('radio', named)).or(within.getByRole('tab', named));
}

/** Taps buttons, tiles and tabs by their labels, in turn. */
export async function tap(within: Page | Locator, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await button(within, name).click();
}

/** Types into fields by their labels. */
export async function fill(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(fields)) await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** From a fresh install to signed in, in Hindi. */
export async function signInOnScreen(
  page: Page,
  phone: string,
  codeFor: () => Promise<string | undefined>,
): Promise<void> {
  await tap(page, 'आगे', 'छोड़ें');
  await fill(page, { 'मोबाइल नंबर': phone.slice(-10) });
  await tap(page, 'कोड भेजें');
  await page.getByRole('textbox', { name: '6 अंकों का कोड' }).waitFor();
  await fill(page, { '6 अंकों का कोड': (await codeFor()) ?? '' });
}

/** The taps from the guard's home screen that choose a flat such as A-101. */
export function flatTaps(label: string): string[] {
  return [...label.replace(/\D/g, ''), label];
}

export async function logGuest(guard: Page, name: string, flat: string): Promise<void> {
  await tap(guard, 'नई एंट्री');
  await fill(guard, { नाम: name });
  await tap(guard, 'आगे', ...flatTaps(flat), 'फ़्लैट से पूछें');
}

export async function chooseFile(page: Page, label: string, file: string | Buffer): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, label)]);
  await chooser.setFiles(typeof file === 'string' ? file : { name: 'roster.csv', mimeType: 'text/csv', buffer: file });
}
