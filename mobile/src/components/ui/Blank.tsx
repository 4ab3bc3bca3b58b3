import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import type { IconName } from '../../theme/kinds';
import { colors, space } from '../../theme/tokens';

type Props = PropsWithChildren<{ icon: IconName; title: string; help?: string }>;

export function Blank({ icon, title, help, children }: Props): ReactElement {
  return (
    <View style={styles.blank}>
      <Icon name={icon} size={48} color={colors.muted} />
      <Text variant="title" centred>
        {title}
      </Text>
      {help && (
        <Text variant="note" centred>
          {help}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ blank: { alignItems: 'center', gap: space.md, padding: space.xxl } });
