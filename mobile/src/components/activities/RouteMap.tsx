import type { MeasuredRoute } from '@fitness/domain/rules/route';
import { fitToSquare } from '@fitness/domain/rules/routeDrawing';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';

import { t } from '../../i18n';
import { accents, colors, radius, shadow } from '../../theme/tokens';

type Props = { route: MeasuredRoute | undefined };

const SIDE = 100;
const MARGIN = 10;
const GRID = Array.from(
  { length: 9 },
  (_, index) => `M${10 * (index + 1)} 0V${SIDE}M0 ${10 * (index + 1)}H${SIDE}`,
).join('');

export function RouteMap({ route }: Props): ReactElement {
  const lines = fitToSquare(route?.lines ?? []).map((line) =>
    line.map((point) => point.map((part) => MARGIN + part * (SIDE - 2 * MARGIN))),
  );
  const here = lines.at(-1)?.at(-1);
  return (
    <View role="img" aria-label={t('tracker.map')} style={styles.map}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIDE} ${SIDE}`}>
        <Path d={GRID} stroke={colors.line} strokeWidth={0.3} />
        {lines.map((line, index) => (
          <Polyline
            key={index}
            points={line.join(' ')}
            fill="none"
            stroke={accents.orange.bright}
            strokeWidth={1.4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        {here && (
          <Circle
            cx={here[0]}
            cy={here[1]}
            r={2}
            fill={colors.brand}
            stroke={colors.card}
            strokeWidth={0.7}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 1, borderRadius: radius.card, backgroundColor: colors.card, boxShadow: shadow.card },
});
