import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { colors, radius, space } from '../../theme/tokens';

type Props = TappableProps & { label: string; chosen: boolean };

export function Chip({ label, chosen, style, ...rest }: Props): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-checked={chosen}
      {...rest}
      style={[styles.chip, chosen && styles.chosen, style]}
    >
      <Text variant="label" centred color={chosen ? colors.onColor : colors.text}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: radius.round, paddingHorizontal: space.lg, backgroundColor: colors.inset },
  chosen: { backgroundColor: colors.brand },
});
