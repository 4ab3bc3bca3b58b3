import type { Challenge } from '@fitness/domain/schemas/challenges';

import { t } from '.';

/** A creator's own unit stays as it was written. */
const unitFor = (value: number, unit: string): string =>
  value === 1 ? unit.replace(/^(step|minute|rep|page|meal)s$/, '$1') : unit;

export const amountOf = (value: number, unit: string): string =>
  t('challenges.amount', { value, counted: unitFor(value, unit) });

export const dailyGoalOf = ({ goal, unit }: Pick<Challenge, 'goal' | 'unit'>): string =>
  t('challenges.daily', { goal, counted: unitFor(goal, unit) });
