import type { WebSocket } from '@fastify/websocket';
import {
  ACCESS_CHANGED,
  channelName,
  HEARTBEAT_MS,
  SIGNED_OUT,
  type SocketMessage,
} from '@society-gate/core/kit/realtime';
import { Refusal } from '@society-gate/core/kit/refusal';
import * as v from 'valibot';
import { audience, audiencesOf } from './audience';
import { authenticate } from './authenticate';
import type { Services } from './services';
import { transact, type Work } from './work';

export const MAX_SOCKET_MESSAGE_BYTES = 4096;
const GREETING_WAIT_MS = 10_000;
/** A reader this far behind is dropped. It reconnects and catches up, which costs less than the backlog. */
const MAX_BACKLOG_BYTES = 1024 * 1024;
const TRY_AGAIN_LATER = 1013;

const Greeting = v.pipe(v.string(), v.parseJson(), v.object({ token: v.string() }));

/** Closes the sockets of a user or a device, so that they join again with the access that they now have. */
export function accessChanged(work: Work, to: string): void {
  work.tell(to, 'access_changed');
}

export function serveSocket(services: Services, socket: WebSocket): void {
  const subscriptions: (() => void)[] = [];
  const greetingTimer = setTimeout(() => socket.terminate(), GREETING_WAIT_MS);
  let answeredPing = true;
  const heartbeat = setInterval(() => {
    if (!answeredPing) return socket.terminate();
    answeredPing = false;
    socket.ping();
    // A browser's scripts cannot see pings, and need a sign of life too.
    send({ event: 'heartbeat' });
  }, HEARTBEAT_MS);

  function send(message: SocketMessage): void {
    if (socket.bufferedAmount > MAX_BACKLOG_BYTES) socket.terminate();
    else socket.send(JSON.stringify(message));
  }

  function listen(to: string, channel: string): void {
    if (socket.readyState !== socket.OPEN) return;
    subscriptions.push(
      services.hub.subscribe(to, ({ event, payload }) =>
        event === 'access_changed' ? socket.close(ACCESS_CHANGED) : send({ channel, event, payload }),
      ),
    );
  }

  async function join(greeting: string): Promise<void> {
    const bearer = await services.tokens.verify(v.parse(v.fallback(Greeting, { token: '' }), greeting).token);
    // Before the memberships are read, so that a removal in between is not missed.
    listen(audience.user(bearer.userId), `user:${bearer.userId}`);
    listen(audience.device(bearer.signInId), `user:${bearer.userId}`);
    const memberships = await transact(services, async (work) => {
      await authenticate(work, 'user', { ...bearer, address: '' });
      return work.db
        .selectFrom('membership')
        .select(['role', 'societyId', 'flatId', 'tenancyId'])
        .where('userId', '=', bearer.userId)
        .where('status', '=', 'active')
        .execute();
    });
    for (const member of memberships) {
      for (const to of audiencesOf(member)) listen(to, channelName(member) ?? `society:${member.societyId}`);
    }
    send({ event: 'ready' });
  }

  socket.on('pong', () => {
    answeredPing = true;
  });
  socket.once('message', (greeting: Buffer) => {
    clearTimeout(greetingTimer);
    join(greeting.toString()).catch((error) => socket.close(error instanceof Refusal ? SIGNED_OUT : TRY_AGAIN_LATER));
  });
  socket.once('close', () => {
    clearTimeout(greetingTimer);
    clearInterval(heartbeat);
    for (const unsubscribe of subscriptions) unsubscribe();
  });
}
