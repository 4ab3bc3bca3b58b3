import type { ProblemDetail } from '@fitness/domain/schemas/fields';

const TRY_LATER = [401, 408, 429];

/** A request that didn't succeed. Without a `problem`, the server's own answer never arrived. */
export class RequestFailure extends Error {
  constructor(
    message: string,
    readonly problem?: ProblemDetail,
  ) {
    super(message);
  }
}

/** The server has said no, and would say so again. */
export function isRefusal(error: unknown): error is RequestFailure {
  const status = error instanceof RequestFailure ? error.problem?.status : undefined;
  return status !== undefined && status < 500 && !TRY_LATER.includes(status);
}
