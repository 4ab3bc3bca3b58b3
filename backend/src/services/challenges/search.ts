import { trackingOf, type ChallengeFilter } from '@fitness/domain/rules/browsing';
import type { Day } from '@fitness/domain/rules/days';
import { KINDS, type Kind } from '@fitness/domain/rules/kinds';
import { wordsOf } from '@fitness/domain/rules/search';
import { and, eq, gt, inArray, ne, sql, type SQL } from 'drizzle-orm';

import { quickSelect } from '../../db/quickSelect.ts';
import { challenges } from '../../models/challenges.ts';
import { communities } from '../../models/communities.ts';
import type { Context, MemberContext } from '../context.ts';
import { challengeColumns, type SelectedChallenge } from './describe.ts';

/** With fewer full-text matches than this, sorting them is quicker than walking a sorted index. */
const FEW_MATCHES = 1500;
const MAX_WORDS = 8;

export type SearchRow = SelectedChallenge & { key: number | string; seq: number };
export type SearchPosition = [key: number | string, seq: number];

const SORT_KEYS = {
  popular: sql`-participant_count`,
  newest: sql`-seq`,
  ending: sql`ifnull(end_date, '9999')`,
};

/** Call it after changing a community's name or price, or any of its challenges' titles, kinds or goals. */
export function reindexChallenges({ db }: Context, filter: SQL): void {
  db.run(sql`update challenges set search_text = searchable_text(title, kind, goal, unit, communities.name)
    from communities where communities.id = community_id and ${filter}`);
}

const kindsOf = ({ kind, tracking }: ChallengeFilter): Kind[] =>
  KINDS.filter((other) => (!kind || other === kind) && (!tracking || trackingOf(other) === tracking));

const typedWords = ({ q }: ChallengeFilter): string[] => wordsOf(q ?? '').slice(0, MAX_WORDS);

function conditionsOf({ userId }: MemberContext, today: Day, filter: ChallengeFilter): SQL | undefined {
  const words = typedWords(filter);
  return and(
    sql`ifnull(end_date, '9999') >= ${today}`,
    filter.q?.trim() && words.length === 0 ? sql`false` : undefined,
    ...words.map((word) => sql`instr(' ' || search_text, ${` ${word}`})`),
    filter.kind && eq(challenges.kind, filter.kind),
    filter.tracking && inArray(challenges.kind, kindsOf(filter)),
    filter.communityId ? eq(challenges.communityId, filter.communityId) : undefined,
    filter.price && (filter.price === 'free' ? eq : ne)(communities.priceTier, 'free'),
    filter.upcoming ? gt(challenges.startDate, today) : undefined,
    filter.notAdded
      ? sql`not exists (select 1 from picks where user_id = ${userId} and challenge_id = challenges.id and added)`
      : undefined,
  );
}

/** The full-text matches as JSON, if they are few. Words hold only letters and digits, so none can be an operator. */
function fewMatches({ db }: Context, filter: ChallengeFilter): string | undefined {
  const kinds = kindsOf(filter);
  const words = typedWords(filter).map((word) => `words:"${word}"*`);
  if (kinds.length === 0 || (filter.q?.trim() && words.length === 0)) return '[]';
  const facets = [kinds.length < KINDS.length && `(${kinds.join(' OR ')})`, filter.price].flatMap((facet) =>
    facet ? [`facets:${facet}`] : [],
  );
  if (words.length + facets.length === 0) return undefined;

  const { total, seqs } = db.get<{ total: number; seqs: string }>(sql`
    select count(*) as total, json_group_array(rowid) as seqs
    from (select rowid from challenge_search(${[...words, ...facets].join(' AND ')}) limit ${FEW_MATCHES})`);
  return total < FEW_MATCHES ? seqs : undefined;
}

/** Chooses where to start from, and names its index: SQLite can't know how many rows a search matches. */
function sourceOf(
  ctx: MemberContext,
  filter: ChallengeFilter,
  scope: Scope,
  order: keyof typeof SORT_KEYS,
): { index: string; only?: SQL } {
  const own = sql`(select community_id from memberships where user_id = ${ctx.userId} and status != 'left')`;
  if (scope === 'own')
    return { index: 'challenges_by_client_id', only: sql`challenges.community_id in ${own}` };
  const others = sql`challenges.community_id not in ${own} and not communities.hidden`;
  if (filter.communityId) return { index: 'challenges_by_client_id', only: others };
  const isKindAlone = filter.kind && !filter.q && !filter.price && !filter.tracking;
  const seqs = isKindAlone && order === 'popular' ? undefined : fewMatches(ctx, filter);
  if (seqs)
    return {
      index: 'challenges_by_seq',
      only: sql`seq in (select value from json_each(${seqs})) and ${others}`,
    };
  if (filter.upcoming) return { index: 'challenges_by_start', only: others };
  return {
    index: filter.kind && order === 'popular' ? 'challenges_kind_popular' : `challenges_${order}`,
    only: others,
  };
}

export type Scope = 'own' | 'others';

/** Up to `limit` matches in the member's own communities or in the others, in order. */
export function searchChallenges(
  ctx: MemberContext,
  {
    today,
    filter,
    scope,
    after,
    limit,
  }: { today: Day; filter: ChallengeFilter; scope: Scope; after?: SearchPosition; limit: number },
): SearchRow[] {
  const order = filter.sort === 'newest' || filter.sort === 'ending' ? filter.sort : 'popular';
  const key = SORT_KEYS[order];
  const { index, only } = sourceOf(ctx, filter, scope, order);
  const beyond = after && sql`${key} >= ${after[0]} and (${key}, seq) > (${after[0]}, ${after[1]})`;
  const page = sql`(select challenges.rowid from challenges indexed by ${sql.identifier(index)}
    cross join communities on communities.id = challenges.community_id
    where ${and(only, conditionsOf(ctx, today, filter), beyond)} order by ${key}, seq limit ${limit})`;
  const columns = { ...challengeColumns, key: sql<number | string>`${key}`, seq: challenges.seq };
  const rows = quickSelect(columns, (select) =>
    select
      .from(challenges)
      .innerJoin(communities, eq(communities.id, challenges.communityId))
      .where(sql`challenges.rowid in ${page}`)
      .orderBy(key, challenges.seq),
  );
  return rows(ctx.db).all();
}
