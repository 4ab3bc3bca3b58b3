import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { shieldTap } from './TapShield';
import { TOUCH_SIZE } from '../../theme/tokens';

export type TappableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** The press puts something else under the finger, so a double tap counts once. */
  once?: boolean;
};

// The web build would wait 50 ms before it shows a press.
export const PRESS_AT_ONCE = { delayPressIn: 0 };

export function Tappable({ style, once, onPress, ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...PRESS_AT_ONCE}
      {...rest}
      onPress={(event) => {
        if (once) shieldTap(event);
        onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.5 },
});
