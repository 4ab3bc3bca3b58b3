import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import type { IconName } from '../../theme/kinds';
import { accents, radius, space, type Accent } from '../../theme/tokens';

type Props = { text: string; accent?: Accent; icon?: IconName };

export function Notice({ text, accent = 'red', icon = 'alert-circle' }: Props): ReactElement {
  return (
    <Row
      role={accent === 'red' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: accents[accent].tint }]}
    >
      <Icon name={icon} color={accents[accent].text} />
      <Text variant="note" color={accents[accent].text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { borderRadius: radius.button, padding: space.md } });
