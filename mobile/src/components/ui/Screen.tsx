import type { PropsWithChildren, ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '../../theme/tokens';

type Props = PropsWithChildren<{ untitled?: boolean; pull?: RefreshControlProps }>;

const PLUS_BUTTON_ROOM = 88;

/** A scrolling page. `untitled` is for one with no title bar above it. */
export function Screen({ untitled, pull, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      refreshControl={pull && <RefreshControl {...pull} />}
      style={styles.page}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottom + PLUS_BUTTON_ROOM },
        untitled && { paddingTop: top + 60, gap: space.xl },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { padding: space.lg, gap: space.md },
});
