import type { Day } from '@fitness/domain/rules/days';
import { KIND_RULES } from '@fitness/domain/rules/kinds';
import { challengeFields, challengeInput, type Challenge } from '@fitness/domain/schemas/challenges';
import { dayInput } from '@fitness/domain/schemas/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { Resolver } from 'react-hook-form';
import { z } from 'zod';

import { orBlank, typedNumber } from '../formFields';

const { shape } = challengeFields;
const whole = typedNumber({ whole: true });

const typedFields = z.object({
  ...shape,
  goal: z.string(),
  xpReward: whole.pipe(shape.xpReward),
  coinReward: whole.pipe(shape.coinReward),
  endDate: orBlank(dayInput, null),
});
type Typed = z.input<typeof typedFields>;

/** Built for the chosen kind, which decides whether "10,000" is ten thousand. */
export const resolveChallenge: Resolver<Typed, unknown, z.output<typeof challengeInput>> = (
  values,
  ...rest
) => {
  const goal = typedNumber({ whole: KIND_RULES[values.kind].whole });
  const read: z.ZodType<z.input<typeof challengeInput>, Typed> = typedFields.extend({ goal });
  return zodResolver(read.pipe(challengeInput))(values, ...rest);
};

export function challengeFormValues(challenge: Challenge | undefined, today: Day): Typed {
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
