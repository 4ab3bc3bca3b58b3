import { GPS_TYPES, type GpsType } from '@fitness/domain/rules/route';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { LiveRecording } from '../../components/activities/LiveRecording';
import { RouteFigures } from '../../components/activities/RouteFigures';
import { PermissionGate } from '../../components/permissions/PermissionGate';
import { SyncNotice } from '../../components/progress/SyncNotice';
import { Button } from '../../components/ui/Button';
import { Dock } from '../../components/ui/Dock';
import { Failure } from '../../components/ui/Failure';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { Text } from '../../components/ui/Text';
import { useFinishRecording } from '../../hooks/activities/useActivities';
import { useRecording } from '../../hooks/activities/useRecording';
import { useJustShifted } from '../../hooks/useJustShifted';
import { t } from '../../i18n';
import { recorder } from '../../services/recorder';

type Props = { route: { params?: { type?: GpsType } } };

export function TrackerScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const [type, setType] = useState(GPS_TYPES.find((known) => known === route.params?.type) ?? 'walk');
  const recording = useRecording();
  const start = useMutation({ mutationFn: () => recorder.start(type) });
  const finish = useFinishRecording();
  const summary = finish.data;
  // Start, Finish and Done take each other's place.
  const justShown = useJustShifted([{ id: recording ? 'live' : summary ? 'summary' : 'ready' }]);

  if (recording) return <LiveRecording recording={recording} finish={finish} justShown={justShown} />;
  if (summary) {
    return (
      <>
        <Screen>
          {summary.discarded ? (
            <Notice accent="amber" text={t('tracker.discarded')} />
          ) : (
            <Notice
              accent="green"
              icon="checkmark-circle"
              text={t('tracker.saved', { type: t(`tracker.types.${summary.type}`) })}
            />
          )}
          <SyncNotice />
          <RouteFigures route={summary.route} seconds={summary.durationS} />
        </Screen>
        <Dock>
          <Button label={t('common.done')} disabled={justShown} onPress={() => navigation.goBack()} />
        </Dock>
      </>
    );
  }
  return (
    <PermissionGate name="location">
      <Screen>
        <Segments
          values={GPS_TYPES}
          value={type}
          labelOf={(value) => t(`tracker.types.${value}`)}
          onChange={setType}
        />
        <RouteFigures route={undefined} seconds={0} />
        {Platform.OS === 'web' && <Text variant="note">{t('tracker.keepOpen')}</Text>}
      </Screen>
      <Dock>
        <Failure of={start} />
        <Button label={t('tracker.start')} busy={start.isPending} onPress={() => start.mutate()} />
      </Dock>
    </PermissionGate>
  );
}
