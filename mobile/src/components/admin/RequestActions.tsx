import { hasOpenProblem } from '@fitness/domain/rules/timeline';
import type { QueuedRequest } from '@fitness/domain/schemas/queue';
import { useState, type ReactElement } from 'react';

import { CodeSheet } from './CodeSheet';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useDecision } from '../../hooks/rewards/useOperator';
import { t } from '../../i18n';
import { announce } from '../../services/toasts';
import { Button } from '../ui/Button';
import { Failure } from '../ui/Failure';
import { IconButton } from '../ui/IconButton';
import { PromptSheet } from '../ui/PromptSheet';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Props = { request: QueuedRequest; hasMoved: boolean };

export function RequestActions({ request, hasMoved }: Props): ReactElement | null {
  const [sheet, setSheet] = useState<'code' | 'reject' | 'answer'>();
  const fulfil = useDecision('POST /admin/redemptions/:id/fulfil');
  const reject = useDecision('POST /admin/redemptions/:id/reject');
  const answer = useDecision('POST /admin/redemptions/:id/answer');
  const { id, status } = request;
  const title = t('admin.queue.forMember', { title: request.title, name: request.memberName });
  const params = { id };
  const onClose = (): void => setSheet(undefined);
  const isOwn = useAccount().userId === request.userId;
  const canSend = status === 'pending' && !isOwn;
  const needsSheet = request.flags.some((flag) => flag === 'noCode' || flag === 'restored');
  const fromPool = canSend && request.delivery === 'pool' && !needsSheet;
  const sendPooled = (): void =>
    fulfil.mutate(
      { params, body: {} },
      { onSuccess: () => announce('success', t('admin.queue.sent', { title })) },
    );

  if (status === 'rejected' || (status === 'fulfilled' && isOwn)) return null;
  return (
    <>
      <Failure of={fulfil} />
      {isOwn && status === 'pending' && <Text variant="note">{t('admin.queue.own')}</Text>}
      <Row>
        {status === 'pending' && (
          <Button grow look="soft" label={t('admin.queue.reject')} onPress={() => setSheet('reject')} />
        )}
        {hasOpenProblem(request) && (
          <Button grow look="soft" label={t('admin.queue.answer')} onPress={() => setSheet('answer')} />
        )}
        {fromPool && (
          <Button
            grow
            label={t('admin.queue.sendPooled')}
            busy={fulfil.isPending}
            disabled={hasMoved}
            onPress={sendPooled}
          />
        )}
        {fromPool && (
          <IconButton
            icon="create-outline"
            label={t('admin.queue.typeCode')}
            onPress={() => setSheet('code')}
          />
        )}
        {canSend && !fromPool && (
          <Button grow label={t('admin.queue.fulfil')} onPress={() => setSheet('code')} />
        )}
        {status === 'fulfilled' && request.kind === 'gift_card' && (
          <Button grow look="soft" label={t('admin.queue.replace')} onPress={() => setSheet('code')} />
        )}
      </Row>
      {sheet === 'code' && <CodeSheet request={request} onClose={onClose} />}
      {sheet === 'reject' && (
        <PromptSheet
          title={title}
          label={t('admin.queue.reason')}
          action={t('admin.queue.refund')}
          status={reject}
          onSubmit={(reason) => reject.mutate({ params, body: { reason } }, { onSuccess: onClose })}
          onClose={onClose}
        />
      )}
      {sheet === 'answer' && (
        <PromptSheet
          title={title}
          label={t('admin.queue.answerLabel')}
          action={t('admin.queue.send')}
          status={answer}
          onSubmit={(text) => answer.mutate({ params, body: { answer: text } }, { onSuccess: onClose })}
          onClose={onClose}
        />
      )}
    </>
  );
}
