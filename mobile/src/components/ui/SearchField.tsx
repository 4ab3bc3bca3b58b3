import type { ReactElement } from 'react';

import { Field } from './Field';

type Props = { label: string; value: string; onChange: (text: string) => void };

export function SearchField({ label, value, onChange }: Props): ReactElement {
  return (
    <Field
      hideLabel
      label={label}
      placeholder={label}
      inputMode="search"
      autoCorrect={false}
      maxLength={200}
      value={value}
      onChangeText={onChange}
    />
  );
}
