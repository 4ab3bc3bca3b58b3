import type { Room } from '@fitness/domain/rules/liveRoom';
import { useState, type ReactElement } from 'react';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';

import { formatSeconds } from '../../i18n/dates';
import { accents, colors } from '../../theme/tokens';
import { Text } from '../ui/Text';

type Props = { timer: NonNullable<Room['timer']>; clockOffset: number };

/** Mount it anew for each timer. It starts from what is left, so late joiners are in step. */
export function PinnedTimer({ timer: { seconds, endsAt }, clockOffset }: Props): ReactElement {
  const [left] = useState(() => Math.max(0, (endsAt - Date.now() - clockOffset) / 1000));
  return (
    <CountdownCircleTimer
      isPlaying
      duration={seconds}
      initialRemainingTime={left}
      updateInterval={1}
      size={76}
      strokeWidth={6}
      colors={accents.orange.bright}
      trailColor={colors.line}
    >
      {({ remainingTime }) => (
        <Text variant="title" role="timer">
          {formatSeconds(left === 0 ? 0 : remainingTime)}
        </Text>
      )}
    </CountdownCircleTimer>
  );
}
