import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import type { IconName } from '../../theme/kinds';
import { accents, colors, radius } from '../../theme/tokens';

type Props = TappableProps & { icon: IconName; label: string; ink?: string; ground?: string };

export function IconButton({
  icon,
  label,
  ink = colors.brand,
  ground = accents.indigo.tint,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Tappable aria-label={label} {...rest} style={[styles.button, { backgroundColor: ground }, style]}>
      <Icon name={icon} size={24} color={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { borderRadius: radius.round, alignItems: 'center' } });
