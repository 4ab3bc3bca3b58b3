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
      <Row
        style={[
          styles.axis,
          { justifyContent: axis.length === plot.rows.length ? 'space-around' : 'space-between' },
        ]}
      >
        {axis.map((mark, index) => (
          <Text key={index} variant="caption" color={colors.muted}>
            {mark}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { minHeight: PLOT_HEIGHT },
  axis: { gap: 0, paddingHorizontal: space.md },
});
