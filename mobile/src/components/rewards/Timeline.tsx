import { timelineOf } from '@fitness/domain/rules/timeline';
import type { Redemption } from '@fitness/domain/schemas/rewards';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { formatInstant } from '../../i18n/dates';
import { accents, colors, space } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Props = { redemption: Redemption };

export function Timeline({ redemption }: Props): ReactElement {
  return (
    <View style={styles.steps}>
      {timelineOf(redemption).map(({ step, at }) => (
        <Row key={step} style={styles.step}>
          <Icon size={16} {...(step === 'rejected' || step === 'cancelled' ? STOPPED : PASSED)} />
          <Text variant="note" color={colors.text} style={styles.name}>
            {t(`wallet.steps.${step}`)}
          </Text>
          <Text variant="note">{formatInstant(at)}</Text>
        </Row>
      ))}
      {redemption.status === 'pending' && (
        <Row style={styles.step}>
          <Icon size={16} name="time" color={accents.amber.bright} />
          <Text variant="note">{t('wallet.inReview')}</Text>
        </Row>
      )}
    </View>
  );
}

const PASSED = { name: 'checkmark-circle', color: accents.green.bright } as const;
const STOPPED = { name: 'close-circle', color: accents.red.bright } as const;
const styles = StyleSheet.create({ steps: { gap: space.xs }, step: { gap: space.sm }, name: { flex: 1 } });
