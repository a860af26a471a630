import { type InputOf, type Operation, type OutputOf, toHttp } from '@society-gate/core/kit/operation';
import { Refusal } from '@society-gate/core/kit/refusal';
import axios from 'axios';
import { host } from '../platform/host';
import { learnServerTime } from './clock';
import { online } from './health';
import { endSession, session } from './session';

const TIMEOUT_MS = 8000;
const FILE_TIMEOUT_MS = 120_000;

/** The request may or may not have been carried out. Sending it again with the same key is safe. */
export class NotSent extends Error {
  /** `reached` is true when the server answered, but with a fault of its own. */
  constructor(readonly reached: boolean) {
    super('not sent');
  }
}

export interface SendOptions {
  idempotencyKey?: string;
  /** Instead of the acting membership. */
  membershipId?: string;
  /** Instead of the session's token. */
  token?: string;
}

const http = axios.create({ baseURL: host.serverUrl, validateStatus: () => true });

http.interceptors.request.use(
  (request) => {
    const token = session.get()?.token;
    if (token) request.headers.set('Authorization', `Bearer ${token}`, false);
    return request;
  },
  null,
  { synchronous: true },
);

/** Calls the server now. Throws a Refusal if it says no, and NotSent if there is no answer. */
export async function send<Op extends Operation>(
  op: Op,
  input: InputOf<Op>,
  options: SendOptions = {},
): Promise<OutputOf<Op>> {
  const sender = session.get();
  const { url, body } = toHttp(op, input);
  const isUpload = body instanceof Uint8Array;
  const sentMs = Date.now();
  const response = await http
    .request({
      url,
      method: op.method,
      data: isUpload ? new Uint8Array(body).buffer : body,
      timeout: isUpload ? FILE_TIMEOUT_MS : TIMEOUT_MS,
      headers: {
        'Content-Type': isUpload ? 'application/octet-stream' : 'application/json',
        Authorization: options.token && `Bearer ${options.token}`,
        'X-Membership': options.membershipId ?? sender?.membership?.id,
        'Idempotency-Key': options.idempotencyKey,
      },
    })
    .catch(() => undefined);

  // A Wi-Fi login page or a proxy also answers, but without the server's time.
  const serverMs = Number(response?.headers['x-server-time']);
  online.set(serverMs > 0);
  if (!response || !online.get()) throw new NotSent(false);
  learnServerTime(serverMs, sentMs, Date.now());
  if (response.status >= 500) throw new NotSent(true);
  if (response.status < 300) return response.data;

  const { code, ...details } = response.data?.error ?? { code: 'forbidden' };
  if (code === 'signed_out' && sender && !options.token) await endSession(sender);
  throw new Refusal(code, details);
}
