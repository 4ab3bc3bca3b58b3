import type { ReactElement } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';

export type PlotProps = {
  rows: Record<string, number | string>[];
  series: { yKey: string; color: string }[];
  label: string;
  stacked?: boolean;
  top?: number;
};

export const PLOT_HEIGHT = 130;

/** Each row has a unique `x`. Load it through `Columns`. */
export function ColumnPlot({
  rows,
  series,
  label,
  stacked,
  top,
  width,
}: PlotProps & { width: number }): ReactElement {
  return (
    <BarChart
      data={rows}
      xKey="x"
      series={series}
      mode={stacked ? 'stacked' : 'grouped'}
      yDomain={top ? [0, top] : undefined}
      width={width}
      height={PLOT_HEIGHT}
      theme="light"
      barRadius={3}
      showXAxisLabels={false}
      showYAxisLabels={false}
      showHorizontalGridLines={false}
      accessibilityLabel={label}
    />
  );
}
