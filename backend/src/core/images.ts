import { invalid } from './errors.ts';

const MAX_PIXELS = 110_000_000;
const LOADERS = ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`);

/** Decodes a picture and encodes it afresh, which leaves its location and all other metadata behind. */
export async function cleanImage(
  bytes: Uint8Array,
  longestSide: number,
  format: 'webp' | 'jpeg' = 'webp',
): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: LOADERS });
  try {
    return await sharp(bytes, { limitInputPixels: MAX_PIXELS, autoOrient: true })
      .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
      .toFormat(format)
      .toBuffer();
  } catch {
    throw invalid({
      field: 'body',
      message: 'Choose a whole JPEG, PNG, WebP, GIF or AVIF picture of at most 110 megapixels',
    });
  }
}
