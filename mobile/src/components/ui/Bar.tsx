import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlidingView, useReducedMotion } from '../../theme/motion';
import { accents, colors, radius, type Accent } from '../../theme/tokens';

type Props = { fraction: number; accent: Accent; label: string; track?: string };

export function Bar({ fraction, accent, label, track = colors.line }: Props): ReactElement {
  const still = useReducedMotion();
  const percent = Math.floor(Math.min(1, fraction) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={[styles.track, { backgroundColor: track }]}
    >
      <GlidingView
        style={{
          height: '100%',
          width: `${percent}%`,
          borderRadius: radius.round,
          backgroundColor: accents[accent].bright,
          transitionProperty: 'width',
          transitionDuration: still ? '0ms' : '300ms',
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: radius.round, overflow: 'hidden' } });
