import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

import { TOUCH_SIZE } from '../../theme/tokens';

const DOUBLE_TAP_MS = 400;

const useShield = create<{ at?: { left: number; top: number } }>(() => ({}));

export function shieldTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
  // A key press has no place.
  if (pageX) useShield.setState({ at: { left: pageX - TOUCH_SIZE / 2, top: pageY - TOUCH_SIZE / 2 } });
}

/** Covers the place of a tap for a moment, so that a double tap can't hit what has moved there. */
export function TapShield(): ReactElement | null {
  const { at } = useShield();
  useEffect(() => {
    if (!at) return;
    const timer = setTimeout(() => useShield.setState({ at: undefined }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [at]);
  return at ? <View collapsable={false} style={[styles.shield, at]} /> : null;
}

const styles = StyleSheet.create({ shield: { position: 'absolute', width: TOUCH_SIZE, height: TOUCH_SIZE } });
