import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Row } from './Row';
import { COLUMN_WIDTH, space } from '../../theme/tokens';

/** Scrolls sideways, out to the edges of the page. At a desk it wraps, since a mouse can't swipe. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  if (useWindowDimensions().width > COLUMN_WIDTH) return <Row wrap>{children}</Row>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.lg, flexGrow: 0 },
  chips: { paddingHorizontal: space.lg, gap: space.sm },
});
