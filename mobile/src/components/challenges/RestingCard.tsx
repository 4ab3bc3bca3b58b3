import type { TodayItem } from '@fitness/domain/schemas/progress';
import type { ReactElement } from 'react';

import { AddControl } from './AddControl';
import { PhasePill } from './PhasePill';
import { StateNotes } from './StateNotes';
import type { Choosing } from '../../hooks/challenges/useChoosing';
import { t } from '../../i18n';
import { kindLooks } from '../../theme/kinds';
import { Card } from '../ui/Card';
import { Headline } from '../ui/Headline';
import { Pill } from '../ui/Pill';

type Props = { item: TodayItem; choosing: Choosing };

/** An added challenge that is upcoming, ended, or hidden by a lapse. */
export function RestingCard({ item: { challenge, lapsed }, choosing }: Props): ReactElement {
  return (
    <Card>
      <Headline
        icon={kindLooks[challenge.kind].icon}
        accent="grey"
        title={challenge.title}
        note={challenge.communityName}
      >
        {lapsed ? (
          <Pill accent="amber" label={t('choosing.states.lapsed')} />
        ) : (
          <PhasePill challenge={challenge} date={choosing.today.date} />
        )}
      </Headline>
      <StateNotes challenge={challenge} date={choosing.today.date} lapsed={lapsed} />
      <AddControl wide challenge={challenge} choosing={choosing} />
    </Card>
  );
}
