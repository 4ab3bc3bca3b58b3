import { lazy, Suspense, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlotProps } from './ColumnPlot';
import { Row } from './Row';
import { Text } from './Text';
import { colors, space } from '../../theme/tokens';

type Props = PlotProps & { axis: string[] };

const PLOT_HEIGHT = 130;
const Plot = lazy(async () => ({ default: (await import('./ColumnPlot')).ColumnPlot }));

/** A bar chart, with `axis` spread below it. The chart library loads on demand. */
export function Columns({ axis, ...plot }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={styles.plot}>
        <Suspense>{width > 0 && <Plot {...plot} width={width} height={PLOT_HEIGHT} />}</Suspense>
      </View>
      <Row spread style={styles.axis}>
        {axis.map((mark, index) => (
          <Text
            key={index}
            centred
            variant="caption"
            color={colors.muted}
            style={axis.length === plot.rows.length && styles.underBar}
          >
            {mark}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { minHeight: PLOT_HEIGHT },
  // The chart library's own margins.
  axis: { gap: 0, paddingLeft: 26, paddingRight: space.md },
  underBar: { flex: 1 },
});
