import { isOnDay } from '@fitness/domain/rules/dayPlan';
import { instantAt, type Instant } from '@fitness/domain/rules/days';
import type { User } from '@fitness/domain/schemas/accounts';
import type { Today } from '@fitness/domain/schemas/progress';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { t } from '../../i18n';
import { notifications } from '../../services/device/notifications';
import { notifier } from '../../services/notifier';
import { useProfile } from '../accounts/useProfile';
import { useToday } from '../progress/useToday';

function remindersOf(
  { challenges, date, timezone, paidChallengeIds }: Today,
  user: User,
): [at: Instant, text: string][] {
  const open = challenges.filter((item) => !item.completed && isOnDay(item, date));
  const atRisk = user.streakCurrent > 0 && paidChallengeIds.length === 0;
  const times: [string | null, string][] = [
    ...open.map(({ reminder, challenge }): [string | null, string] => [
      reminder,
      t('today.reminder', challenge),
    ]),
    [open.length > 0 ? user.morningReminder : null, t('settings.morningText')],
    [atRisk ? user.streakReminder : null, t('settings.streakText')],
  ];
  return times.flatMap(([time, text]) => (time ? [[instantAt(date, time, timezone), text]] : []));
}

/** Keeps the `Notifier` in step with what is still open today. */
export function useReminders(): void {
  const { today } = useToday();
  const user = useProfile().data;
  const { data: consent } = useQuery({
    queryKey: ['device', 'notifications'],
    queryFn: notifications.status,
    networkMode: 'always',
  });
  const schedule = JSON.stringify(consent === 'granted' && today && user ? remindersOf(today, user) : []);
  useEffect(() => {
    const ahead = (JSON.parse(schedule) as [Instant, string][]).filter(
      ([time]) => Date.parse(time) > Date.now(),
    );
    const ids = ahead.map(([time, text]) => notifier.schedule(time, text));
    return () => ids.forEach((id) => notifier.cancel(id));
  }, [schedule]);
}
