import type { Endpoint } from '@fitness/domain/schemas/endpoint';
import { idInput, problem } from '@fitness/domain/schemas/fields';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { z } from 'zod';

import { invalid } from '../../core/errors.ts';

const MAX_FIELD_ERRORS = 10;

const FILE_TYPE = 'application/octet-stream';
const file = z
  .unknown()
  .refine((body): boolean => Buffer.isBuffer(body), `Send the file's bytes as ${FILE_TYPE}`)
  .meta({ type: 'string', format: 'binary' });

function successOf({ response, givesFile }: Endpoint): object {
  if (givesFile) return { 200: { content: { [givesFile]: { schema: file } } } };
  return response ? { 200: response } : { 204: z.undefined() };
}

export function schemaOf(endpoint: Endpoint, url: string): FastifySchema {
  const params = [...url.matchAll(/:(\w+)/g)].map(([, name = '']) => [name, idInput] as const);

  return {
    summary: endpoint.summary,
    security: endpoint.access === 'public' ? [] : [{ bearer: [] }],
    ...(params.length > 0 && { params: z.object(Object.fromEntries(params)) }),
    ...(endpoint.query && { querystring: endpoint.query }),
    ...(endpoint.body && { body: endpoint.body }),
    ...(endpoint.takesFile && { body: file, consumes: [FILE_TYPE] }),
    response: { ...successOf(endpoint), default: problem },
  };
}

/** Compiled at its first use, so that the server starts without the wait. */
function compiled(schema: z.ZodType): () => z.ZodType {
  let fast: z.ZodType | undefined;
  return () => (fast ??= z.compile(schema));
}

/** Requests and answers both pass through the contract's schemas, which drop any field that they don't name. */
export function enforceSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart = 'body' }) => {
    const shape = compiled(schema);
    return (data) => {
      const result = shape().safeParse(data ?? {});
      if (result.success) return { value: result.data };
      const issues = result.error.issues.slice(0, MAX_FIELD_ERRORS);
      return {
        error: invalid(
          ...issues.map(({ path, message }) => ({ field: path.join('.') || httpPart, message })),
        ),
      };
    };
  });
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const shape = compiled(schema);
    // A frozen answer is one that its service keeps, and gives again.
    const kept = new WeakMap<object, string>();
    return (data: object) => {
      const json = kept.get(data) ?? JSON.stringify(shape().parse(data));
      if (data && Object.isFrozen(data)) kept.set(data, json);
      return json;
    };
  });

  app.addContentTypeParser(FILE_TYPE, { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));

  // Many clients name JSON as the content type of a PUT or DELETE that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : void parseJson(request, text, done),
  );
}
