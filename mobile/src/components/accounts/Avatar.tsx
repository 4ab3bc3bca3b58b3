import type { ReactElement } from 'react';

import { radius } from '../../theme/tokens';
import { IconDisc } from '../ui/IconDisc';
import { Picture } from '../ui/Picture';

type Props = { url: string | null; size?: number };

export function Avatar({ url, size = 40 }: Props): ReactElement {
  return url ? (
    <Picture url={url} style={{ width: size, height: size, borderRadius: radius.round }} />
  ) : (
    <IconDisc icon="person" accent="indigo" size={size} />
  );
}
