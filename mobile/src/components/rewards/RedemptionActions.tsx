import { hasOpenProblem } from '@fitness/domain/rules/timeline';
import type { Redemption } from '@fitness/domain/schemas/rewards';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCancel, useMarkUsed, useReportProblem } from '../../hooks/rewards/useRewards';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Failure } from '../ui/Failure';
import { PromptSheet } from '../ui/PromptSheet';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Props = { redemption: Redemption };

export function RedemptionActions({ redemption }: Props): ReactElement | null {
  const { id, title, status, usedAt, codesSent } = redemption;
  const [asking, setAsking] = useState(false);
  const cancel = useCancel();
  const markUsed = useMarkUsed();
  const report = useReportProblem();
  const params = { id };
  const close = (): void => setAsking(false);

  if (status === 'rejected') return null;
  if (status === 'pending') {
    return (
      <>
        <Button look="soft" label={t('wallet.cancel')} onPress={() => setAsking(true)} />
        {asking && (
          <ConfirmSheet
            title={t('wallet.cancelTitle', { title })}
            action={t('wallet.cancel')}
            status={cancel}
            onConfirm={() => cancel.mutate({ params }, { onSuccess: close })}
            onClose={close}
          >
            <Text>{t('wallet.cancelHelp', { coins: t('common.coins', { count: redemption.coins }) })}</Text>
          </ConfirmSheet>
        )}
      </>
    );
  }

  const reportLabel = t(codesSent > 0 ? 'wallet.report' : 'wallet.reportItem');
  return (
    <>
      <Failure of={markUsed} />
      <Row style={styles.actions}>
        {!hasOpenProblem(redemption) && (
          <Button grow look="soft" label={reportLabel} onPress={() => setAsking(true)} />
        )}
        {codesSent > 0 && (
          <Button
            grow
            look="soft"
            label={t(usedAt ? 'wallet.markUnused' : 'wallet.markUsed')}
            busy={markUsed.isPending}
            onPress={() => markUsed.mutate({ params, body: { used: !usedAt } })}
          />
        )}
      </Row>
      {asking && (
        <PromptSheet
          title={reportLabel}
          label={t('wallet.reportLabel')}
          action={t('wallet.reportSend')}
          status={report}
          onSubmit={(problem) => report.mutate({ params, body: { problem } }, { onSuccess: close })}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ actions: { alignItems: 'stretch' } });
