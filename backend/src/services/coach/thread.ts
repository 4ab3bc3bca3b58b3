import { COACH_QUOTA, isMedical, MEDICAL_REPLY } from '@fitness/domain/rules/coaching';
import { dayOf } from '@fitness/domain/rules/days';
import type { Answer, Body, Query } from '@fitness/domain/schemas/api';
import type { CoachMessage } from '@fitness/domain/schemas/coach';
import type { Page } from '@fitness/domain/schemas/fields';
import { and, desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';

import { newId } from '../../core/ids.ts';
import { askModel, type ModelMessage } from '../../core/model.ts';
import { PAGE_FETCH, readCursor, toPage } from '../../core/paging.ts';
import { isRepeat, requestHashOf } from '../../core/repeats.ts';
import { coachMessages } from '../../models/coach.ts';
import { loadUser, localMember } from '../accounts/users.ts';
import { tierAt } from '../billing/tiers.ts';
import type { MemberContext, Store } from '../context.ts';
import { usesOf, withinAllowance } from './allowance.ts';
import { briefingFor } from './briefing.ts';

const REMEMBERED_MESSAGES = 10;
const STAND_IN_REPLY =
  'This is a stand-in, because this server has no coach model, so I cannot read your message. One tip that always holds: finish your smallest challenge first, to keep your streak alive.';

export function listThread(
  { db, userId }: MemberContext,
  { cursor }: Query<'GET /coach'>,
): Page<CoachMessage> {
  const before = readCursor(cursor, z.string());
  const rows = db
    .select()
    .from(coachMessages)
    .where(and(eq(coachMessages.userId, userId), before ? lt(coachMessages.id, before) : undefined))
    .orderBy(desc(coachMessages.id))
    .limit(PAGE_FETCH)
    .all();
  return toPage(
    rows,
    ({ id }) => id,
    (row) => row,
  );
}

export function readQuota(ctx: MemberContext): Answer<'GET /coach/quota'> {
  const user = loadUser(ctx, ctx.userId);
  const date = dayOf(ctx.now, user.timezone);
  return {
    date,
    used: usesOf(ctx, { userId: user.id, date, purpose: 'coach' }),
    limit: COACH_QUOTA[tierAt(user, ctx.now)],
  };
}

async function replyTo(store: Store<MemberContext>, message: string): Promise<string> {
  const settings = store.read((ctx) => ctx.settings);
  if (isMedical(message)) return MEDICAL_REPLY;
  if (!settings.COACH_URL) return STAND_IN_REPLY;
  const conversation = store.read((ctx): ModelMessage[] => [
    { role: 'system', content: briefingFor(ctx) },
    ...listThread(ctx, {})
      .items.slice(0, REMEMBERED_MESSAGES)
      .reverse()
      .map(({ role, text }): ModelMessage => ({
        role: role === 'coach' ? 'assistant' : 'user',
        content: text,
      })),
    { role: 'user', content: message },
  ]);
  return askModel(settings, conversation);
}

/** The question is stored only with its reply, so a failure leaves nothing behind. */
export async function askCoach(
  store: Store<MemberContext>,
  request: Body<'POST /coach'>,
): Promise<{ text: string }> {
  const { message, clientId = newId() } = request;
  const earlier = store.read(({ db, userId }) =>
    db
      .select()
      .from(coachMessages)
      .where(
        and(
          eq(coachMessages.userId, userId),
          eq(coachMessages.clientId, clientId),
          eq(coachMessages.role, 'coach'),
        ),
      )
      .get(),
  );
  if (isRepeat(earlier, request)) return earlier;

  return withinAllowance(store, 'coach', store.read(readQuota).limit, async () => {
    const text = await replyTo(store, message);
    await store.write((ctx) => {
      const shared = {
        userId: localMember(ctx).userId,
        clientId,
        requestHash: requestHashOf(request),
        createdAt: ctx.now,
      };
      ctx.db
        .insert(coachMessages)
        .values([
          { ...shared, id: newId(), role: 'user', text: message },
          { ...shared, id: newId(), role: 'coach', text },
        ])
        .onConflictDoNothing()
        .run();
    });
    return { text };
  });
}
