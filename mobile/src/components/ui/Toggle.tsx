import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { accents, colors, radius } from '../../theme/tokens';

type Props = { label: string; on: boolean; busy?: boolean; onChange: (on: boolean) => void };

export function Toggle({ label, on, busy, onChange }: Props): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-checked={on}
      aria-label={label}
      disabled={busy}
      onPress={() => onChange(!on)}
    >
      <Row spread>
        <Text>{label}</Text>
        <View style={[styles.track, on && styles.on]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: accents.grey.bright },
  on: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.card },
});
