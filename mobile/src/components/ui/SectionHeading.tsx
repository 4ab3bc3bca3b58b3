import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Row } from './Row';
import { Text } from './Text';

type Props = PropsWithChildren<{ title: string; link: string; onPress: () => void }>;

export function SectionHeading({ title, link, onPress, children }: Props): ReactElement {
  return (
    <Row spread>
      <Text variant="heading">{title}</Text>
      <Row style={styles.actions}>
        <Button look="plain" label={link} onPress={onPress} />
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { gap: 0 } });
