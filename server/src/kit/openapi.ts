import type { Operation } from '@society-gate/core/kit/operation';
import { COMMON_REFUSALS } from '@society-gate/core/kit/refusal';
import { type JsonSchema, toJsonSchema } from '@valibot/to-json-schema';
import type * as v from 'valibot';

function schemaOf(schema: v.GenericSchema): JsonSchema {
  const { $schema, ...json } = toJsonSchema(schema, {
    errorMode: 'ignore',
    typeMode: 'input',
    target: 'draft-2020-12',
  });
  return json;
}

function jsonBody(description: string, schema: object): object {
  return { description, content: { 'application/json': { schema } } };
}

function refusalResponses(op: Operation): object {
  const codes: Record<number, string[]> = {};
  for (const [code, status] of Object.entries({ ...COMMON_REFUSALS, ...op.refusals })) {
    codes[status] = [...(codes[status] ?? []), code];
  }
  const responses = Object.entries(codes).map(([status, names]) => {
    const error = { type: 'object', required: ['code'], properties: { code: { enum: names } } };
    return [status, jsonBody(names.join(', '), { type: 'object', required: ['error'], properties: { error } })];
  });
  return Object.fromEntries(responses);
}

function describe(op: Operation): object {
  const { properties = {}, required = [] } = schemaOf(op.input);
  const isParameter = (name: string): boolean => op.method === 'GET' || op.path.includes(`:${name}`);
  const parameters: object[] = Object.entries(properties)
    .filter(([name]) => isParameter(name))
    .map(([name, schema]) => ({
      name,
      schema,
      in: op.path.includes(`:${name}`) ? 'path' : 'query',
      required: required.includes(name),
    }));
  if (typeof op.access !== 'string')
    parameters.push({ name: 'X-Membership', in: 'header', schema: { type: 'string' } });
  if (op.method !== 'GET') parameters.push({ name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } });

  const fields = Object.entries(properties).filter(([name]) => !isParameter(name));
  const body = {
    type: 'object',
    properties: Object.fromEntries(fields),
    required: required.filter((name) => !isParameter(name)),
  };
  const upload = { description: `At most ${op.maxUploadBytes} bytes`, content: { 'application/octet-stream': {} } };
  return {
    operationId: op.name,
    summary: op.summary,
    description: `For: ${op.access}`,
    security: op.access === 'anyone' ? [] : [{ bearer: [] }],
    parameters,
    requestBody: op.maxUploadBytes ? upload : fields.length ? jsonBody('The input', body) : undefined,
    responses: { 200: jsonBody('Done', schemaOf(op.output)), ...refusalResponses(op) },
  };
}

export function openApi(operations: readonly Operation[]): object {
  const paths: Record<string, object> = {};
  for (const op of operations) {
    const path = op.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [op.method.toLowerCase()]: describe(op) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Society Gate', version: '1' },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    paths,
  };
}
