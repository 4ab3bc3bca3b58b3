import { useEffect, useEffectEvent, type PropsWithChildren, type ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import type { FieldName, ValuesFormState } from '../../hooks/food/useValuesForm';
import { t } from '../../i18n';
import { BoundField } from '../ui/BoundField';
import { Button } from '../ui/Button';

export type SavingProps<Values> = PropsWithChildren<{
  /** The starting values are themselves not saved yet. */
  unconfirmed?: boolean;
  disabled?: boolean;
  /** Told whether leaving would lose anything. */
  onDraft: (unsaved: boolean) => void;
  /** Resolves to whether the values were stored. */
  onSave: (values: Values) => Promise<boolean>;
  onSaved: () => void;
}>;

type Props<Values> = SavingProps<Values> & { form: ValuesFormState<Values>; action?: string };

export function ValuesForm<Values extends FieldValues>({
  form: { control, handleSubmit },
  action = t('common.save'),
  unconfirmed = false,
  disabled,
  onDraft,
  onSave,
  onSaved,
  children,
}: Props<Values>): ReactElement {
  const { defaultValues = {}, isDirty, isSubmitting } = useFormState({ control });
  const unsaved = isDirty || unconfirmed;
  const report = useEffectEvent(onDraft);
  useEffect(() => {
    if (!unsaved) return;
    report(true);
    return () => report(false);
  }, [unsaved]);

  const submit = handleSubmit(async (values) => (await onSave(values)) && onSaved());
  return (
    <>
      {(Object.keys(defaultValues) as FieldName[]).map((name) => (
        <BoundField
          key={name}
          control={control}
          name={name}
          label={t(`food.fields.${name}`)}
          inputMode={name === 'name' ? 'text' : 'decimal'}
        />
      ))}
      {children}
      <Button label={action} busy={isSubmitting} disabled={disabled} onPress={() => submit()} />
    </>
  );
}
