import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '../../theme/tokens';

type Props = ViewProps & { spread?: boolean; wrap?: boolean };

export function Row({ spread, wrap, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', gap: space.sm },
});
