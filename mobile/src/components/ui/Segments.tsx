import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Chip } from './Chip';
import { colors, radius, space } from '../../theme/tokens';

type Props<Value> = {
  values: readonly Value[];
  value: Value;
  labelOf: (value: Value) => string;
  onChange: (value: Value) => void;
};

export function Segments<Value extends string>({
  values,
  value,
  labelOf,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <Card role="radiogroup" style={styles.track}>
      {values.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={labelOf(option)}
          chosen={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option !== value && styles.idle]}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xs, gap: 0 },
  segment: { flexGrow: 1, maxWidth: '100%', borderRadius: radius.button, paddingHorizontal: space.xs },
  idle: { backgroundColor: colors.card },
});
