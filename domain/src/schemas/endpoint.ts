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
  /** Raises the 64 kB limit on the body. */
  maxBytes?: number;
  /** Without this, the answer is 204. */
  response?: z.ZodType;
}

export type Endpoints = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Endpoint>;
