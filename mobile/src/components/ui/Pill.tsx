import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import type { IconName } from '../../theme/kinds';
import { accents, radius, space, type Accent } from '../../theme/tokens';

type Props = { label: string; accent: Accent; icon?: IconName };

export function Pill({ label, accent, icon }: Props): ReactElement {
  const { text, tint } = accents[accent];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="caption" color={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.round,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
