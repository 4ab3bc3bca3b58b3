import { useState, type ComponentProps, type ReactElement } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import { Field } from './Field';
import { t } from '../../i18n';

type Props = Omit<ComponentProps<typeof ConfirmSheet>, 'onConfirm'> & {
  label: string;
  maxLength?: number;
  onSubmit: (text: string) => void;
};

/** Asks for one required line of text. */
export function PromptSheet({ label, maxLength = 300, onSubmit, children, ...sheet }: Props): ReactElement {
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const isBlank = text.trim() === '';
  return (
    <ConfirmSheet {...sheet} unsaved={!isBlank} onConfirm={() => (isBlank ? setTried(true) : onSubmit(text))}>
      {children}
      <Field
        label={label}
        maxLength={maxLength}
        value={text}
        error={tried && isBlank ? t('common.required') : undefined}
        onChangeText={setText}
      />
    </ConfirmSheet>
  );
}
