import type { LedgerRow } from '@fitness/domain/schemas/coins';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { formatInstant } from '../../i18n/dates';
import { accents, colors, space } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Headline } from '../ui/Headline';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

type Props = { row: LedgerRow };

const LOOKS = {
  challenge: { icon: 'checkmark-circle', accent: 'green' },
  bug_report: { icon: 'bug', accent: 'cyan' },
  redemption: { icon: 'gift', accent: 'indigo' },
  refund: { icon: 'arrow-undo', accent: 'amber' },
} as const;

export function LedgerCard({
  row: { reason, title, delta, balance, withheld, createdAt },
}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Headline
        {...LOOKS[reason]}
        title={t(`coins.rows.${reason}`, { title })}
        note={formatInstant(createdAt)}
      >
        <View style={styles.amounts}>
          <Text
            variant="title"
            color={delta > 0 ? accents.green.text : colors.text}
          >{`${delta < 0 ? '−' : '+'}${Math.abs(delta).toLocaleString()}`}</Text>
          <Text variant="note">{t('coins.balance', { count: balance })}</Text>
        </View>
      </Headline>
      {withheld > 0 && (
        <Notice
          accent="amber"
          icon="speedometer"
          text={t('coins.capped', { coins: t('common.coins', { count: withheld }) })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md }, amounts: { alignItems: 'flex-end' } });
