import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { Button } from './Button';
import { Failure } from './Failure';
import { Notice } from './Notice';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { t } from '../../i18n';

type Props = PropsWithChildren<{
  title: string;
  action: string;
  onConfirm: () => void;
  onClose: () => void;
  status?: { isPending: boolean; error: Error | null };
  /** Something has been typed, so closing asks first. */
  unsaved?: boolean;
}>;

export function ConfirmSheet({
  title,
  action,
  onConfirm,
  onClose,
  status,
  unsaved,
  children,
}: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const close = unsaved ? () => setAsking(true) : onClose;

  return (
    <Sheet title={title} onClose={close}>
      {children}
      {asking ? (
        <Notice accent="amber" icon="help-circle" text={t('common.discardTitle')} />
      ) : (
        status && <Failure of={status} />
      )}
      {asking ? (
        <Row key="discard">
          <Button grow look="soft" label={t('common.keepEditing')} onPress={() => setAsking(false)} />
          <Button grow look="danger" label={t('common.discard')} onPress={onClose} />
        </Row>
      ) : (
        <Row>
          <Button grow look="soft" label={t('common.notNow')} onPress={close} />
          <Button grow once label={action} busy={status?.isPending} onPress={onConfirm} />
        </Row>
      )}
    </Sheet>
  );
}
