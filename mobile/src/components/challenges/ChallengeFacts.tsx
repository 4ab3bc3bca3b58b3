import { trackingOf } from '@fitness/domain/rules/browsing';
import { isRunning, termsOn } from '@fitness/domain/rules/completion';
import { realCoinGain } from '@fitness/domain/rules/dayPlan';
import { shiftDay, type Day } from '@fitness/domain/rules/days';
import { trackOf, type Source } from '@fitness/domain/rules/kinds';
import { EMPTY_TALLY, valueOf } from '@fitness/domain/rules/tally';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { Today } from '@fitness/domain/schemas/progress';
import type { ReactElement } from 'react';

import { PermissionFact } from './PermissionFact';
import { t } from '../../i18n';
import { amountOf, dailyGoalOf } from '../../i18n/amounts';
import { formatDay } from '../../i18n/dates';
import type { PermissionName } from '../../services/device/contracts';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Notice } from '../ui/Notice';

type Props = { challenge: Challenge; today: Today; finishRate: number | null | undefined };

const NEEDS: Partial<Record<Source, PermissionName>> = {
  health: 'health',
  gps: 'location',
  camera: 'camera',
};

export function ChallengeFacts({ challenge, today, finishRate }: Props): ReactElement {
  const { kind, unit, source, startDate, endDate } = challenge;
  const isAdded = today.challenges.some(({ challengeId }) => challengeId === challenge.id);
  const termsDay = isAdded ? today.date : shiftDay(today.date, 1);
  const { goal, xpReward, coinReward } = termsOn(challenge, termsDay);
  const gain = realCoinGain(challenge, today, termsDay);
  const paysToday = isRunning(challenge, today.date) && !today.paidChallengeIds.includes(challenge.id);
  const needs = NEEDS[source];
  const long = (day: Day): string => formatDay(day, { dateStyle: 'medium' });
  const soFar = valueOf(today.tallies[trackOf(challenge)] ?? EMPTY_TALLY, challenge);
  return (
    <Card>
      <Fact label={t('challenges.goal')} value={dailyGoalOf({ goal, unit })} />
      <Fact label={t('choosing.preview.soFar')} value={amountOf(soFar, unit)} />
      <Fact
        label={t('challenges.source')}
        value={`${t(`choosing.filters.${trackingOf(kind)}`)}${source === 'manual' ? '' : `: ${t(`sources.${source}`)}`}`}
      />
      <Fact label={t('choosing.preview.counts')} value={t(`choosing.preview.what.${kind}`)} />
      {needs ? (
        <PermissionFact name={needs} />
      ) : (
        <Fact label={t('choosing.preview.needs')} value={t('choosing.preview.nothing')} />
      )}
      <Fact
        label={t('choosing.preview.dates')}
        value={
          endDate
            ? t('choosing.preview.span', { from: long(startDate), to: long(endDate) })
            : t('choosing.preview.from', { date: long(startDate) })
        }
      />
      <Fact label={t('choosing.preview.people')} value={challenge.participantCount.toLocaleString()} />
      {finishRate !== undefined && (
        <Fact
          label={t('choosing.preview.finish')}
          value={
            finishRate === null
              ? t('choosing.preview.tooFew')
              : t('choosing.preview.finishRate', { percent: Math.round(finishRate * 100) })
          }
        />
      )}
      <Fact
        label={t('choosing.preview.gain')}
        value={t('choosing.preview.gainValue', {
          xp: t('common.xp', { count: xpReward }),
          coins: t('common.coins', { count: gain.usual }),
        })}
      />
      {paysToday && gain.today !== gain.usual && (
        <Fact label={t('choosing.preview.gainToday')} value={t('common.coins', { count: gain.today })} />
      )}
      {gain.usual < coinReward && (
        <Notice
          accent="amber"
          icon="speedometer"
          text={t('choosing.preview.capped', {
            coins: t('common.coins', { count: coinReward }),
            cap: today.coinCap,
          })}
        />
      )}
    </Card>
  );
}
