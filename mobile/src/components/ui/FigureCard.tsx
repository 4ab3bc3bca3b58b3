import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Headline } from './Headline';
import type { IconName } from '../../theme/kinds';
import { space, type Accent } from '../../theme/tokens';

type Props = { icon: IconName; accent: Accent; value: number; caption: string };

export function FigureCard({ value, caption, ...disc }: Props): ReactElement {
  return (
    <Card style={styles.card} testID={`figure-${caption}`}>
      <Headline {...disc} figure title={value.toLocaleString()} note={caption} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, padding: space.md } });
