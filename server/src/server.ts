import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import websocket from '@fastify/websocket';
import { MINUTE_MS, SECOND_MS } from '@society-gate/core/kit/time';
import { type FastifyInstance, fastify } from 'fastify';
import { sql } from 'kysely';
import { features } from './features';
import { Chore } from './kit/chore';
import { connect } from './kit/database/database';
import type { Engine } from './kit/database/engine';
import { migrate } from './kit/database/migrate';
import { DISPATCHER, dispatch } from './kit/deliveries';
import type { Feature, Sweep } from './kit/feature';
import { Hub } from './kit/hub';
import { keyedBy } from './kit/keys';
import { openApi } from './kit/openapi';
import { addRoutes, MAX_JSON_BYTES } from './kit/routes';
import type { PushSender, Services } from './kit/services';
import { MAX_SOCKET_MESSAGE_BYTES, serveSocket } from './kit/sockets';
import { createTokens } from './kit/tokens';
import { seeAllSocieties, transact } from './kit/work';
import { inboxPushSender } from './senders/inbox-push';

export interface ServerParts extends Pick<Services, 'clock' | 'log' | 'otpSender' | 'photoStore' | 'smsPerDay'> {
  engine: Engine;
  secret: string;
  pushSender?: PushSender;
  /** The built web app. Without it, only the API is served. */
  webFolder?: string;
  extraFeatures?: Feature[];
}

export interface Server {
  app: FastifyInstance;
  services: Services;
  /** Does every chore now, without waiting for its timer. */
  sweep(): Promise<void>;
  /** Starts the timers and gives the address. */
  listen(host: string, port: number): Promise<string>;
  close(): Promise<void>;
}

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

async function assemble({
  engine,
  secret,
  pushSender,
  webFolder,
  extraFeatures,
  ...given
}: ServerParts): Promise<Services> {
  const db = connect(engine);
  await migrate(db);
  const keyed = keyedBy(secret);
  const hub = new Hub();
  return {
    ...given,
    db,
    keyed,
    hub,
    tokens: await createTokens(keyed),
    pushSender: pushSender ?? inboxPushSender(hub),
  };
}

function choresOf(services: Services, engine: Engine, all: Feature[]): Chore[] {
  const sweeper = ({ everyMs, run }: Sweep): Chore => {
    const step = (): Promise<boolean> =>
      transact(services, async (work) => {
        await seeAllSocieties(work);
        return run(work);
      });
    return new Chore(everyMs, step, services.log);
  };
  const alertWords = Object.assign({}, ...all.map((feature) => feature.alertWords));
  const dispatcher = new Chore(5 * SECOND_MS, () => dispatch(services, alertWords), services.log);
  services.hub.subscribe(DISPATCHER, () => dispatcher.run());
  const upkeep = new Chore(10 * MINUTE_MS, () => engine.maintain().then(() => false), services.log);
  return [...all.flatMap(({ sweeps = [] }) => sweeps).map(sweeper), dispatcher, upkeep];
}

export async function buildServer(parts: ServerParts): Promise<Server> {
  const services = await assemble(parts);
  const all = [...features, ...(parts.extraFeatures ?? [])];
  const handlers = all.flatMap((feature) => feature.handlers);
  const chores = choresOf(services, parts.engine, all);

  const app = fastify({ bodyLimit: MAX_JSON_BYTES, requestTimeout: MINUTE_MS, forceCloseConnections: 'idle' });
  await app.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY } });
  await app.register(compress, { threshold: 2048, encodings: ['gzip'], globalDecompression: false });
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  if (parts.webFolder) await app.register(staticFiles, { root: parts.webFolder });

  addRoutes(app, services, handlers);
  app.get('/ws', { websocket: true }, (socket) => serveSocket(services, socket));
  app.get('/healthz', async () => {
    await sql`select 1`.execute(services.db);
    return { ok: true };
  });
  let description: object | undefined;
  app.get('/openapi.json', async () => (description ??= openApi(handlers.map(({ operation }) => operation))));

  return {
    app,
    services,
    async sweep() {
      for (const chore of chores) await chore.run();
    },
    async listen(host, port) {
      const address = await app.listen({ host, port });
      for (const chore of chores) chore.start();
      return address;
    },
    async close() {
      await app.close();
      await Promise.all(chores.map((chore) => chore.stop()));
      await parts.engine.close();
    },
  };
}
