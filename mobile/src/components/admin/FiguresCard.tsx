import type { ProgrammeFigures } from '@fitness/domain/schemas/programme';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { formatMoney } from '../../i18n/money';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Text } from '../ui/Text';

type Props = { figures: ProgrammeFigures };

function describeWait(minutes: number | null): string {
  if (minutes === null) return t('admin.control.nothingSent');
  return minutes < 120
    ? t('admin.control.minutes', { count: Math.round(minutes) })
    : t('admin.control.hours', { count: Math.round(minutes / 60) });
}

export function FiguresCard({ figures }: Props): ReactElement {
  return (
    <Card>
      <Fact label={t('admin.control.outstanding')} value={figures.coinsOutstanding.toLocaleString()} />
      {figures.faceValues.flatMap(({ currency: code, pending, delivered }) => [
        <Fact
          key={`pending ${code}`}
          label={t('admin.control.pendingValue', { code })}
          value={formatMoney(pending, code)}
        />,
        <Fact
          key={`delivered ${code}`}
          label={t('admin.control.deliveredValue', { code })}
          value={formatMoney(delivered, code)}
        />,
      ])}
      <Fact label={t('admin.control.problems')} value={figures.problems.toLocaleString()} />
      <Fact label={t('admin.control.timeToFulfil')} value={describeWait(figures.medianMinutesToFulfil)} />
      {figures.lowStock.length > 0 && <Text variant="title">{t('admin.control.lowStock')}</Text>}
      {figures.lowStock.map(({ id, title, stock }) => (
        <Fact key={id} label={title} value={t('admin.catalog.stock', { count: stock })} />
      ))}
    </Card>
  );
}
