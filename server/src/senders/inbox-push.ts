import { audience } from '../kit/audience';
import type { Hub } from '../kit/hub';
import type { PushSender } from '../kit/services';

/** The message already waits in the device's inbox, so sending is telling an open app to fetch it now. */
export function inboxPushSender(hub: Hub): PushSender {
  return { send: async ({ to }) => hub.publish([{ to: audience.device(to), event: 'inbox' }]) };
}
