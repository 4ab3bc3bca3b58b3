import { WEEKLY_REDEMPTIONS } from '@fitness/domain/rules/eligibility';
import type { Reward } from '@fitness/domain/schemas/rewards';
import { useState, type ReactElement } from 'react';

import { RedeemSheet } from '../../components/rewards/RedeemSheet';
import { RedemptionCard } from '../../components/rewards/RedemptionCard';
import { RewardCard } from '../../components/rewards/RewardCard';
import { SampleNotice } from '../../components/shell/SampleNotice';
import { Blank } from '../../components/ui/Blank';
import { Card } from '../../components/ui/Card';
import { Headline } from '../../components/ui/Headline';
import { Notice } from '../../components/ui/Notice';
import { PagedList } from '../../components/ui/PagedList';
import { Pill } from '../../components/ui/Pill';
import { Segments } from '../../components/ui/Segments';
import { Unloaded } from '../../components/ui/Unloaded';
import { useProfile } from '../../hooks/accounts/useProfile';
import { useCatalog, useRecentRequests, useRedemptions } from '../../hooks/rewards/useRewards';
import { useOnline } from '../../hooks/useApi';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { t } from '../../i18n';

const VIEWS = ['catalog', 'history'] as const;

export function RewardsScreen(): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]>('catalog');
  const [chosen, setChosen] = useState<Reward>();
  const profile = useProfile();
  const catalog = useCatalog();
  const redemptions = useRedemptions();
  const recentRequests = useRecentRequests();
  const online = useOnline();
  useRefreshOnFocus(profile.refetch);
  if (!profile.data) return <Unloaded query={profile} />;

  const { coins } = profile.data;
  const header = (
    <>
      <Segments
        value={view}
        options={VIEWS.map((value) => ({ value, label: t(`rewards.${value}`) }))}
        onChange={(value) => {
          setView(value);
          void profile.refetch();
        }}
      />
      {!online && <Notice accent="grey" icon="cloud-offline" text={t('common.offline')} />}
      <Card testID="balance">
        <Headline
          figure
          icon="wallet"
          accent="amber"
          title={coins.toLocaleString()}
          note={t('rewards.balance')}
        >
          {redemptions.data && (
            <Pill
              accent="indigo"
              label={t('rewards.left', {
                count: WEEKLY_REDEMPTIONS - recentRequests.length,
                max: WEEKLY_REDEMPTIONS,
              })}
            />
          )}
        </Headline>
      </Card>
      <SampleNotice />
    </>
  );

  if (view === 'history') {
    return (
      <PagedList
        key={view}
        pages={redemptions}
        render={(redemption) => <RedemptionCard redemption={redemption} />}
        blank={
          <Blank icon="receipt-outline" title={t('rewards.noHistory')} help={t('rewards.noHistoryHelp')} />
        }
      >
        {header}
      </PagedList>
    );
  }
  return (
    <>
      <PagedList
        pages={catalog}
        render={(reward) => (
          <RewardCard
            reward={reward}
            redeemer={{ coins, recentRequests }}
            onRedeem={() => setChosen(reward)}
          />
        )}
        blank={<Blank icon="gift-outline" title={t('rewards.none')} help={t('rewards.noneHelp')} />}
      >
        {header}
      </PagedList>
      {chosen && (
        <RedeemSheet
          reward={chosen}
          coins={coins}
          onClose={() => setChosen(undefined)}
          onRedeemed={() => {
            setChosen(undefined);
            setView('history');
          }}
        />
      )}
    </>
  );
}
