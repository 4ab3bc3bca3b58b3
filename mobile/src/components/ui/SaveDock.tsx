import type { ReactElement } from 'react';

import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { Dock } from './Dock';
import { Failure } from './Failure';
import { Notice } from './Notice';
import { t } from '../../i18n';

type Props = {
  status: { isPending: boolean; isSuccess: boolean; error: Error | null };
  form: { isDirty: boolean; errors: object };
  label?: string;
  onSave: () => void;
};

/** The foot of a long form, whose faulty field may be out of sight. */
export function SaveDock({
  status,
  form: { isDirty, errors },
  label = t('common.save'),
  onSave,
}: Props): ReactElement {
  return (
    <Dock>
      {Object.keys(errors).length > 0 ? <Notice text={t('common.checkFields')} /> : <Failure of={status} />}
      <Button label={label} busy={status.isPending} onPress={onSave} />
      <DiscardGuard unsaved={isDirty && !status.isPending && !status.isSuccess} />
    </Dock>
  );
}
