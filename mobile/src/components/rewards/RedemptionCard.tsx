import { daysBetween, type Day } from '@fitness/domain/rules/days';
import { EXPIRY_WARNING_DAYS } from '@fitness/domain/rules/giftCodes';
import { hasOpenProblem } from '@fitness/domain/rules/timeline';
import type { Redemption } from '@fitness/domain/schemas/rewards';
import type { ReactElement } from 'react';

import { CodePanel } from './CodePanel';
import { RedemptionActions } from './RedemptionActions';
import { Timeline } from './Timeline';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/dates';
import { categoryLooks } from '../../theme/kinds';
import { Card } from '../ui/Card';
import { Headline } from '../ui/Headline';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

type Props = { redemption: Redemption; today: Day };

const STATE_LOOKS = {
  pending: { accent: 'amber', icon: 'time' },
  fulfilled: { accent: 'green', icon: 'checkmark' },
  posted: { accent: 'green', icon: 'checkmark' },
  reported: { accent: 'amber', icon: 'flag' },
  used: { accent: 'grey', icon: 'checkmark-done' },
  expired: { accent: 'grey', icon: 'time' },
  rejected: { accent: 'red', icon: 'close' },
  cancelled: { accent: 'grey', icon: 'close' },
} as const;

function stateOf(request: Redemption, today: Day): keyof typeof STATE_LOOKS {
  if (request.status !== 'fulfilled') return request.cancelled ? 'cancelled' : request.status;
  if (hasOpenProblem(request)) return 'reported';
  if (request.usedAt) return 'used';
  if (request.expiresOn && request.expiresOn < today) return 'expired';
  return request.codesSent > 0 ? 'fulfilled' : 'posted';
}

export function RedemptionCard({ redemption, today }: Props): ReactElement {
  const { id, title, status, expiresOn, codesSent, instructions } = redemption;
  const state = stateOf(redemption, today);
  const coins = t('common.coins', { count: redemption.coins });
  const notes = {
    pending: t('wallet.held', { coins }),
    fulfilled: coins,
    rejected: t('wallet.refunded', { coins }),
  };
  const messages = [
    state === 'rejected' && redemption.reason,
    redemption.note,
    redemption.answer,
    state === 'fulfilled' && instructions,
  ];
  const daysLeft = expiresOn ? daysBetween(today, expiresOn) : Infinity;
  return (
    <Card>
      <Headline {...categoryLooks[redemption.category]} title={title} note={notes[status]}>
        <Pill {...STATE_LOOKS[state]} label={t(`wallet.status.${state}`)} />
      </Headline>
      <Timeline redemption={redemption} />
      {messages.map((message, index) => (message ? <Text key={index}>{message}</Text> : null))}
      {expiresOn && (
        <Text variant="note">
          {t('wallet.validThrough', { date: formatDay(expiresOn, { dateStyle: 'long' }) })}
        </Text>
      )}
      {state === 'fulfilled' && daysLeft <= EXPIRY_WARNING_DAYS && (
        <Notice accent="amber" icon="time" text={t('wallet.expiresSoon', { count: daysLeft })} />
      )}
      {state === 'reported' && <Notice accent="amber" icon="flag" text={t('wallet.reportOpen')} />}
      {codesSent > 0 && <CodePanel key={codesSent} id={id} />}
      <RedemptionActions key={status} redemption={redemption} />
    </Card>
  );
}
