import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Field, type FieldProps } from './Field';

type Props<Values extends FieldValues> = FieldProps & {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
};

export function BoundField<Values extends FieldValues>({
  control,
  name,
  ...rest
}: Props<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      {...rest}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
