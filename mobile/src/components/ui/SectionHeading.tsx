import type { ReactElement } from 'react';

import { Button } from './Button';
import { Row } from './Row';
import { Text } from './Text';

type Props = { title: string; link: string; onPress: () => void };

export function SectionHeading({ title, link, onPress }: Props): ReactElement {
  return (
    <Row spread>
      <Text variant="heading">{title}</Text>
      <Button look="plain" label={link} onPress={onPress} />
    </Row>
  );
}
