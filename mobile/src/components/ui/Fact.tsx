import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Row';
import { Text } from './Text';

type Props = { label: string; value: string };

export function Fact({ label, value }: Props): ReactElement {
  return (
    <Row spread>
      <Text variant="note" style={styles.label}>
        {label}
      </Text>
      <Text variant="label" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 0, maxWidth: '60%' },
  value: { textAlign: 'right' },
});
