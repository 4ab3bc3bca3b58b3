import type { z } from 'zod';

/** One route of the API. Its key is the method and the path, as in `GET /communities/:id`. */
export interface Endpoint {
  summary: string;
  /** Any signed-in member, unless stated. Operators pass as creators. */
  access?: 'public' | 'creator' | 'admin';
  /** Where the default for the method (`read` for GET, otherwise `write`) is too generous. */
  rate?: 'credentials' | 'costly';
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is a file's bytes, sent as `application/octet-stream`. */
  takesFile?: true;
  /** The answer is a file of this media type. */
  givesFile?: string;
  /** Raises the 64 kB limit on the body. */
  maxBytes?: number;
  /** Without this or a file, the answer is 204. */
  response?: z.ZodType;
}

export type Endpoints = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Endpoint>;
