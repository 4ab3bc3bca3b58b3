import type { ReactElement } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';
import { G, Line, Rect } from 'react-native-svg';

import { colors } from '../../theme/tokens';

export type PlotProps = {
  rows: Record<string, number | string>[];
  series: { yKey: string; color: string }[];
  label: string;
  goal?: number;
};

type Props = PlotProps & { width: number; height: number };

const EMPTY_BAR_HEIGHT = 4;

/** Each row has a unique `x`. With a `goal`, a dashed line marks it and bars below it are pale. Load it through `Columns`. */
export function ColumnPlot({ rows, series, label, goal = 0, width, height }: Props): ReactElement {
  const values = rows.flatMap((row) => series.map(({ yKey }) => Number(row[yKey])));
  const highest = Math.max(...values);
  return (
    <BarChart
      data={rows}
      xKey="x"
      series={series}
      yDomain={[0, Math.max(highest, goal, 1)]}
      width={width}
      height={height}
      theme="light"
      legend={false}
      showXAxisLabels={false}
      showYAxisLabels={false}
      showHorizontalGridLines={false}
      accessibilityLabel={label}
      renderBar={({ bar, fill }) => {
        const goalY = bar.y + bar.height * (1 - goal / bar.value);
        const stub = bar.value === 0 ? EMPTY_BAR_HEIGHT : 0;
        return (
          <G>
            <Rect
              x={bar.x}
              y={bar.y - stub}
              width={bar.width}
              height={bar.height + stub}
              rx={3}
              fill={stub ? colors.fieldLine : fill}
              opacity={bar.value < goal ? 0.45 : 1}
            />
            {goal > 0 && bar.dataIndex === values.lastIndexOf(highest) && highest > 0 && (
              <Line x1={0} x2={width} y1={goalY} y2={goalY} stroke={colors.text} strokeDasharray="4 4" />
            )}
          </G>
        );
      }}
    />
  );
}
