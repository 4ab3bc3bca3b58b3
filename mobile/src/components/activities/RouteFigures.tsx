import { MIN_ACTIVITY_METRES, type MeasuredRoute } from '@fitness/domain/rules/route';
import type { ReactElement } from 'react';

import { RouteMap } from './RouteMap';
import { t } from '../../i18n';
import { formatSeconds } from '../../i18n/dates';
import { Figures } from '../ui/Figures';

type Props = { route: MeasuredRoute | undefined; seconds: number };

export function RouteFigures({ route, seconds }: Props): ReactElement {
  const metres = route?.distanceM ?? 0;
  return (
    <>
      <Figures
        figures={[
          [
            (metres / 1000).toLocaleString(undefined, { minimumFractionDigits: 2, maximumFractionDigits: 2 }),
            t('tracker.distance'),
          ],
          [formatSeconds(seconds), t('tracker.duration')],
          [metres < MIN_ACTIVITY_METRES ? '–' : formatSeconds((seconds * 1000) / metres), t('tracker.pace')],
        ]}
      />
      <RouteMap route={route} />
    </>
  );
}
