import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

type Props = { figures: [value: string, caption: string][] };

/** A few large numbers side by side, each over its caption. */
export function Figures({ figures }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      {figures.map(([value, caption]) => (
        <View key={caption} testID={`figure-${caption}`} style={styles.figure}>
          <Text variant="figure">{value}</Text>
          <Text variant="note" centred>
            {caption}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { flexGrow: 1, alignItems: 'center' },
});
