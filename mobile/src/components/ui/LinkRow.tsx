import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import type { IconName } from '../../theme/kinds';
import { colors, space } from '../../theme/tokens';

type Props = { icon: IconName; label: string; danger?: boolean; onPress: () => void };

export function LinkRow({ icon, label, danger, onPress }: Props): ReactElement {
  return (
    <Card style={styles.row} onPress={onPress}>
      <IconDisc icon={icon} accent={danger ? 'red' : 'indigo'} size={36} />
      <Text variant="title" color={danger ? colors.danger : colors.text} style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} color={colors.muted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  label: { flex: 1 },
});
