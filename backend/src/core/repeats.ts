import { Problem } from './errors.ts';
import { digest } from './tokens.ts';

/** Stored on a created row. Validation has already put the body's keys in one order. */
export function requestHashOf(request: object): string {
  return digest(JSON.stringify(request)).slice(0, 22);
}

/** Whether `earlier`, found by the request's `clientId`, was made by this same request. */
export function isRepeat<Row extends { requestHash: string }>(
  earlier: Row | undefined,
  request: object,
): earlier is Row {
  if (!earlier) return false;
  if (earlier.requestHash === requestHashOf(request)) return true;
  throw new Problem(409, 'client_id_reused', 'That clientId was already used for a different request.');
}
