import type { DayPlan } from '@fitness/domain/rules/dayPlan';
import { fitOf } from '@fitness/domain/rules/fit';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { Habits } from '@fitness/domain/schemas/progress';

import { t } from '.';
import { formatWeekday } from './dates';

export function describeFit(challenge: Challenge, habits: Habits): string {
  const fit = fitOf(challenge, habits);
  return fit.label === 'unknown' ? t('choosing.noFit') : t('choosing.reached', fit);
}

/** What one record counts in, for "the same steps count for both". */
export function countedIn({ source, unit }: Challenge): string {
  return source === 'food' ? t('choosing.foods') : source === 'gps' ? t('choosing.routes') : unit;
}

export function warnOfEmptyDays({ emptyWeekdays }: DayPlan): string | undefined {
  const days = emptyWeekdays.map((day) => formatWeekday(day, 'long')).join(', ');
  return days ? t('choosing.day.emptyDays', { days }) : undefined;
}
