import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren, ReactElement } from 'react';
import { useForm, type FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { t } from '../../i18n';
import { food } from '../../i18n/en/food';
import { BoundField } from '../ui/BoundField';
import { Button } from '../ui/Button';
import { DiscardGuard } from '../ui/DiscardGuard';

type Name = keyof typeof food.fields;

type Props<Values> = PropsWithChildren<{
  schema: z.ZodType<Values, FieldValues>;
  /** The fields, in order, each with its starting value. */
  start: Partial<Record<Name, string | number>>;
  action?: string;
  /** Resolves to whether the values were stored. */
  onSave: (values: Values) => Promise<boolean>;
  onSaved: () => void;
}>;

export function ValuesForm<Values extends FieldValues>({
  schema,
  start,
  action = t('common.save'),
  onSave,
  onSaved,
  children,
}: Props<Values>): ReactElement {
  const defaultValues = Object.fromEntries(
    Object.entries(start).map(([name, value]) => [
      name,
      typeof value === 'number' ? String(Math.round(value * 100) / 100) : value,
    ]),
  );
  const { control, handleSubmit, formState } = useForm<FieldValues, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const submit = handleSubmit(async (values) => (await onSave(values)) && onSaved());
  return (
    <>
      {(Object.keys(start) as Name[]).map((name) => (
        <BoundField
          key={name}
          control={control}
          name={name}
          label={t(`food.fields.${name}`)}
          inputMode={name === 'name' ? 'text' : 'decimal'}
        />
      ))}
      {children}
      <Button label={action} busy={formState.isSubmitting} onPress={() => submit()} />
      <DiscardGuard unsaved={formState.isDirty && !formState.isSubmitting && !formState.isSubmitSuccessful} />
    </>
  );
}
