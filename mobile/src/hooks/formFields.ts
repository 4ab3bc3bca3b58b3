import { readTypedNumber } from '@fitness/domain/rules/numbers';
import { z } from 'zod';

import { t } from '../i18n';

/** A typed number, read as people type it. `scale` turns an amount of money into its hundredths. */
export function typedNumber({ whole, scale }: { whole: boolean; scale?: number }): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const { value, problem } = readTypedNumber(text, { whole });
    if (problem) context.addIssue({ code: 'custom', message: t(`common.numbers.${problem}`) });
    return scale ? Math.round((value ?? 0) * scale) : (value ?? 0);
  });
}

/** An empty field stands for `blank`; anything else must pass `schema`. */
export function orBlank<Value, Blank>(
  schema: z.ZodType<Value, string>,
  blank: Blank,
): z.ZodType<Value | Blank, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return blank;
    const { data, error } = schema.safeParse(text.trim());
    for (const { message } of error?.issues ?? []) context.addIssue({ code: 'custom', message });
    return data as Value;
  });
}
