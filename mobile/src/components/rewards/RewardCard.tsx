import { obstacleTo, type Obstacle, type Redeemer } from '@fitness/domain/rules/eligibility';
import type { Reward } from '@fitness/domain/schemas/rewards';
import type { ReactElement } from 'react';

import { useOnline } from '../../hooks/useApi';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/dates';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Headline } from '../ui/Headline';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Props = { reward: Reward; redeemer: Redeemer; onRedeem: () => void };

function explain(obstacle: Obstacle): string {
  switch (obstacle.code) {
    case 'sold_out':
      return t('rewards.soldOut');
    case 'weekly_limit':
      return t('rewards.limit', { time: formatInstant(obstacle.until) });
    case 'insufficient_coins':
      return t('rewards.short', { count: obstacle.shortfall });
  }
}

export function RewardCard({ reward, redeemer, onRedeem }: Props): ReactElement {
  const online = useOnline();
  const obstacle = obstacleTo(reward, redeemer);
  const reason = online ? obstacle && explain(obstacle) : t('common.offline');
  const isCard = reward.kind === 'gift_card';
  return (
    <Card>
      <Headline
        icon={isCard ? 'card' : 'cube'}
        accent={isCard ? 'orange' : 'cyan'}
        title={reward.title}
        note={t(`rewards.kinds.${reward.kind}`)}
      >
        <Pill accent="amber" label={t('common.coins', { count: reward.coinCost })} />
      </Headline>
      <Row>
        {reason && <Text variant="note">{reason}</Text>}
        <Button
          grow
          look={reason ? 'soft' : 'solid'}
          label={t('rewards.redeem')}
          disabled={reason !== null}
          onPress={onRedeem}
        />
      </Row>
    </Card>
  );
}
