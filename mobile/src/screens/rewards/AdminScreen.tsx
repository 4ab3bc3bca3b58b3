import type { QueuedRequest } from '@fitness/domain/schemas/rewardAdmin';
import { useState, type ReactElement } from 'react';

import { DecisionSheet, type Decision } from '../../components/rewards/DecisionSheet';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Headline } from '../../components/ui/Headline';
import { PagedList } from '../../components/ui/PagedList';
import { Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Row';
import { useAdminQueue } from '../../hooks/rewards/useRewards';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/dates';

export function AdminScreen(): ReactElement {
  const queue = useAdminQueue();
  const [decision, setDecision] = useState<Decision>();
  const card = (request: QueuedRequest): ReactElement => (
    <Card>
      <Headline
        icon="gift"
        accent="orange"
        title={request.title}
        note={`${request.memberName}\n${formatInstant(request.createdAt)}`}
      >
        <Pill accent="amber" label={t('common.coins', { count: request.coins })} />
      </Headline>
      <Row>
        <Button
          grow
          look="soft"
          label={t('admin.reject')}
          onPress={() => setDecision({ request, verdict: 'reject' })}
        />
        <Button grow label={t('admin.fulfil')} onPress={() => setDecision({ request, verdict: 'fulfil' })} />
      </Row>
    </Card>
  );
  return (
    <>
      <PagedList
        pages={queue}
        render={card}
        blank={<Blank icon="checkmark-done-outline" title={t('admin.empty')} help={t('admin.emptyHelp')} />}
      />
      {decision && <DecisionSheet {...decision} onClose={() => setDecision(undefined)} />}
    </>
  );
}
