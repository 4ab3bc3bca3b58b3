import type { Endpoints } from './endpoint.ts';
import { MAX_PICTURE_BYTES } from './fields.ts';

export const PICTURE_TYPE = 'image/webp';

/** What every route that takes a picture shares. */
export const pictureUpload = { takesFile: true, maxBytes: MAX_PICTURE_BYTES, rate: 'costly' } as const;

export const pictureEndpoints = {
  'GET /pictures/:id': { summary: 'A public picture', access: 'public', givesFile: PICTURE_TYPE },
} as const satisfies Endpoints;
