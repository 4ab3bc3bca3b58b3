import type { Redemption } from '@fitness/domain/schemas/rewards';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useReveal } from '../../hooks/rewards/useRewards';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/dates';
import { announce } from '../../services/toasts';
import { colors, radius, space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Headline } from '../ui/Headline';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Props = { redemption: Redemption };

const STATUS_LOOKS = {
  pending: { accent: 'amber', icon: 'time' },
  fulfilled: { accent: 'green', icon: 'checkmark' },
  rejected: { accent: 'red', icon: 'close' },
} as const;

export function RedemptionCard({ redemption }: Props): ReactElement {
  const { id, title, status, note, reason, createdAt } = redemption;
  const reveal = useReveal();
  const code = reveal.data?.code;
  const coins = t('common.coins', { count: redemption.coins });
  const hasCode = status === 'fulfilled' && (redemption.kind === 'gift_card' || note === null);
  const copy = (text: string): Promise<void> =>
    setStringAsync(text).then((copied) => void (copied && announce('success', t('rewards.copied'))));
  return (
    <Card>
      <Headline
        icon="gift"
        accent="indigo"
        title={title}
        note={
          status === 'rejected' ? t('rewards.refunded', { coins }) : `${coins} · ${formatInstant(createdAt)}`
        }
      >
        <Pill {...STATUS_LOOKS[status]} label={t(`rewards.status.${status}`)} />
      </Headline>
      {(reason ?? note) && <Text variant="note">{reason ?? note}</Text>}
      {reveal.error && <Notice text={reveal.error.message} />}
      {hasCode && !code && (
        <Button
          look="soft"
          label={t('rewards.showCode')}
          busy={reveal.isPending}
          onPress={() => reveal.mutate({ params: { id } })}
        />
      )}
      {code && (
        <Row spread style={styles.code}>
          <Text variant="title" selectable>
            {code}
          </Text>
          <IconButton
            icon="copy-outline"
            label={t('rewards.copy')}
            ground={colors.inset}
            onPress={() => copy(code)}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { backgroundColor: colors.inset, borderRadius: radius.button, paddingLeft: space.md },
});
