import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { colors, typography } from '../../theme/tokens';

type Props = TextProps & { variant?: keyof typeof typography; color?: string; centred?: boolean };

export function Text({ variant = 'body', color, centred, style, ...rest }: Props): ReactElement {
  const ink = color ?? (variant === 'note' ? colors.muted : colors.text);
  return (
    <NativeText
      role={variant === 'heading' || variant === 'display' ? 'heading' : undefined}
      {...rest}
      style={[typography[variant], styles.text, { color: ink }, centred && styles.centred, style]}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 }, centred: { textAlign: 'center' } });
