import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconDisc } from './IconDisc';
import { Row } from './Row';
import { Text } from './Text';
import type { IconName } from '../../theme/kinds';
import type { Accent } from '../../theme/tokens';

type Props = PropsWithChildren<{
  icon: IconName;
  accent: Accent;
  title: string;
  note: string;
  figure?: boolean;
}>;

/** A disc, two lines, and whatever goes on the right. */
export function Headline({ icon, accent, title, note, figure, children }: Props): ReactElement {
  return (
    <Row>
      <IconDisc icon={icon} accent={accent} />
      <View style={styles.lines}>
        <Text variant={figure ? 'figure' : 'title'}>{title}</Text>
        <Text variant="note">{note}</Text>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ lines: { flex: 1 } });
