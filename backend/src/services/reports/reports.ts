import { monthOf } from '@fitness/domain/rules/days';
import type { Body, Query } from '@fitness/domain/schemas/api';
import type { Page } from '@fitness/domain/schemas/fields';
import { PICTURE_TYPE } from '@fitness/domain/schemas/pictures';
import type { BugReport, QueuedReport } from '@fitness/domain/schemas/reports';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import { z } from 'zod';

import { forbidden, found, Problem } from '../../core/errors.ts';
import { newId } from '../../core/ids.ts';
import { cleanImage } from '../../core/images.ts';
import { PAGE_FETCH, readCursor, toPage } from '../../core/paging.ts';
import { isRepeat, requestHashOf } from '../../core/repeats.ts';
import { users } from '../../models/accounts.ts';
import { bugReports } from '../../models/reports.ts';
import { localMember } from '../accounts/users.ts';
import { moveCoins } from '../coins/ledger.ts';
import type { Context, MemberContext, Store } from '../context.ts';
import { readPicture, savePicture } from '../pictures/pictures.ts';
import { recordAction } from '../rewards/trail.ts';

const REPORT_COINS = 25;
const PAID_REPORTS_A_MONTH = 5;
const SCREENSHOT_SIDE = 1600;

function loadReport({ db }: Context, id: string, ownerId?: string): BugReport {
  return found(
    db
      .select()
      .from(bugReports)
      .where(and(eq(bugReports.id, id), ownerId ? eq(bugReports.userId, ownerId) : undefined))
      .get(),
    'report',
  );
}

export function fileReport(ctx: MemberContext, request: Body<'POST /bug-reports'>): BugReport {
  const { db, now } = ctx;
  const { userId } = localMember(ctx);
  const earlier = db
    .select()
    .from(bugReports)
    .where(and(eq(bugReports.userId, userId), eq(bugReports.clientId, request.clientId)))
    .get();
  if (isRepeat(earlier, request)) return earlier;
  return db
    .insert(bugReports)
    .values({ ...request, id: newId(), userId, requestHash: requestHashOf(request), createdAt: now })
    .returning()
    .get();
}

export async function attachScreenshot(
  store: Store<MemberContext>,
  id: string,
  file: Uint8Array,
): Promise<void> {
  const bytes = await cleanImage(file, SCREENSHOT_SIDE);
  await store.write((ctx) => {
    savePicture(ctx, `report:${loadReport(ctx, id, ctx.userId).id}`, bytes, false);
    ctx.db
      .update(bugReports)
      .set({ screenshotUrl: `/admin/bug-reports/${id}/screenshot` })
      .where(eq(bugReports.id, id))
      .run();
  });
}

export function readScreenshot(ctx: Context, id: string): { uri: string } {
  return { uri: `data:${PICTURE_TYPE};base64,${readPicture(ctx, `report:${id}`).toString('base64')}` };
}

export function listNewReports(
  { db }: Context,
  { cursor }: Query<'GET /admin/bug-reports'>,
): Page<QueuedReport> {
  const rows = db
    .select({ ...getTableColumns(bugReports), memberName: users.displayName })
    .from(bugReports)
    .innerJoin(users, eq(users.id, bugReports.userId))
    .where(and(eq(bugReports.status, 'new'), gt(bugReports.id, readCursor(cursor, z.string()) ?? '')))
    .orderBy(bugReports.id)
    .limit(PAGE_FETCH)
    .all();
  return toPage(
    rows,
    ({ id }) => id,
    (row) => row,
  );
}

function payReport(
  ctx: MemberContext,
  { id, userId }: BugReport,
): { coinsGranted: number; paidMonth: string } | undefined {
  if (userId === ctx.userId) throw forbidden('Another operator must confirm your own report.');
  const paidMonth = monthOf(localMember({ ...ctx, userId }).today);
  const paid = ctx.db
    .select({ id: bugReports.id })
    .from(bugReports)
    .where(and(eq(bugReports.userId, userId), eq(bugReports.paidMonth, paidMonth)))
    .all();
  if (paid.length >= PAID_REPORTS_A_MONTH) return undefined;
  moveCoins(ctx, { userId, delta: REPORT_COINS, reason: 'bug_report', refId: id, title: 'Bug report' });
  return { coinsGranted: REPORT_COINS, paidMonth };
}

export function decideReport(ctx: MemberContext, id: string, status: 'confirmed' | 'dismissed'): BugReport {
  const report = loadReport(ctx, id);
  if (report.status === status) return report;
  if (report.status !== 'new')
    throw new Problem(409, 'already_decided', `This report was already ${report.status}.`);
  recordAction(ctx, `${status}Report`, { memberId: report.userId });
  return ctx.db
    .update(bugReports)
    .set({ status, ...(status === 'confirmed' && payReport(ctx, report)) })
    .where(eq(bugReports.id, id))
    .returning()
    .get();
}
