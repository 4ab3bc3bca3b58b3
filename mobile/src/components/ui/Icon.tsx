import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { IconName } from '../../theme/kinds';

type Props = { name: IconName; color: string; size?: number };

export function Icon({ size = 20, ...rest }: Props): ReactElement {
  return <Ionicons aria-hidden size={size} {...rest} />;
}
