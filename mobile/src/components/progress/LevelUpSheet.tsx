import { badgeLevelsBetween } from '@fitness/domain/rules/level';
import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { t } from '../../i18n';
import { askForReview } from '../../services/device/review';
import { useReducedMotion } from '../../theme/motion';
import { UnlockedRewards } from '../rewards/UnlockedRewards';
import { Button } from '../ui/Button';
import { IconDisc } from '../ui/IconDisc';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

type Props = { from: number; to: number; onClose: () => void };

const POP = {
  from: { transform: [{ scale: 0.3 }], opacity: 0 },
  to: { transform: [{ scale: 1 }], opacity: 1 },
};

export function LevelUpSheet({ from, to, onClose }: Props): ReactElement {
  const still = useReducedMotion();
  const badge = badgeLevelsBetween(from, to).at(-1);
  const close = (): void => {
    onClose();
    askForReview();
  };

  return (
    <Sheet title={t('today.levelUp', { level: to })} onClose={close}>
      <Animated.View style={{ alignItems: 'center', animationName: POP, animationDuration: still ? 0 : 500 }}>
        <IconDisc icon={badge ? 'ribbon' : 'trophy'} accent="amber" size={120} />
      </Animated.View>
      <Text centred>{badge ? t('today.badge', { level: badge }) : t('today.levelUpHelp')}</Text>
      <UnlockedRewards from={from} to={to} />
      <Button label={t('today.keepGoing')} onPress={close} />
    </Sheet>
  );
}
