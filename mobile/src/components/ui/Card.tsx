import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Tappable } from './Tappable';
import { colors, radius, shadow, space } from '../../theme/tokens';

type Props = ViewProps & { onPress?: () => void };

export function Card({ onPress, style, ...rest }: Props): ReactElement {
  return onPress ? (
    <Tappable {...rest} onPress={onPress} style={[styles.card, style]} />
  ) : (
    <View {...rest} style={[styles.card, style]} />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: space.lg,
    gap: space.md,
    boxShadow: shadow.card,
  },
});
