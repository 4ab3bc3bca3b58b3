import type { Today, TodayItem } from '@fitness/domain/schemas/progress';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useChallengeActions } from '../../hooks/challenges/useChallengeActions';
import { t } from '../../i18n';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Text } from '../ui/Text';

type Props = { item: TodayItem; today: Today; children: (onPress: () => void) => ReactNode };

/** Removes at once, with an Undo, but asks first about the last running challenge. */
export function Remover({ item, today, children }: Props): ReactElement {
  const { remove } = useChallengeActions();
  const [asking, setAsking] = useState(false);
  const isLast = today.challenges.length === 1 && today.challenges[0]?.challengeId === item.challengeId;
  const confirm = (): void => {
    setAsking(false);
    void remove(item);
  };
  return (
    <>
      {children(isLast ? () => setAsking(true) : confirm)}
      {asking && (
        <ConfirmSheet
          title={t('choosing.manage.lastTitle')}
          action={t('challenges.remove')}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        >
          <Text>{t('choosing.manage.lastHelp', item.challenge)}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}
