import {
  countFrame,
  NO_PUSH_UPS,
  PUSH_UP_HINTS,
  type PoseFrame,
  type PushUpCount,
} from '@fitness/domain/rules/pushUps';
import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PoseOverlay } from '../../components/activities/PoseOverlay';
import { PermissionGate } from '../../components/permissions/PermissionGate';
import { Button } from '../../components/ui/Button';
import { DiscardGuard } from '../../components/ui/DiscardGuard';
import { Dock } from '../../components/ui/Dock';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useSavePushUps } from '../../hooks/activities/useActivities';
import { t } from '../../i18n';
import { PoseCamera } from '../../services/device/PoseCamera';
import { announce } from '../../services/toasts';
import { colors, radius } from '../../theme/tokens';

export function PushUpsScreen(): ReactElement {
  const navigation = useNavigation();
  const save = useSavePushUps();
  const [seen, setSeen] = useState<{ count: PushUpCount; frame?: PoseFrame }>({ count: NO_PUSH_UPS });
  const [error, setError] = useState<Error>();
  const [finished, setFinished] = useState(false);
  const onPose = useCallback(
    (frame: PoseFrame) => setSeen(({ count }) => ({ frame, count: countFrame(count, frame) })),
    [],
  );
  // A browser can refuse the lock, and then has none to release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { reps, hints } = seen.count;
  const notes = seen.frame
    ? PUSH_UP_HINTS.filter((hint) => hints[hint]).map((hint) => t(`pushUps.hints.${hint}`))
    : [t('pushUps.starting')];

  async function finish(): Promise<void> {
    setFinished(true);
    if (reps > 0 && !(await save(reps))) return setFinished(false);
    if (reps > 0) announce('success', t('pushUps.saved', { amount: t('pushUps.count', { count: reps }) }));
    navigation.goBack();
  }

  return (
    <PermissionGate name="camera">
      <Screen>
        <View style={styles.view}>
          {!error && !finished && <PoseCamera onPose={onPose} onError={setError} />}
          <PoseOverlay points={seen.frame?.points ?? null} />
        </View>
        <Text variant="display" centred aria-live="polite">
          <Text variant="figure" style={styles.count}>
            {reps}
          </Text>{' '}
          {t('pushUps.unit', { count: reps })}
        </Text>
        {error ? (
          <>
            <Notice text={t('pushUps.failed')} />
            <Button look="soft" label={t('common.retry')} onPress={() => setError(undefined)} />
          </>
        ) : (
          notes.map((note) => <Notice key={note} accent="amber" icon="body" text={note} />)
        )}
        <Text variant="note">{t('pushUps.help')}</Text>
      </Screen>
      <Dock>
        <Button label={t('tracker.finish')} busy={finished} onPress={finish} />
        <DiscardGuard unsaved={reps > 0 && !finished} />
      </Dock>
    </PermissionGate>
  );
}

const styles = StyleSheet.create({
  view: { aspectRatio: 1, borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.text },
  // Read from the floor, two metres away.
  count: { fontSize: 128 },
});
