import { planOfDay } from '@fitness/domain/rules/dayPlan';
import type { ReactElement } from 'react';

import type { Choosing } from '../../hooks/challenges/useChoosing';
import { t } from '../../i18n';
import { countedIn, warnOfEmptyDays } from '../../i18n/fit';
import { accents } from '../../theme/tokens';
import { Bar } from '../ui/Bar';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Props = { choosing: Choosing; brief?: boolean };

/** `brief` keeps to the most pressing note, where there is little room. */
export function DaySummary({ choosing: { today, habits }, brief }: Props): ReactElement {
  const plan = planOfDay(today, habits);
  const coins = t('choosing.day.coins', { coins: plan.coins, cap: today.coinCap });
  const notes = [
    warnOfEmptyDays(plan),
    plan.overloaded && t('choosing.day.overloaded'),
    plan.overCap && t('choosing.day.overCap'),
    ...plan.overlaps.map(
      (group) =>
        group[0] &&
        t('choosing.day.overlap', {
          counted: countedIn(group[0]),
          titles: group
            .slice(0, -1)
            .map(({ title }) => title)
            .join(', '),
          last: group.at(-1)?.title ?? '',
        }),
    ),
  ].flatMap((note) => note || []);
  return (
    <>
      <Row spread>
        <Text variant="label">{t('choosing.day.total', { ...plan })}</Text>
        <Text variant="note">{coins}</Text>
      </Row>
      <Bar fraction={plan.coins / Math.max(1, today.coinCap)} accent="amber" label={coins} />
      {notes.slice(0, brief ? 1 : undefined).map((note) => (
        <Text key={note} variant="note" color={accents.amber.text} numberOfLines={brief ? 2 : undefined}>
          {note}
        </Text>
      ))}
    </>
  );
}
