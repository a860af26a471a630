import { serverIsEmpty, setupToken } from '../features/setup/found-society';
import { transact } from '../kit/work';
import { listenUntilStopped, openServer } from './open-server';
import type { Settings } from './settings';

export async function serve(settings: Settings): Promise<void> {
  const server = await openServer(settings);
  const isEmpty = await transact(server.services, serverIsEmpty);
  const address = await listenUntilStopped(server, settings.HOST, settings.PORT);
  const setupLink = `Set up the first society at ${address}/#setup=${setupToken(server.services.keyed)}`;
  console.log(`Society Gate is running at ${address}${isEmpty ? `\n${setupLink}` : ''}`);
}
