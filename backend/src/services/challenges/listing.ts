import { byBestFit } from '@fitness/domain/rules/ranking';
import type { Query } from '@fitness/domain/schemas/api';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import { PAGE_SIZE, type Page } from '@fitness/domain/schemas/fields';
import { z } from 'zod';

import { PAGE_FETCH, readCursor, writeCursor } from '../../core/paging.ts';
import { localMember } from '../accounts/users.ts';
import type { MemberContext } from '../context.ts';
import { describeChallenge, type SelectedChallenge } from './describe.ts';
import { searchChallenges } from './search.ts';
import { readChooser } from './suggesting.ts';

/** Best fit is ranked in `domain`, so it ranks this many at a time, taken in order of popularity. */
const FIT_WINDOW = 150;

const place = z.object({
  scope: z.enum(['own', 'others']),
  after: z.tuple([z.union([z.number(), z.string()]), z.number()]).optional(),
  offset: z.int().min(0),
});
type Place = z.infer<typeof place>;

export function listChallenges(
  ctx: MemberContext,
  { cursor, ...filter }: Query<'GET /challenges'>,
): Page<Challenge> {
  const chooser = filter.sort === 'fit' ? readChooser(ctx) : undefined;
  const { today } = chooser ?? localMember(ctx);
  const limit = chooser ? FIT_WINDOW : PAGE_FETCH;
  const items: SelectedChallenge[] = [];

  let at: Place | undefined = readCursor(cursor, place) ?? { scope: 'own', offset: 0 };
  while (at && items.length < PAGE_SIZE) {
    const { scope, after }: Place = at;
    const offset: number = at.offset;
    const rows = searchChallenges(ctx, { today, filter, scope, after, limit });
    const end: number = offset + PAGE_SIZE - items.length;
    items.push(...(chooser ? byBestFit(rows, chooser) : rows).slice(offset, end));

    const last = rows[limit - 1];
    if (end < rows.length) at = { scope, after, offset: end };
    else if (last) at = { scope, after: [last.key, last.seq], offset: 0 };
    else at = scope === 'own' && !filter.joined ? { scope: 'others', offset: 0 } : undefined;
  }
  return { items: items.map(describeChallenge), nextCursor: at ? writeCursor(at) : null };
}
