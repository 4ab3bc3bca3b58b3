import type { CodeBatch } from '@fitness/domain/schemas/giftCodes';
import { useState, type ReactElement } from 'react';

import { useCatalogChange } from '../../hooks/rewards/useOperator';
import { t } from '../../i18n';
import { formatDay, formatInstant } from '../../i18n/dates';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Headline } from '../ui/Headline';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Props = { batch: CodeBatch };

function BatchButton({ batch: { id, state }, step }: Props & { step: 'confirm' | 'void' }): ReactElement {
  const [asking, setAsking] = useState(false);
  const change = useCatalogChange(`POST /admin/batches/:id/${step}`);
  const close = (): void => setAsking(false);

  return (
    <>
      <Button
        grow
        look={step === 'void' ? 'danger' : 'soft'}
        label={t(`admin.codes.${step}`)}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t(`admin.codes.${step}Title`)}
          action={t(`admin.codes.${step}`)}
          status={change}
          onConfirm={() => change.mutate({ params: { id } }, { onSuccess: close })}
          onClose={close}
        >
          <Text>{t(`admin.codes.${step}Help`)}</Text>
          {step === 'void' && state === 'held' && <Text>{t('admin.codes.writeOff')}</Text>}
        </ConfirmSheet>
      )}
    </>
  );
}

export function BatchCard({ batch }: Props): ReactElement {
  const { state, size, free, reserved, firstExpiry, createdAt } = batch;
  const isVoided = state === 'voided' || state === 'writtenOff';
  const notes = [
    formatInstant(createdAt),
    reserved > 0 && t('admin.codes.reserved', { count: reserved }),
    firstExpiry && t('admin.codes.firstExpiry', { date: formatDay(firstExpiry, { dateStyle: 'medium' }) }),
  ];
  return (
    <Card>
      <Headline
        icon="layers"
        accent="indigo"
        title={t('admin.codes.batch', { free, size })}
        note={notes.filter(Boolean).join(' · ')}
      >
        {isVoided && <Pill accent="grey" label={t('admin.codes.voided')} />}
        {state === 'held' && <Pill accent="amber" label={t('admin.codes.held')} />}
      </Headline>
      {!isVoided && free + reserved > 0 && (
        <Row>
          {state === 'held' && <BatchButton batch={batch} step="confirm" />}
          <BatchButton batch={batch} step="void" />
        </Row>
      )}
    </Card>
  );
}
