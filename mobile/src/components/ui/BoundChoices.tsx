import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Choices } from './Choices';
import { Row } from './Row';
import { Text } from './Text';

type Props<Values extends FieldValues, Value> = {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  label?: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  onChange?: (value: Value) => void;
};

export function BoundChoices<Values extends FieldValues, Value extends string>({
  control,
  name,
  label,
  onChange,
  ...choices
}: Props<Values, Value>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <>
      {label && <Text variant="title">{label}</Text>}
      <Row wrap role="radiogroup" aria-label={label}>
        <Choices
          {...choices}
          value={field.value}
          onChange={(value) => {
            field.onChange(value);
            onChange?.(value);
          }}
        />
      </Row>
    </>
  );
}
