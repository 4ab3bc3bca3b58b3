import { COUNTRY_NAMES } from '@fitness/domain/rules/countries';
import type { Reward } from '@fitness/domain/schemas/rewards';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { faceValueOf } from '../../i18n/money';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Text } from '../ui/Text';

type Props = { reward: Reward };

export function RewardFacts({ reward }: Props): ReactElement {
  const value = faceValueOf(reward);
  const passages = [
    [t('rewards.howToUse'), reward.instructions],
    [t('rewards.terms'), reward.terms],
  ].filter(([, text]) => text);
  return (
    <>
      <Card>
        <Fact label={t('rewards.price')} value={t('common.coins', { count: reward.coinCost })} />
        {value && <Fact label={t('rewards.value')} value={`${value} (${reward.currency})`} />}
        <Fact label={t('rewards.stock')} value={reward.stock.toLocaleString()} />
        <Fact
          label={t('rewards.useIn')}
          value={reward.countries.map((code) => COUNTRY_NAMES[code]).join(', ') || t('rewards.anywhere')}
        />
        <Fact label={t('rewards.arrives')} value={reward.arrival || t('rewards.afterReview')} />
      </Card>
      {passages.map(([title, text]) => (
        <Card key={title}>
          <Text variant="title">{title}</Text>
          <Text variant="note">{text}</Text>
        </Card>
      ))}
    </>
  );
}
