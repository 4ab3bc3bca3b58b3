import type { GpsType } from '@fitness/domain/rules/route';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import type { Log } from '@fitness/domain/schemas/progress';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LogCard } from './LogCard';
import { useHealthSync } from '../../hooks/progress/useHealthSync';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

type Props = { challenge: Challenge; logs: Log[] };

/** The way to make progress on this kind of challenge. */
export function TrackingControl({ challenge, logs }: Props): ReactElement {
  const navigation = useNavigation();
  const health = useHealthSync();
  const { kind, source } = challenge;
  const start = t('challenges.startTracking');

  if (source === 'gps')
    return <Button label={start} onPress={() => navigation.navigate('Tracker', { type: kind as GpsType })} />;
  if (source === 'camera') return <Button label={start} onPress={() => navigation.navigate('PushUps')} />;
  if (source === 'food')
    return <Button label={t('food.title')} onPress={() => navigation.navigate('Food')} />;
  return (
    <>
      {source === 'health' && health && health !== 'synced' && (
        <Notice accent="blue" icon="information-circle" text={t(`permissions.health.${health}`)} />
      )}
      <LogCard challenge={challenge} logs={logs} />
    </>
  );
}
