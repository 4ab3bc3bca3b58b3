import { planOfDay, WEEKDAYS } from '@fitness/domain/rules/dayPlan';
import { toggled } from '@fitness/domain/rules/lists';
import type { Today, TodayItem } from '@fitness/domain/schemas/progress';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useChallengeActions } from '../../hooks/challenges/useChallengeActions';
import { t } from '../../i18n';
import { formatWeekday } from '../../i18n/dates';
import { warnOfEmptyDays } from '../../i18n/fit';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { TimeRow } from '../ui/TimeRow';

type Props = { item: TodayItem; today: Today };

export function PlanCard({ item: { challenge, weekdays, reminder }, today }: Props): ReactElement {
  const { plan } = useChallengeActions();
  const warning = warnOfEmptyDays(planOfDay(today, undefined));
  return (
    <Card>
      <Text variant="title">{t('choosing.manage.days')}</Text>
      <Row wrap style={styles.days}>
        {WEEKDAYS.map((day) => {
          const next = toggled(weekdays, day).sort();
          return (
            <Chip
              key={day}
              label={formatWeekday(day)}
              chosen={weekdays.includes(day)}
              disabled={next.length === 0}
              style={styles.day}
              onPress={() => plan(challenge, { weekdays: next })}
            />
          );
        })}
      </Row>
      <Text variant="note">{t('choosing.manage.daysHelp')}</Text>
      {warning && <Notice accent="amber" icon="flame" text={warning} />}
      <TimeRow
        label={t('choosing.manage.reminder')}
        time={reminder}
        onChange={(time) => plan(challenge, { reminder: time })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ days: { gap: 2 }, day: { paddingHorizontal: 0 } });
