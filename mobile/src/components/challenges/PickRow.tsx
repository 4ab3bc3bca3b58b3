import { WEEKDAYS } from '@fitness/domain/rules/dayPlan';
import type { Today, TodayItem } from '@fitness/domain/schemas/progress';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { PhasePill } from './PhasePill';
import { Remover } from './Remover';
import { t } from '../../i18n';
import { formatTime, formatWeekday } from '../../i18n/dates';
import { kindLooks } from '../../theme/kinds';
import { colors, space } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Headline } from '../ui/Headline';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Tappable } from '../ui/Tappable';

type Props = { item: TodayItem; today: Today; index: number; onMove: (to: number) => void };

// A browser would take a finger on the handle for a scroll.
const NO_SCROLLING = { touchAction: 'none' } as ViewStyle;

export function PickRow({ item, today, index, onMove }: Props): ReactElement {
  const navigation = useNavigation();
  const drag = useReorderableDrag();
  const { challenge, weekdays, reminder } = item;
  const days =
    weekdays.length === WEEKDAYS.length
      ? t('choosing.manage.everyDay')
      : weekdays.map((day) => formatWeekday(day)).join(', ');
  const quiet = { ink: colors.muted, ground: colors.card };
  return (
    <Card style={styles.card}>
      <Row>
        <Tappable style={styles.wide} onPress={() => navigation.navigate('Challenge', { id: challenge.id })}>
          <Headline
            {...kindLooks[challenge.kind]}
            title={challenge.title}
            note={reminder ? `${days} · ${formatTime(reminder)}` : days}
          />
        </Tappable>
        <IconButton
          {...quiet}
          icon="reorder-three"
          label={t('choosing.manage.drag', challenge)}
          style={NO_SCROLLING}
          onPressIn={drag}
        />
      </Row>
      <Row style={styles.tools}>
        <PhasePill challenge={challenge} date={today.date} />
        <View style={styles.wide} />
        <IconButton
          {...quiet}
          icon="arrow-up"
          label={t('choosing.manage.up', challenge)}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          {...quiet}
          icon="arrow-down"
          label={t('choosing.manage.down', challenge)}
          disabled={index === today.challenges.length - 1}
          onPress={() => onMove(index + 1)}
        />
        <Remover item={item} today={today}>
          {(onPress) => (
            <IconButton
              {...quiet}
              once
              icon="trash-outline"
              label={t('challenges.removeNamed', challenge)}
              onPress={onPress}
            />
          )}
        </Remover>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginBottom: space.md, padding: space.md, paddingBottom: 0, gap: 0 },
  wide: { flex: 1 },
  tools: { gap: 0 },
});
