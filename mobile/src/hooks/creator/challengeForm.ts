import type { Day } from '@fitness/domain/rules/days';
import { KIND_RULES } from '@fitness/domain/rules/kinds';
import { challengeFields, challengeInput, type Challenge } from '@fitness/domain/schemas/challenges';
import { dayInput } from '@fitness/domain/schemas/fields';
import { z } from 'zod';

import { orBlank, typedNumber } from '../formFields';

const { shape } = challengeFields;
const whole = typedNumber({ whole: true });

export const CHALLENGE_FORM = z
  .object({
    ...shape,
    goal: z.string(),
    xpReward: whole.pipe(shape.xpReward),
    coinReward: whole.pipe(shape.coinReward),
    endDate: orBlank(dayInput, null),
  })
  // Whether "10,000" is ten thousand depends on the kind.
  .transform((values, context) => {
    const { data: goal = 0, error } = typedNumber({ whole: KIND_RULES[values.kind].whole }).safeParse(
      values.goal,
    );
    const issues =
      error?.issues.map((issue) => ({ ...issue, path: ['goal'] })) ??
      challengeInput.safeParse({ ...values, goal }).error?.issues;
    for (const { path, message } of issues ?? []) context.addIssue({ code: 'custom', path, message });
    return { ...values, goal };
  });

export function challengeFormValues(
  challenge: Challenge | undefined,
  today: Day,
): z.input<typeof CHALLENGE_FORM> {
  const {
    title = '',
    kind = 'steps',
    unit = 'steps',
    goal = '',
    xpReward = 20,
    coinReward = 5,
    startDate = today,
    endDate,
  } = challenge ?? {};
  return {
    title,
    kind,
    unit,
    goal: String(goal),
    xpReward: String(xpReward),
    coinReward: String(coinReward),
    startDate,
    endDate: endDate ?? '',
  };
}
