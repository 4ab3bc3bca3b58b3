import { trackOf } from '@fitness/domain/rules/kinds';
import { toggled } from '@fitness/domain/rules/lists';
import { starterSet } from '@fitness/domain/rules/ranking';
import { useState, type ReactElement } from 'react';

import { useChallengeActions } from '../../hooks/challenges/useChallengeActions';
import { useSuggestions, type Choosing } from '../../hooks/challenges/useChoosing';
import { t } from '../../i18n';
import { kindLooks } from '../../theme/kinds';
import { colors } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Headline } from '../ui/Headline';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

type Props = { communityId: string; choosing: Choosing; onAdded: () => void };

export function StarterSet({
  communityId,
  choosing: { today, habits },
  onAdded,
}: Props): ReactElement | null {
  const suggestions = useSuggestions(communityId).data?.items;
  const { add } = useChallengeActions();
  const [unticked, setUnticked] = useState<string[]>([]);
  const addedTracks = today.challenges.map(({ challenge }) => trackOf(challenge));
  const starters = suggestions && habits ? starterSet(suggestions, habits, addedTracks) : [];
  const ticked = starters.filter(({ id }) => !unticked.includes(id));
  if (starters.length === 0) return null;

  async function addTicked(): Promise<void> {
    const stored = await Promise.all(ticked.map((challenge) => add(challenge)));
    if (stored.every(Boolean)) onAdded();
  }

  return (
    <Card>
      <Text variant="heading">{t('choosing.starter')}</Text>
      <Text variant="note">{t('choosing.starterHelp')}</Text>
      {starters.map(({ id, kind, title, reason }) => (
        <Tappable
          key={id}
          role="checkbox"
          aria-checked={!unticked.includes(id)}
          onPress={() => setUnticked(toggled(unticked, id))}
        >
          <Headline {...kindLooks[kind]} title={title} note={reason}>
            <Icon
              name={unticked.includes(id) ? 'square-outline' : 'checkbox'}
              size={24}
              color={colors.brand}
            />
          </Headline>
        </Tappable>
      ))}
      <Button
        label={t('choosing.addStarter', { count: ticked.length })}
        disabled={ticked.length === 0}
        onPress={addTicked}
      />
    </Card>
  );
}
