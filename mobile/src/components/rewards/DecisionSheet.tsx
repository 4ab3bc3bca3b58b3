import type { QueuedRequest } from '@fitness/domain/schemas/rewardAdmin';
import { useState, type ReactElement } from 'react';

import { useFulfil, useReject } from '../../hooks/rewards/useRewards';
import { t } from '../../i18n';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Field } from '../ui/Field';

export type Decision = { request: QueuedRequest; verdict: 'fulfil' | 'reject' };
type Props = Decision & { onClose: () => void };

export function DecisionSheet({ request, verdict, onClose }: Props): ReactElement {
  const fulfil = useFulfil();
  const reject = useReject();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const params = { id: request.id };
  const field = verdict === 'reject' ? 'reason' : request.kind === 'gift_card' ? 'code' : 'note';

  function confirm(): void {
    if (text.trim() === '') setError(t('common.required'));
    else if (field === 'reason') reject.mutate({ params, body: { reason: text } }, { onSuccess: onClose });
    else fulfil.mutate({ params, body: { [field]: text } }, { onSuccess: onClose });
  }

  return (
    <ConfirmSheet
      title={request.title}
      action={t(verdict === 'reject' ? 'admin.refund' : 'admin.send')}
      status={verdict === 'reject' ? reject : fulfil}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Field
        label={t(`admin.${field}`)}
        autoCorrect={field !== 'code'}
        autoCapitalize={field === 'code' ? 'none' : 'sentences'}
        autoComplete="off"
        value={text}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
      />
    </ConfirmSheet>
  );
}
