import type { ReactElement } from 'react';

import { ChallengeCard } from './ChallengeCard';
import { useDismiss, useSuggestions, type Choosing } from '../../hooks/challenges/useChoosing';
import { t } from '../../i18n';
import { Failure } from '../ui/Failure';
import { Text } from '../ui/Text';

type Props = { choosing: Choosing };

const SHOWN = 3;

export function Suggestions({ choosing }: Props): ReactElement | null {
  const items = useSuggestions().data?.items.slice(0, SHOWN) ?? [];
  const dismiss = useDismiss();
  if (items.length === 0) return null;
  return (
    <>
      <Text variant="heading">{t('choosing.suggested')}</Text>
      <Failure of={dismiss} />
      {items.map(({ reason, ...challenge }) => (
        <ChallengeCard
          key={challenge.id}
          challenge={challenge}
          choosing={choosing}
          reason={reason}
          onDismiss={() => dismiss.mutate({ params: { id: challenge.id } })}
        />
      ))}
    </>
  );
}
