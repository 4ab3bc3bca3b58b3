import { MAX_PAUSES } from '@fitness/domain/rules/route';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { RouteFigures } from './RouteFigures';
import { useFinishRecording } from '../../hooks/activities/useActivities';
import { useNow } from '../../hooks/useNow';
import { usePermission } from '../../hooks/usePermission';
import { t } from '../../i18n';
import { recorder, secondsOf } from '../../services/recorder';
import type { Recording } from '../../stores/recordingStore';
import { SettingsButton } from '../permissions/SettingsButton';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Dock } from '../ui/Dock';
import { Failure } from '../ui/Failure';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

type Props = { recording: Recording; finish: ReturnType<typeof useFinishRecording>; justShown: boolean };

export function LiveRecording({ recording, finish, justShown }: Props): ReactElement {
  const now = useNow(1000);
  const [discarding, setDiscarding] = useState(false);
  const isPaused = recording.pausedAt !== null;
  const location = usePermission('location');
  const toggle = useMutation({
    mutationFn: () => (isPaused ? location.request().then(recorder.resume) : recorder.pause()),
  });
  const note = recording.weakSignal
    ? t('tracker.weak')
    : recording.points.length === 0 && t('tracker.waiting');
  return (
    <>
      <Screen>
        <Text variant="heading" centred>
          {t(isPaused ? 'tracker.pausedAs' : 'tracker.recordingAs', {
            type: t(`tracker.types.${recording.type}`),
          })}
        </Text>
        {recording.lostLocation && (
          <>
            <Notice icon="navigate" text={t('tracker.lostHelp')} />
            <SettingsButton />
          </>
        )}
        <RouteFigures route={recording.route} seconds={secondsOf(recording, now)} />
        {note && !isPaused && <Notice accent="amber" icon="navigate" text={note} />}
        {isPaused && (
          <Button look="danger" label={t('tracker.discard')} onPress={() => setDiscarding(true)} />
        )}
      </Screen>
      <Dock>
        <Failure of={toggle} />
        <Failure of={finish} />
        <Row>
          <Button
            grow
            look="soft"
            label={t(isPaused ? 'tracker.resume' : 'tracker.pause')}
            disabled={justShown || recording.pauses.length >= MAX_PAUSES}
            onPress={() => toggle.mutate()}
          />
          <Button
            grow
            label={t('tracker.finish')}
            busy={finish.isPending}
            disabled={justShown}
            onPress={() => finish.mutate()}
          />
        </Row>
      </Dock>
      {discarding && (
        <ConfirmSheet
          title={t('tracker.discardTitle')}
          action={t('tracker.discard')}
          onConfirm={recorder.discard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </>
  );
}
