import type { CodeBatch } from '@fitness/domain/schemas/giftCodes';
import { useState, type ReactElement } from 'react';

import { useCatalogChange } from '../../hooks/rewards/useOperator';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/dates';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Headline } from '../ui/Headline';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

type Props = { batch: CodeBatch };

export function BatchCard({ batch: { id, state, size, free, createdAt } }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const voiding = useCatalogChange('POST /admin/batches/:id/void');
  const close = (): void => setAsking(false);
  return (
    <Card>
      <Headline
        icon="layers"
        accent="indigo"
        title={t('admin.codes.batch', { free, size })}
        note={formatInstant(createdAt)}
      >
        {state === 'voided' ? (
          <Pill accent="grey" label={t('admin.codes.voided')} />
        ) : (
          <Button look="danger" label={t('admin.codes.void')} onPress={() => setAsking(true)} />
        )}
      </Headline>
      {asking && (
        <ConfirmSheet
          title={t('admin.codes.voidTitle')}
          action={t('admin.codes.void')}
          status={voiding}
          onConfirm={() => voiding.mutate({ params: { id } }, { onSuccess: close })}
          onClose={close}
        >
          <Text>{t('admin.codes.voidHelp')}</Text>
        </ConfirmSheet>
      )}
    </Card>
  );
}
