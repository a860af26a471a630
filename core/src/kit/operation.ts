import * as v from 'valibot';
import { fieldProblems } from './fields';
import { Refusal } from './refusal';

export const ROLES = ['resident', 'guard', 'admin', 'shopkeeper'] as const;
export type Role = (typeof ROLES)[number];

/** Who may call: anyone, any signed-in user, or the holder of one of these roles in a society. */
export type Access = 'anyone' | 'user' | readonly Role[];

/** One thing the server does. Its route, OpenAPI entry, typed client and form checks all come from this. */
export interface Operation<
  In extends v.GenericSchema = v.GenericSchema,
  Out extends v.GenericSchema = v.GenericSchema,
  Code extends string = string,
  Who extends Access = Access,
> {
  /** Stored in the audit log and in phones' outboxes, so it never changes. */
  name: string;
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Who;
  /** Path parameters together with the query (GET) or the JSON body. */
  input: In;
  /** An allow-list: fields that it does not name never leave the server. */
  output: Out;
  /** Its own refusals with their HTTP status, beside the common ones. */
  refusals?: Record<Code, number>;
  /** A write that may wait in a phone's outbox. */
  queues?: true;
  /** The body is a file of at most this size, given to the handler as `file`. */
  maxUploadBytes?: number;
}

export function operation<
  In extends v.GenericSchema,
  Out extends v.GenericSchema,
  const Who extends Access,
  Code extends string = never,
>(definition: Operation<In, Out, Code, Who>): Operation<In, Out, Code, Who> {
  return definition;
}

/** What a caller gives. */
export type InputOf<Op extends Operation> = v.InferInput<Op['input']>;
/** The input once it is checked and tidied. */
export type ParsedOf<Op extends Operation> = v.InferOutput<Op['input']>;
export type OutputOf<Op extends Operation> = v.InferOutput<Op['output']>;
export type RefusalOf<Op extends Operation> = keyof NonNullable<Op['refusals']> & string;

export function parseInput<Op extends Operation>(op: Op, input: unknown): ParsedOf<Op> {
  const result = v.safeParse(op.input, input, { abortPipeEarly: true });
  if (!result.success) throw new Refusal('invalid_input', { fields: fieldProblems(result.issues) });
  return result.output;
}

export const Upload = v.object({ file: v.custom<Uint8Array>((file) => file instanceof Uint8Array, 'required') });

export interface HttpRequest {
  url: string;
  body?: Uint8Array | Record<string, unknown>;
}

/** Puts each part of an input where the operation's route expects it. */
export function toHttp(op: Operation, input: unknown): HttpRequest {
  const rest = { ...(input as Record<string, unknown>) };
  const url = op.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = rest[name];
    delete rest[name];
    return encodeURIComponent(String(value));
  });
  if (op.maxUploadBytes) return { url, body: rest.file as Uint8Array };
  if (op.method !== 'GET') return { url, body: rest };
  const query = Object.entries(rest)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return { url: query.length ? `${url}?${query.join('&')}` : url };
}
