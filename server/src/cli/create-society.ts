import { fieldProblems, Name, Phone } from '@society-gate/core/kit/fields';
import { SocietyDetails } from '@society-gate/core/society/contract';
import * as v from 'valibot';
import { foundSociety } from '../features/setup/found-society';
import { transact } from '../kit/work';
import { openServer } from './open-server';
import type { Settings } from './settings';

const { name, city, pinCode } = SocietyDetails.entries;
const Options = v.object({ name, city, pin: pinCode, adminName: Name, adminPhone: Phone });

const PROBLEMS: Record<string, string> = {
  required: 'must not be empty',
  too_long: 'is too long',
  aadhaar: 'must not hold an Aadhaar number',
  bad_phone: 'must be a 10-digit mobile number that starts with 6 to 9',
  bad_pin_code: 'must be a 6-digit PIN code',
};

export async function createSociety(settings: Settings, options: unknown): Promise<void> {
  const parsed = v.safeParse(Options, options, { abortPipeEarly: true });
  if (!parsed.success) {
    const lines = Object.entries(fieldProblems(parsed.issues)).map(([option, problem]) => {
      const flag = option.replace(/[A-Z]/, (letter) => `-${letter.toLowerCase()}`);
      return `--${flag} ${PROBLEMS[problem] ?? 'is not valid'}.`;
    });
    throw new Error(lines.join('\n'));
  }
  const { pin, adminName, adminPhone, ...details } = parsed.output;
  const server = await openServer(settings);
  const { societyId } = await transact(server.services, (work) =>
    foundSociety(work, { ...details, pinCode: pin }, { name: adminName, phone: adminPhone }),
  ).finally(() => server.close());
  console.log(`Made ${details.name} (${societyId}). ${adminName} can now sign in with ${adminPhone} and accept.`);
}
