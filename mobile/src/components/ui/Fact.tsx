import type { ReactElement } from 'react';

import { Row } from './Row';
import { Text } from './Text';

type Props = { label: string; value: string };

export function Fact({ label, value }: Props): ReactElement {
  return (
    <Row spread>
      <Text variant="note">{label}</Text>
      <Text variant="label">{value}</Text>
    </Row>
  );
}
