import type { ComponentProps, ReactElement } from 'react';
import { Image } from 'react-native';

import { SERVER_URL } from '../../config/server';

type Props = { url: string } & Pick<ComponentProps<typeof Image>, 'style' | 'resizeMode'>;

/** An uploaded picture that decorates the words beside it. */
export function Picture({ url, ...rest }: Props): ReactElement {
  return <Image aria-hidden source={{ uri: SERVER_URL + url }} resizeMode="cover" {...rest} />;
}
