import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { food } from '../../i18n/en/food';

export type FieldName = keyof typeof food.fields;
export type ValuesFormState<Values> = UseFormReturn<FieldValues, unknown, Values>;

/** `start` names the fields, in order, each with its starting value. */
export function useValuesForm<Values extends FieldValues>(
  schema: z.ZodType<Values, FieldValues>,
  start: Partial<Record<FieldName, string | number>>,
): ValuesFormState<Values> {
  return useForm<FieldValues, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues: Object.fromEntries(
      Object.entries(start).map(([name, value = '']) => [
        name,
        typeof value === 'number' ? String(Math.round(value * 100) / 100) : value,
      ]),
    ),
  });
}
