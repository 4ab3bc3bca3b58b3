import { PICTURE_PIXELS } from '@fitness/domain/rules/poseTracking';
import type { PoseFrame } from '@fitness/domain/rules/pushUps';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { accents } from '../../theme/tokens';

type Props = { points: PoseFrame['points'] };

const BONES = [
  [0, 1],
  [0, 2],
  [2, 4],
  [1, 3],
  [3, 5],
  [0, 6],
  [1, 7],
  [6, 7],
  [6, 8],
  [8, 10],
  [7, 9],
  [9, 11],
] as const;

export function PoseOverlay({ points }: Props): ReactElement {
  return (
    <Svg style={StyleSheet.absoluteFill} viewBox={`0 0 ${PICTURE_PIXELS} ${PICTURE_PIXELS}`}>
      {BONES.map(([from, to]) => {
        const [a, b] = [points?.[from], points?.[to]];
        return (
          a &&
          b && (
            <Line
              key={`${from}-${to}`}
              x1={a[0]}
              y1={a[1]}
              x2={b[0]}
              y2={b[1]}
              opacity={Math.min(a[2], b[2])}
              stroke={accents.green.bright}
              strokeWidth={4}
              strokeLinecap="round"
            />
          )
        );
      })}
    </Svg>
  );
}
