import type { ReactElement } from 'react';

import { ChallengeCard } from './ChallengeCard';
import { useDismissal, useSuggestions, type Choosing } from '../../hooks/challenges/useChoosing';
import { t } from '../../i18n';
import { offerUndo } from '../../services/toasts';
import { Failure } from '../ui/Failure';
import { Text } from '../ui/Text';

type Props = { choosing: Choosing };

const SHOWN = 3;

export function Suggestions({ choosing }: Props): ReactElement {
  const suggestions = useSuggestions();
  const items = suggestions.data?.items.slice(0, SHOWN) ?? [];
  const dismiss = useDismissal('PUT');
  const restore = useDismissal('DELETE');
  const dismissWithUndo = (params: { id: string }): void =>
    dismiss.mutate(
      { params },
      { onSuccess: () => offerUndo(t('choosing.dismissed'), () => restore.mutate({ params })) },
    );
  if (items.length === 0) return <Failure of={suggestions} />;
  return (
    <>
      <Text variant="heading">{t('choosing.suggested')}</Text>
      <Failure of={dismiss} />
      <Failure of={restore} />
      {items.map(({ reason, ...challenge }) => (
        <ChallengeCard
          key={challenge.id}
          challenge={challenge}
          choosing={choosing}
          reason={reason}
          onDismiss={() => dismissWithUndo({ id: challenge.id })}
        />
      ))}
    </>
  );
}
