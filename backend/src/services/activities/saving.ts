import {
  isTooShort,
  measureRoute,
  MIN_ACTIVITY_METRES,
  MIN_ACTIVITY_SECONDS,
  movingSeconds,
} from '@fitness/domain/rules/route';
import type { Activity } from '@fitness/domain/schemas/activities';
import type { Body } from '@fitness/domain/schemas/api';
import { and, eq } from 'drizzle-orm';

import { Problem } from '../../core/errors.ts';
import { newId } from '../../core/ids.ts';
import { isRepeat, requestHashOf } from '../../core/repeats.ts';
import { activities } from '../../models/activities.ts';
import type { MemberContext } from '../context.ts';
import { addRecord } from '../progress/records.ts';

type Request = Body<'POST /activities'>;
type Measures = Pick<Activity, 'source' | 'distanceM' | 'durationS' | 'reps' | 'route' | 'pauses'>;

function measure(request: Request): Measures {
  const [start, end] = [Date.parse(request.startedAt), Date.parse(request.endedAt)];
  const inPlace = {
    distanceM: 0,
    durationS: movingSeconds(start, end, []),
    reps: null,
    route: [],
    pauses: [],
  };
  if (request.type === 'workout') return { ...inPlace, source: 'health' };
  if (request.type === 'pushups') return { ...inPlace, source: 'camera', reps: request.reps };

  const { type, pauses } = request;
  const route = request.route.filter(([, , t]) => start <= t && t <= end).sort((a, b) => a[2] - b[2]);
  const measures = {
    distanceM: Math.round(measureRoute(type, route, pauses).distanceM),
    durationS: movingSeconds(start, end, pauses),
  };
  if (isTooShort(measures)) {
    throw new Problem(
      422,
      'activity_too_short',
      `An activity needs at least ${MIN_ACTIVITY_SECONDS} seconds and a route of ${MIN_ACTIVITY_METRES} metres.`,
    );
  }
  return { ...measures, source: 'gps', reps: null, route, pauses };
}

export function saveActivity(ctx: MemberContext, request: Request): Activity {
  const { db, userId } = ctx;
  const { clientId, type, startedAt, endedAt } = request;
  const earlier = db
    .select()
    .from(activities)
    .where(and(eq(activities.userId, userId), eq(activities.clientId, clientId)))
    .get();
  if (isRepeat(earlier, request)) return earlier;

  const requestHash = requestHashOf(request);
  const activity = {
    ...measure(request),
    id: newId(),
    userId,
    clientId,
    requestHash,
    type,
    startedAt,
    endedAt,
  };
  db.insert(activities).values(activity).run();
  // Workout minutes arrive as the health store's daily total, which already holds this one.
  if (type !== 'workout') {
    addRecord(ctx, {
      clientId,
      requestHash,
      source: activity.source,
      track: type,
      value: activity.reps ?? activity.distanceM,
      occurredAt: startedAt,
    });
  }
  return activity;
}
