import type { ComponentProps, ReactElement } from 'react';
import { Image } from 'react-native';

import { SERVER_URL } from '../../config/server';

type Props = { url: string; style: ComponentProps<typeof Image>['style'] };

/** An uploaded picture that decorates the words beside it. */
export function Picture({ url, style }: Props): ReactElement {
  return <Image aria-hidden source={{ uri: SERVER_URL + url }} resizeMode="cover" style={style} />;
}
