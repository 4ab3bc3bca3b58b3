import type { Challenge } from '@fitness/domain/schemas/challenges';
import { useState, type ReactElement } from 'react';

import { useChallengeActions } from '../../hooks/challenges/useChallengeActions';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Text } from '../ui/Text';

type Props = { challenge: Challenge; onRemoved: () => void };

export function RemoveButton({ challenge, onRemoved }: Props): ReactElement {
  const { remove } = useChallengeActions(challenge);
  const [asking, setAsking] = useState(false);

  async function confirm(): Promise<void> {
    setAsking(false);
    if (await remove()) onRemoved();
  }

  return (
    <>
      <Button look="danger" label={t('challenges.remove')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t('challenges.removeTitle', { title: challenge.title })}
          action={t('challenges.remove')}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        >
          <Text>{t('challenges.removeHelp')}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}
