import { termsOn } from '@fitness/domain/rules/completion';
import { shiftDay } from '@fitness/domain/rules/days';
import { fitOf } from '@fitness/domain/rules/fit';
import { MEMBERSHIP_CENTS } from '@fitness/domain/rules/prices';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { ReactElement } from 'react';

import { PhasePill } from './PhasePill';
import { membershipOf, type Choosing } from '../../hooks/challenges/useChoosing';
import { t } from '../../i18n';
import { monthlyPrice } from '../../i18n/money';
import { CoinPill } from '../ui/CoinPill';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';

type Props = { challenge: Challenge; choosing: Choosing };

const FIT_ACCENTS = { easy: 'cyan', good: 'green', stretch: 'orange', unknown: 'grey' } as const;

/** A challenge is chosen by its newest terms, which hold from tomorrow at the latest. */
export function ChallengePills({ challenge, choosing: { today, habits, joined } }: Props): ReactElement {
  const fit = habits && fitOf(challenge, habits).label;
  const { xpReward, coinReward } = termsOn(challenge, shiftDay(today.date, 1));
  const membership = membershipOf(challenge, joined);
  return (
    <Row wrap>
      {fit && <Pill accent={FIT_ACCENTS[fit]} label={t(`choosing.fit.${fit}`)} />}
      <Pill accent="indigo" label={t('common.xp', { count: xpReward })} />
      <CoinPill coins={coinReward} />
      <Pill accent="grey" label={t(`sources.${challenge.source}`)} />
      <PhasePill challenge={challenge} date={today.date} />
      {membership === 'lapsed' && <Pill accent="amber" label={t('choosing.states.lapsed')} />}
      {joined && membership !== 'active' && (
        <Pill
          accent="violet"
          label={
            challenge.priceTier === 'free'
              ? t('choosing.joinAndAdd')
              : monthlyPrice(MEMBERSHIP_CENTS[challenge.priceTier])
          }
        />
      )}
    </Row>
  );
}
