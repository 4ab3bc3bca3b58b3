import { isOnDay } from '@fitness/domain/rules/dayPlan';
import { levelProgress } from '@fitness/domain/rules/level';
import type { User } from '@fitness/domain/schemas/accounts';
import type { Today } from '@fitness/domain/schemas/progress';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { formatDay } from '../../i18n/dates';
import { accents, colors } from '../../theme/tokens';
import { Bar } from '../ui/Bar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Props = { today: Today; user: User };

export function DayCard({ today, user }: Props): ReactElement {
  const { level, fraction, xpToNext } = levelProgress(user.xp);
  const due = today.challenges.filter((item) => isOnDay(item, today.date));
  const done = due.filter(({ completed }) => completed).length;
  const ink = accents.amber.text;
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name="sunny" size={24} color={accents.amber.bright} />
        <View style={styles.lines}>
          <Text variant="heading" color={ink}>
            {formatDay(today.date, { weekday: 'long', day: 'numeric', month: 'short' })}
          </Text>
          {due.length > 0 && (
            <Text variant="note" color={ink}>
              {t('today.done', { done, total: due.length })}
            </Text>
          )}
        </View>
        <Pill accent="orange" icon="flame" label={t('today.streak', { count: user.streakCurrent })} />
      </Row>
      <Row spread>
        <Text variant="note" color={ink}>
          {t('accounts.level', { level })}
        </Text>
        <Text variant="note" color={ink}>
          {t('today.toNextLevel', { xp: xpToNext, level: level + 1 })}
        </Text>
      </Row>
      <Bar fraction={fraction} accent="amber" track={colors.card} label={t('accounts.level', { level })} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { backgroundColor: accents.amber.tint }, lines: { flex: 1 } });
