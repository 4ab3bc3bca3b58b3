import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Chip } from './Chip';
import { colors, radius, space } from '../../theme/tokens';

type Props<Value> = {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function Segments<Value extends string>({ options, value, onChange }: Props<Value>): ReactElement {
  return (
    <Card role="radiogroup" style={styles.track}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value !== value && styles.idle]}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: space.xs, gap: 0 },
  segment: { flex: 1, borderRadius: radius.button },
  idle: { backgroundColor: colors.card },
});
