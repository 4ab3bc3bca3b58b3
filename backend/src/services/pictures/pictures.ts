import { and, eq } from 'drizzle-orm';

import { found } from '../../core/errors.ts';
import { newToken } from '../../core/tokens.ts';
import { pictures } from '../../models/pictures.ts';
import type { Context } from '../context.ts';

export const PICTURE_SIDE = 1024;

/** Returns its address, which is new each time, so that no cache shows the old picture. */
export function savePicture({ db }: Context, slot: string, bytes: Buffer, isPublic = true): string {
  const picture = { id: newToken(), bytes, isPublic };
  db.insert(pictures)
    .values({ ...picture, slot })
    .onConflictDoUpdate({ target: pictures.slot, set: picture })
    .run();
  return `/pictures/${picture.id}`;
}

export function readPublicPicture({ db }: Context, id: string): Buffer {
  return found(
    db
      .select()
      .from(pictures)
      .where(and(eq(pictures.id, id), eq(pictures.isPublic, true)))
      .get(),
    'picture',
  ).bytes;
}

export function readPicture({ db }: Context, slot: string): Buffer {
  return found(db.select().from(pictures).where(eq(pictures.slot, slot)).get(), 'picture').bytes;
}

export function deletePicture({ db }: Context, slot: string): void {
  db.delete(pictures).where(eq(pictures.slot, slot)).run();
}
