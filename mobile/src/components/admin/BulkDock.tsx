import type { Body } from '@fitness/domain/schemas/api';
import type { BulkResult, QueuedRequest } from '@fitness/domain/schemas/queue';
import { useState, type ReactElement } from 'react';

import { useDecision } from '../../hooks/rewards/useOperator';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Dock } from '../ui/Dock';
import { Failure } from '../ui/Failure';
import { Notice } from '../ui/Notice';
import { PromptSheet } from '../ui/PromptSheet';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

type Props = { selected: QueuedRequest[]; onDone: () => void };
type Outcome = BulkResult & { name: string };

export function BulkDock({ selected, onDone }: Props): ReactElement | null {
  const bulk = useDecision('POST /admin/redemptions/bulk');
  const [rejecting, setRejecting] = useState(false);
  const [outcomes, setOutcomes] = useState<Outcome[]>();
  const ids = selected.map(({ id }) => id);
  const names = new Map(selected.map(({ id, title, memberName }) => [id, `${title} · ${memberName}`]));

  const decide = (body: Body<'POST /admin/redemptions/bulk'>): void =>
    bulk.mutate(
      { body },
      {
        onSuccess({ results }) {
          setRejecting(false);
          setOutcomes(results.map((result) => ({ ...result, name: names.get(result.id) ?? '' })));
          onDone();
        },
      },
    );

  if (outcomes) {
    const done = outcomes.filter(({ refusal }) => refusal === null).length;
    return (
      <Sheet
        title={t('admin.queue.results', { done, total: outcomes.length })}
        onClose={() => setOutcomes(undefined)}
      >
        {outcomes.map(({ id, name, refusal }) =>
          refusal ? (
            <Notice key={id} text={`${name}: ${refusal}`} />
          ) : (
            <Notice key={id} accent="green" icon="checkmark-circle" text={name} />
          ),
        )}
      </Sheet>
    );
  }
  if (ids.length === 0) return null;
  return (
    <Dock>
      <Failure of={bulk} />
      <Row>
        <Button
          grow
          look="soft"
          label={t('admin.queue.rejectMany', { count: ids.length })}
          onPress={() => setRejecting(true)}
        />
        <Button
          grow
          label={t('admin.queue.sendMany', { count: ids.length })}
          busy={bulk.isPending}
          onPress={() => decide({ action: 'fulfil', ids })}
        />
      </Row>
      {rejecting && (
        <PromptSheet
          title={t('admin.queue.rejectMany', { count: ids.length })}
          label={t('admin.queue.reason')}
          action={t('admin.queue.refund')}
          status={bulk}
          onSubmit={(reason) => decide({ action: 'reject', ids, reason })}
          onClose={() => setRejecting(false)}
        />
      )}
    </Dock>
  );
}
