import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { accents, colors, radius, shadow, space } from '../../theme/tokens';

type Props = PropsWithChildren<{ text: string; author?: string; look: 'own' | 'other' | 'host' }>;

export function Bubble({ text, author, look, children }: Props): ReactElement {
  return (
    <View style={[styles.bubble, styles[look]]}>
      {author && (
        <Text variant="caption" color={accents.indigo.text}>
          {author}
        </Text>
      )}
      <Text selectable color={look === 'own' ? colors.onColor : colors.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '88%',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    boxShadow: shadow.card,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.brand },
  other: { alignSelf: 'flex-start', backgroundColor: colors.card },
  host: { alignSelf: 'flex-start', backgroundColor: accents.amber.tint },
});
