import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import type { IconName } from '../../theme/kinds';
import { accents, radius, type Accent } from '../../theme/tokens';

type Props = { icon: IconName; accent: Accent; size?: number };

export function IconDisc({ icon, accent, size = 40 }: Props): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: accents[accent].tint }]}>
      <Icon name={icon} size={size / 2} color={accents[accent].bright} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
