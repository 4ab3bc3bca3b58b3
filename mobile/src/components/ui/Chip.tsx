import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import type { IconName } from '../../theme/kinds';
import { colors, radius, space } from '../../theme/tokens';

type Props = TappableProps & { label: string; chosen: boolean; icon?: IconName };

export function Chip({ label, chosen, icon, style, ...rest }: Props): ReactElement {
  const ink = chosen ? colors.onColor : colors.text;
  return (
    <Tappable
      role="checkbox"
      aria-checked={chosen}
      aria-label={label}
      {...rest}
      style={[styles.chip, chosen && styles.chosen, style]}
    >
      <Text variant="label" centred color={ink}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={14} color={ink} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: 280,
    borderRadius: radius.round,
    paddingHorizontal: space.md,
    backgroundColor: colors.inset,
  },
  chosen: { backgroundColor: colors.brand },
});
