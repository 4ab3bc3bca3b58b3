import { instantAt } from '@fitness/domain/rules/days';
import { SESSION_KINDS } from '@fitness/domain/rules/liveRoom';
import { readTypedTime } from '@fitness/domain/rules/typedTime';
import { dayInput } from '@fitness/domain/schemas/fields';
import { sessionInput } from '@fitness/domain/schemas/live';
import type { Today } from '@fitness/domain/schemas/progress';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { besideField } from '../../hooks/besideField';
import { useSchedule } from '../../hooks/live/useLive';
import { t } from '../../i18n';
import { BoundChoices } from '../ui/BoundChoices';
import { BoundField } from '../ui/BoundField';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Text } from '../ui/Text';

type Props = { communityId: string; today: Today; onClose: () => void };

const FORM = sessionInput.omit({ startsAt: true }).extend({
  date: dayInput,
  time: z
    .string()
    .transform(readTypedTime)
    .pipe(z.string(t('common.notATime'))),
});

export function ScheduleSheet({ communityId: id, today, onClose }: Props): ReactElement {
  const schedule = useSchedule();
  const [clientId] = useState(randomUUID);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(FORM),
    defaultValues: { title: '', kind: 'coach' as const, date: today.date, time: '' },
  });
  const submit = handleSubmit(({ date, time, ...rest }) =>
    schedule.mutate(
      { params: { id }, body: { ...rest, clientId, startsAt: instantAt(date, time, today.timezone) } },
      {
        onSuccess: onClose,
        onError: besideField(schedule, ['startsAt'], (_, error) =>
          setError(date < today.date ? 'date' : 'time', error),
        ),
      },
    ),
  );
  return (
    <ConfirmSheet
      title={t('live.schedule')}
      action={t('common.save')}
      status={schedule}
      unsaved={formState.isDirty}
      onConfirm={() => submit()}
      onClose={onClose}
    >
      <BoundChoices
        control={control}
        name="kind"
        values={SESSION_KINDS}
        labelOf={(kind) => t(`live.kinds.${kind}`)}
      />
      {(['title', 'date', 'time'] as const).map((name) => (
        <BoundField key={name} control={control} name={name} label={t(`live.fields.${name}`)} />
      ))}
      <Text variant="note">{t('live.scheduleHelp', { zone: today.timezone })}</Text>
    </ConfirmSheet>
  );
}
