import type { PropsWithChildren, ReactElement } from 'react';

import { Button } from './Button';
import { Failure } from './Failure';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { t } from '../../i18n';

type Props = PropsWithChildren<{
  title: string;
  action: string;
  onConfirm: () => void;
  onClose: () => void;
  status?: { isPending: boolean; error: Error | null };
}>;

export function ConfirmSheet({ title, action, onConfirm, onClose, status, children }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      {status && <Failure of={status} />}
      <Row>
        <Button grow look="soft" label={t('common.notNow')} onPress={onClose} />
        <Button grow label={action} busy={status?.isPending} onPress={onConfirm} />
      </Row>
    </Sheet>
  );
}
