import { usableIn } from '@fitness/domain/rules/eligibility';
import { groupByBrand } from '@fitness/domain/rules/shelves';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { CountryChip } from '../../components/rewards/CountryChip';
import { RedeemSheet } from '../../components/rewards/RedeemSheet';
import { RewardArt } from '../../components/rewards/RewardArt';
import { RewardFacts } from '../../components/rewards/RewardFacts';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { Dock } from '../../components/ui/Dock';
import { Failure } from '../../components/ui/Failure';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { Unloaded } from '../../components/ui/Unloaded';
import { useSaveProfile } from '../../hooks/accounts/useProfile';
import { useCatalog, useStanding } from '../../hooks/rewards/useRewards';
import { useOnline } from '../../hooks/useApi';
import { t } from '../../i18n';
import { faceValueOf } from '../../i18n/money';
import { reasonAgainst } from '../../i18n/obstacles';

type Props = { route: { params: { id: string } } };

export function RewardScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const catalog = useCatalog();
  const standingQuery = useStanding();
  const save = useSaveProfile();
  const online = useOnline();
  const [id, setId] = useState(route.params.id);
  const [confirming, setConfirming] = useState(false);
  const standing = standingQuery.data;
  if (!catalog.data || !standing) return <Unloaded query={catalog.data ? standingQuery : catalog} />;

  const isGoal = standing.savingFor?.id === id;
  const reward = catalog.data.find((listed) => listed.id === id) ?? (isGoal ? standing.savingFor : null);
  if (!reward) return <Blank icon="gift-outline" title={t('rewards.obstacles.archived')} />;

  const offered = catalog.data.filter(
    (other) => other === reward || standing.country === null || usableIn(other, standing.country),
  );
  const siblings = groupByBrand(offered).find(({ rewards }) => rewards.includes(reward))?.rewards ?? [];
  const reason = reasonAgainst(reward, standing, online);
  return (
    <>
      <Screen>
        <RewardArt reward={reward} height={150} caption={faceValueOf(reward)} />
        <Text variant="heading">{reward.title}</Text>
        {siblings.length > 1 && (
          <Row wrap>
            {siblings.map((other) => (
              <Chip
                key={other.id}
                role="radio"
                chosen={other === reward}
                label={`${faceValueOf(other) ?? other.title} · ${other.coinCost.toLocaleString()}`}
                onPress={() => setId(other.id)}
              />
            ))}
          </Row>
        )}
        <RewardFacts reward={reward} />
        <Failure of={save} />
        <Button
          look="soft"
          label={t(isGoal ? 'rewards.unpin' : 'rewards.pin')}
          busy={save.isPending}
          onPress={() => save.mutate({ body: { savingFor: isGoal ? null : id } })}
        />
      </Screen>
      <Dock>
        {reason && (
          <Row spread>
            <Text variant="label">{reason}</Text>
            {!usableIn(reward, standing.country) && <CountryChip country={standing.country} />}
          </Row>
        )}
        <Button label={t('rewards.redeem')} disabled={reason !== null} onPress={() => setConfirming(true)} />
      </Dock>
      {confirming && (
        <RedeemSheet
          reward={reward}
          standing={standing}
          onClose={() => setConfirming(false)}
          onRedeemed={() =>
            navigation.navigate('Tabs', { screen: 'Rewards', params: { view: 'wallet' } }, { pop: true })
          }
        />
      )}
    </>
  );
}
