/** A refusal that the caller should read. `code` is stable; the message is for people. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly extra: Record<string, unknown> = {},
  ) {
    super(detail);
  }
}

/** A command can't go on, for a reason that its message explains without a stack trace. */
export class StartupError extends Error {}

export interface FieldError {
  field: string;
  message: string;
}

export function invalid(...errors: FieldError[]): Problem {
  return new Problem(
    400,
    'invalid_input',
    errors.map(({ field, message }) => `${field}: ${message}`).join('; '),
    { errors },
  );
}

/** A value that is well formed, but clashes with what is stored. */
export function clash(code: string, error: FieldError): Problem {
  return new Problem(409, code, error.message, { errors: [error] });
}

export function forbidden(detail: string): Problem {
  return new Problem(403, 'forbidden', detail);
}

export function unavailable(cause: unknown): Problem {
  return Object.assign(
    new Problem(503, 'unavailable', 'The server could not save this just now. Try again.'),
    { cause },
  );
}

/** Another member's record is "not found" too, so that ids give nothing away. */
export function found<Row>(row: Row | undefined, what: string): Row {
  if (row === undefined) throw new Problem(404, 'not_found', `That ${what} was not found.`);
  return row;
}
