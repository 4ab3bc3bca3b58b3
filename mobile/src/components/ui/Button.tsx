import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { accents, colors, radius, space } from '../../theme/tokens';

const LOOKS = {
  solid: { ground: colors.brand, ink: colors.onColor },
  soft: { ground: accents.indigo.tint, ink: accents.indigo.text },
  danger: { ground: accents.red.tint, ink: accents.red.text },
  plain: { ground: 'transparent', ink: colors.brand },
};

type Props = TappableProps & { label: string; look?: keyof typeof LOOKS; busy?: boolean; grow?: boolean };

export function Button({ label, look = 'solid', busy, grow, disabled, ...rest }: Props): ReactElement {
  const { ground, ink } = LOOKS[look];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      disabled={disabled || busy}
      style={[styles.button, { backgroundColor: ground }, grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator color={ink} />
      ) : (
        <Text variant="title" color={ink} centred>
          {label}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.button, paddingHorizontal: space.lg, paddingVertical: space.sm },
  grow: { flex: 1 },
});
