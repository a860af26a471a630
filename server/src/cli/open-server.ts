import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { openEmbedded } from '../kit/database/embedded';
import { openPostgres } from '../kit/database/postgres';
import { folderPhotoStore } from '../senders/folder-photos';
import { logOtpSender } from '../senders/log-otp';
import { buildServer, type Server, type ServerParts } from '../server';
import { loadSecret, type Settings } from './settings';

/** The parts that are the same for a real server and the demo. */
export function commonParts(settings: Settings): Omit<ServerParts, 'engine' | 'secret' | 'photoStore'> {
  const log = pino({ base: undefined });
  return {
    log,
    clock: Date.now,
    otpSender: logOtpSender(log),
    smsPerDay: settings.SMS_PER_DAY,
    webFolder: fileURLToPath(new URL('../../../app/dist', import.meta.url)),
  };
}

export async function openServer(settings: Settings): Promise<Server> {
  const { DATABASE_URL, DATA_DIR } = settings;
  return buildServer({
    ...commonParts(settings),
    secret: await loadSecret(settings),
    engine: await (DATABASE_URL ? openPostgres(DATABASE_URL) : openEmbedded(join(DATA_DIR, 'database'))),
    photoStore: folderPhotoStore(join(DATA_DIR, 'photos')),
  });
}

/** Listens until the process is told to stop, then finishes the requests in hand. */
export async function listenUntilStopped(server: Server, host: string, port: number): Promise<string> {
  const address = await server.listen(host, port);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.close().then(() => process.exit()));
  return address;
}
