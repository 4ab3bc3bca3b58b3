import type { Reward } from '@fitness/domain/schemas/rewards';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { categoryLooks } from '../../theme/kinds';
import { accents, radius, space } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';
import { Text } from '../ui/Text';

type Props = { reward: Reward; caption: string | null; height: number };

export function RewardArt({ reward, caption, height }: Props): ReactElement {
  const { icon, accent } = categoryLooks[reward.category];
  const { bright, text, tint } = accents[accent];
  return (
    <View style={[styles.art, { minHeight: height, backgroundColor: tint }]}>
      {reward.imageUrl ? (
        <Picture url={reward.imageUrl} resizeMode="contain" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={icon} size={height / 3} color={bright} />
      )}
      {caption && (
        <Text
          variant="title"
          centred
          color={text}
          style={[styles.caption, { backgroundColor: tint }, reward.imageUrl !== null && styles.corner]}
        >
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  art: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.button,
    overflow: 'hidden',
  },
  caption: { paddingHorizontal: space.sm, borderRadius: radius.button },
  corner: { position: 'absolute', left: space.xs, bottom: space.xs },
});
