import { unconfirmedCoins } from '@fitness/domain/rules/dayPlan';
import type { User } from '@fitness/domain/schemas/accounts';
import type { Today } from '@fitness/domain/schemas/progress';
import type { ReactElement } from 'react';

import { DayCard } from './DayCard';
import { GoalList } from './GoalList';
import { useStanding } from '../../hooks/rewards/useRewards';
import { t } from '../../i18n';
import { SavingGoal } from '../rewards/SavingGoal';
import { SampleNotice } from '../shell/SampleNotice';
import { Card } from '../ui/Card';
import { FigureCard } from '../ui/FigureCard';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';

type Props = { today: Today; user: User };

export function DayOverview({ today, user }: Props): ReactElement {
  const standing = useStanding().data;
  const waiting = unconfirmedCoins(today);
  return (
    <>
      <DayCard today={today} user={user} />
      <Row>
        <FigureCard icon="flash" accent="indigo" value={user.xp} caption={t('today.xp')} />
        <FigureCard icon="wallet" accent="amber" value={user.coins} caption={t('today.coins')} />
      </Row>
      {waiting > 0 && (
        <Notice
          accent="amber"
          icon="wallet"
          text={t('today.unconfirmed', { coins: t('common.coins', { count: waiting }) })}
        />
      )}
      <GoalList today={today} />
      {standing?.savingFor && (
        <Card>
          <SavingGoal reward={standing.savingFor} standing={{ ...standing, coins: user.coins }} />
        </Card>
      )}
      <SampleNotice />
    </>
  );
}
