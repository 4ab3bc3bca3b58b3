import { addedItems, isOnDay } from '@fitness/domain/rules/dayPlan';
import type { Today, TodayItem } from '@fitness/domain/schemas/progress';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { GoalCard } from './GoalCard';
import { useJoined } from '../../hooks/communities/useCommunities';
import { t } from '../../i18n';
import { AdviceCard } from '../challenges/AdviceCard';
import { LapseNote } from '../communities/LapseNote';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';

type Props = { today: Today };

export function GoalList({ today }: Props): ReactElement {
  const navigation = useNavigation();
  const joined = useJoined().data;
  const card = (item: TodayItem): ReactElement => (
    <GoalCard
      key={item.challengeId}
      item={item}
      today={today}
      onPress={() => navigation.navigate('Challenge', { id: item.challengeId })}
    />
  );
  const group = (title: string, items: TodayItem[]): ReactNode =>
    items.length > 0 && (
      <>
        <Text variant="heading">{title}</Text>
        {items.map(card)}
      </>
    );
  const choose = (): void => navigation.navigate('Picker');

  if (addedItems(today).length === 0) {
    return joined?.length ? (
      <Blank icon="list-outline" title={t('today.nothingAdded')} help={t('today.emptyHelp')}>
        <Button label={t('today.choose')} onPress={choose} />
      </Blank>
    ) : (
      <Blank icon="people-outline" title={t('today.empty')} help={t('today.emptyHelp')}>
        <Button
          label={t('today.browse')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Communities' })}
        />
      </Blank>
    );
  }

  const lapsed = new Map(
    today.inactive.filter((item) => item.lapsed).map(({ challenge }) => [challenge.communityId, challenge]),
  );
  return (
    <>
      <SectionHeading
        title={t('today.heading')}
        link={t('choosing.manage.link')}
        onPress={() => navigation.navigate('Manage')}
      >
        <IconButton icon="add" label={t('choosing.title')} onPress={choose} />
      </SectionHeading>
      {today.challenges.filter((item) => isOnDay(item, today.date)).map(card)}
      <Text variant="note">{t('today.cap', { earned: today.coinsEarned, cap: today.coinCap })}</Text>
      <AdviceCard today={today} />
      {group(
        t('today.notToday'),
        today.challenges.filter((item) => !isOnDay(item, today.date)),
      )}
      {group(
        t('today.inactive'),
        today.inactive.filter((item) => !item.lapsed),
      )}
      {[...lapsed].map(([id, { communityName: name, priceTier }]) => (
        <Card key={id}>
          <LapseNote community={{ id, name, priceTier }} />
        </Card>
      ))}
    </>
  );
}
