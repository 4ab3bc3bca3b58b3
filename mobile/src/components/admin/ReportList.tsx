import type { BugReport, QueuedReport } from '@fitness/domain/schemas/reports';
import type { PropsWithChildren, ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useNewReports, useScreenshot } from '../../hooks/reports/useReports';
import { useControl } from '../../hooks/rewards/useOperator';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/dates';
import { announce } from '../../services/toasts';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Headline } from '../ui/Headline';
import { PagedList } from '../ui/PagedList';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Unloaded } from '../ui/Unloaded';

function Screenshot({ id }: { id: string }): ReactElement {
  const query = useScreenshot(id);
  return query.data ? (
    <Image
      aria-label={t('reports.screenshot')}
      source={query.data}
      resizeMode="contain"
      style={styles.screenshot}
    />
  ) : (
    <Unloaded query={query} />
  );
}

export function ReportList({ children }: PropsWithChildren): ReactElement {
  const confirm = useControl('POST /admin/bug-reports/:id/confirm');
  const dismiss = useControl('POST /admin/bug-reports/:id/dismiss');
  const onError = ({ message }: Error): void => announce('error', message);
  const onSuccess = ({ coinsGranted }: BugReport): void =>
    announce(
      'success',
      t(coinsGranted > 0 ? 'reports.paid' : 'reports.unpaid', {
        coins: t('common.coins', { count: coinsGranted }),
      }),
    );
  const card = ({ id, memberName, createdAt, text, device, screenshotUrl }: QueuedReport): ReactElement => (
    <Card>
      <Headline icon="bug" accent="cyan" title={memberName} note={formatInstant(createdAt)} />
      <Text selectable>{text}</Text>
      <Text variant="note">{device}</Text>
      {screenshotUrl && <Screenshot id={id} />}
      <Row>
        <Button
          grow
          look="soft"
          label={t('reports.dismiss')}
          disabled={dismiss.isPending}
          onPress={() => dismiss.mutate({ params: { id } }, { onError })}
        />
        <Button
          grow
          label={t('reports.confirm')}
          disabled={confirm.isPending}
          onPress={() => confirm.mutate({ params: { id } }, { onSuccess, onError })}
        />
      </Row>
    </Card>
  );
  return (
    <PagedList
      pages={useNewReports()}
      render={card}
      blank={<Blank icon="bug-outline" title={t('reports.none')} />}
    >
      {children}
    </PagedList>
  );
}

const styles = StyleSheet.create({ screenshot: { height: 360 } });
