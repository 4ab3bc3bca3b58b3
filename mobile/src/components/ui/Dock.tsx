import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, shadow, space } from '../../theme/tokens';

/** Holds a page's main action, below its scrolling part. */
export function Dock({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={[styles.dock, { paddingBottom: useSafeAreaInsets().bottom + space.lg }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  dock: {
    padding: space.lg,
    gap: space.sm,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadow.dock,
  },
});
