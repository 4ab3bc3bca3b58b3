import { trackOf } from '@fitness/domain/rules/kinds';
import { toggled } from '@fitness/domain/rules/lists';
import { starterSet } from '@fitness/domain/rules/ranking';
import type { Suggestion } from '@fitness/domain/schemas/challenges';
import { useState } from 'react';

import { useSuggestions, type Choosing } from './useChoosing';

export interface Starters {
  offered: Suggestion[];
  ticked: Suggestion[];
  toggle(id: string): void;
}

/** Empty unless a community has just been joined. */
export function useStarterSet(joinedId: string | undefined, { today, habits }: Choosing): Starters {
  const suggestions = useSuggestions(joinedId).data?.items;
  const [unticked, setUnticked] = useState<string[]>([]);
  const addedTracks = today.challenges.map(({ challenge }) => trackOf(challenge));
  const offered = joinedId && suggestions && habits ? starterSet(suggestions, habits, addedTracks) : [];

  return {
    offered,
    ticked: offered.filter(({ id }) => !unticked.includes(id)),
    toggle: (id) => setUnticked(toggled(unticked, id)),
  };
}
