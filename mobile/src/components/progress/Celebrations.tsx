import { badgeLevelsBetween } from '@fitness/domain/rules/level';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useToday } from '../../hooks/progress/useToday';
import { t } from '../../i18n';
import { buzzSuccess } from '../../services/device/haptics';
import { askForReview } from '../../services/device/review';
import { UnlockedRewards } from '../rewards/UnlockedRewards';
import { Button } from '../ui/Button';
import { IconDisc } from '../ui/IconDisc';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

type Props = { level: number };

const POP = {
  from: { transform: [{ scale: 0.3 }], opacity: 0 },
  to: { transform: [{ scale: 1 }], opacity: 1 },
};

/** Buzzes when a challenge is completed, and celebrates a level reached while the app is open. */
export function Celebrations({ level }: Props): ReactElement | null {
  const [seenLevel, setSeenLevel] = useState(level);
  const still = useReducedMotion();
  const done = useToday().today?.challenges.filter(({ completed }) => completed).length;
  const doneBefore = useRef(done);
  useEffect(() => {
    if (done !== undefined && done > (doneBefore.current ?? done)) buzzSuccess();
    doneBefore.current = done;
  }, [done]);

  if (level <= seenLevel) return null;
  const badge = badgeLevelsBetween(seenLevel, level).at(-1);
  return (
    <Sheet title={t('today.levelUp', { level })} onClose={() => setSeenLevel(level)}>
      <Animated.View style={{ alignItems: 'center', animationName: POP, animationDuration: still ? 0 : 500 }}>
        <IconDisc icon={badge ? 'ribbon' : 'trophy'} accent="amber" size={120} />
      </Animated.View>
      <Text centred>{badge ? t('today.badge', { level: badge }) : t('today.levelUpHelp')}</Text>
      <UnlockedRewards from={seenLevel} to={level} />
      <Button
        label={t('today.keepGoing')}
        onPress={() => {
          setSeenLevel(level);
          askForReview();
        }}
      />
    </Sheet>
  );
}
