import { COMMON_REFUSALS, Refusal } from '@society-gate/core/kit/refusal';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Handler } from './feature';
import { type Call, runOperation } from './runner';
import type { Services } from './services';

export const MAX_JSON_BYTES = 512 * 1024;

function header(request: FastifyRequest, name: string): string | undefined {
  return request.headers[name]?.toString() || undefined;
}

function callFrom(request: FastifyRequest): Call {
  const given = request.method === 'GET' ? request.query : request.body;
  const fields = given instanceof Uint8Array ? { file: given } : typeof given === 'object' ? given : undefined;
  return {
    input: { ...fields, ...(request.params as object) },
    address: request.ip,
    token: header(request, 'authorization')?.replace(/^Bearer /i, ''),
    membershipId: header(request, 'x-membership'),
    idempotencyKey: header(request, 'idempotency-key'),
  };
}

function refuse(reply: FastifyReply, { code, details }: Refusal, ownStatuses?: Record<string, number>): FastifyReply {
  const statuses: Record<string, number> = { ...COMMON_REFUSALS, ...ownStatuses };
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  return reply.status(statuses[code] ?? 409).send({ error: { code, ...details } });
}

export function addRoutes(app: FastifyInstance, services: Services, handlers: readonly Handler[]): void {
  app.addContentTypeParser(['application/octet-stream', 'text/csv'], { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );
  // Many clients name JSON on every request, even one with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, body.toString() || '{}', done),
  );

  app.addHook('onRequest', (_, reply, done) => {
    reply.header('x-server-time', services.clock());
    done();
  });
  app.setNotFoundHandler((_, reply) => refuse(reply, new Refusal('not_found')));
  app.setErrorHandler((error: FastifyError, _, reply) => {
    if (error.statusCode === 413) return refuse(reply, new Refusal('too_large'));
    if (error.statusCode === 403 || error.statusCode === 404) return refuse(reply, new Refusal('not_found'));
    if (error.statusCode && error.statusCode < 500) return refuse(reply, new Refusal('invalid_input'));
    // Only the stack is logged: a database error's other fields quote the row, with its names and phones.
    services.log.error({ stack: error.stack }, 'request failed');
    return reply.status(500).send({ error: { code: 'server_error' } });
  });

  for (const handler of handlers) {
    const { method, path, maxUploadBytes, refusals } = handler.operation;
    app.route({
      method,
      url: path,
      bodyLimit: maxUploadBytes ?? MAX_JSON_BYTES,
      async handler(request, reply) {
        reply.header('cache-control', 'no-store');
        try {
          return await runOperation(services, handler, callFrom(request));
        } catch (error) {
          if (error instanceof Refusal) return refuse(reply, error, refusals);
          throw error;
        }
      },
    });
  }
}
