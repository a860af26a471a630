/** Refusals that any operation may give, with their HTTP status. */
export const COMMON_REFUSALS = {
  invalid_input: 400,
  membership_required: 400,
  signed_out: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  idempotency_key_reused: 422,
  too_many_requests: 429,
} as const;
export type CommonRefusal = keyof typeof COMMON_REFUSALS;

export interface RefusalDetails {
  /** The problem with each field, by its dotted path. */
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
  [detail: string]: unknown;
}

/** A request understood and turned down. It carries a code, never a sentence: the app chooses the language. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    readonly details: RefusalDetails = {},
  ) {
    super(code);
  }
}

export function notFound(): Refusal {
  return new Refusal('not_found');
}

export function badField(field: string, problem: string): Refusal {
  return new Refusal('invalid_input', { fields: { [field]: problem } });
}
