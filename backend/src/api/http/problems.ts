import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { Problem } from '../../core/errors.ts';

const sizeInWords = (bytes: number): string =>
  bytes < 1e6 ? `${Math.floor(bytes / 1e3)} kB` : `${Math.floor(bytes / 1e6)} MB`;

function toProblem(error: FastifyError | Problem, request: FastifyRequest): Problem {
  if (error instanceof Problem) return error;
  const status = error.statusCode ?? 500;
  if (status >= 500)
    return new Problem(500, 'internal_error', `Something went wrong on the server (request ${request.id}).`);
  if (status === 429) return new Problem(429, 'rate_limited', error.message);
  const field = error.code?.startsWith('FST_ERR_CTP') ? 'body' : 'url';
  const message =
    status === 413
      ? `The body is over the limit of ${sizeInWords(request.routeOptions.bodyLimit)}.`
      : error.message;
  return new Problem(status, status === 413 ? 'too_large' : 'invalid_input', message, {
    errors: [{ field, message }],
  });
}

/** Every failure is answered as an RFC 9457 problem detail. */
export function sendProblem(
  error: FastifyError | Problem,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, extra } = toProblem(error, request);
  if (status >= 500)
    request.log.error({ err: error }, `${request.method} ${request.routeOptions.url} failed`);
  if (status === 503) reply.header('retry-after', 1);
  void reply
    .code(status)
    .type('application/problem+json')
    .send({ ...extra, type: 'about:blank', title: STATUS_CODES[status], status, code, detail: message });
}
