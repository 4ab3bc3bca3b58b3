import { isOnDay } from '@fitness/domain/rules/dayPlan';
import { instantAt, type Instant } from '@fitness/domain/rules/days';
import type { Today } from '@fitness/domain/schemas/progress';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { t } from '../../i18n';
import { notifications } from '../../services/device/notifications';
import { notifier } from '../../services/notifier';

/** Keeps the `Notifier` in step with today's open challenges that have a reminder. */
export function useReminders(today: Today | undefined): void {
  const due = today?.challenges.flatMap(({ challenge, reminder, completed, weekdays }) =>
    reminder && !completed && isOnDay({ weekdays }, today.date)
      ? [[instantAt(today.date, reminder, today.timezone), t('today.reminder', challenge)]]
      : [],
  );
  const { data: consent } = useQuery({
    queryKey: ['device', 'notifications'],
    queryFn: notifications.status,
    networkMode: 'always',
  });
  const schedule = JSON.stringify((consent === 'granted' && due) || []);
  useEffect(() => {
    const ahead = (JSON.parse(schedule) as [Instant, string][]).filter(
      ([time]) => Date.parse(time) > Date.now(),
    );
    const ids = ahead.map(([time, text]) => notifier.schedule(time, text));
    return () => ids.forEach((id) => notifier.cancel(id));
  }, [schedule]);
}
