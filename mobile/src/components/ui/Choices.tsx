import type { ReactElement } from 'react';

import { Chip } from './Chip';

type Props<Value> = {
  values: readonly Value[];
  value: Value | undefined;
  labelOf: (value: Value) => string;
  onChange: (value: Value) => void;
};

/** Chips of which one is chosen. Put them in a `Row` or a `ChipRow`. */
export function Choices<Value extends string | number | null>({
  values,
  value,
  labelOf,
  onChange,
}: Props<Value>): ReactElement[] {
  return values.map((option) => (
    <Chip
      key={option}
      role="radio"
      label={labelOf(option)}
      chosen={option === value}
      onPress={() => onChange(option)}
    />
  ));
}
