import { randomUUID } from 'node:crypto';
import { type InputOf, type Operation, type OutputOf, toHttp } from '@society-gate/core/kit/operation';
import pg from 'pg';
import { pino } from 'pino';
import { openEmbedded } from '../kit/database/embedded';
import type { Engine } from '../kit/database/engine';
import { openPostgres } from '../kit/database/postgres';
import { seeAllSocieties, transact, type Work } from '../kit/work';
import { memoryPhotoStore } from '../senders/memory-photos';
import { buildServer, type Server, type ServerParts } from '../server';

export interface Caller {
  token?: string;
  membershipId?: string;
  idempotencyKey?: string;
}

export interface TestServer extends Server {
  /** The latest one-time code sent to each phone. */
  codes: Map<string, string>;
  now(): string;
  pass(ms: number): void;
  /** The reply's status and body, whatever they are. */
  attempt(caller: Caller, op: Operation, input: unknown): Promise<{ status: number; body: unknown }>;
  /** The reply of a call that must succeed. */
  call<Op extends Operation>(caller: Caller, op: Op, input: InputOf<Op>): Promise<OutputOf<Op>>;
  /** Looks at the database past the walls between societies. */
  inspect<Result>(look: (work: Work) => Promise<Result>): Promise<Result>;
}

/** A new database on TEST_DATABASE_URL's server, or undefined where the tests run on the embedded one. */
export async function freshDatabaseUrl(serverUrl = process.env.TEST_DATABASE_URL): Promise<string | undefined> {
  if (!serverUrl) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(name, serverUrl).href;
}

async function freshEngine(): Promise<Engine> {
  const url = await freshDatabaseUrl();
  return url ? openPostgres(url) : openEmbedded(undefined);
}

/** The real server on a real database. Only the clock and the SMS provider are stand-ins. */
export async function startTestServer(parts: Partial<ServerParts> = {}): Promise<TestServer> {
  let nowMs = parts.clock?.() ?? Date.parse('2027-03-10T04:00:00Z');
  const codes = new Map<string, string>();
  const server = await buildServer({
    secret: 'a secret for tests',
    log: pino({ level: 'error' }),
    otpSender: { send: async ({ phone, code }) => void codes.set(phone, code) },
    photoStore: memoryPhotoStore(),
    smsPerDay: 100_000,
    clock: () => nowMs,
    ...parts,
    engine: parts.engine ?? (await freshEngine()),
  });

  const attempt: TestServer['attempt'] = async ({ token, membershipId, idempotencyKey }, op, input) => {
    const { url, body } = toHttp(op, input);
    const headers = {
      authorization: token ? `Bearer ${token}` : '',
      'x-membership': membershipId ?? '',
      'idempotency-key': idempotencyKey ?? '',
      'content-type': op.maxUploadBytes ? 'application/octet-stream' : 'application/json',
    };
    const reply = await server.app.inject({
      method: op.method,
      url,
      headers,
      payload: body instanceof Uint8Array ? Buffer.from(body) : body,
    });
    return { status: reply.statusCode, body: reply.json() };
  };

  return {
    ...server,
    codes,
    attempt,
    now: () => new Date(server.services.clock()).toISOString(),
    pass(ms) {
      nowMs += ms;
    },
    async call(caller, op, input) {
      const { status, body } = await attempt(caller, op, input);
      if (status !== 200) throw new Error(`${op.name}: ${status} ${JSON.stringify(body)}`);
      return body;
    },
    inspect: (look) =>
      transact(server.services, async (work) => {
        await seeAllSocieties(work);
        return look(work);
      }),
  };
}
