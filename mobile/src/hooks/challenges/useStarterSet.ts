import { trackOf } from '@fitness/domain/rules/kinds';
import { toggled } from '@fitness/domain/rules/lists';
import { starterSet } from '@fitness/domain/rules/ranking';
import type { Suggestion } from '@fitness/domain/schemas/challenges';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useHabits, useSuggestions, type Choosing } from './useChoosing';

export interface Starters {
  offered: Suggestion[];
  ticked: Suggestion[];
  toggle(id: string): void;
  /** The read that the set still waits for. */
  awaited: UseQueryResult | undefined;
}

/** Empty unless a community has just been joined. */
export function useStarterSet(joinedId: string | undefined, { today, habits }: Choosing): Starters {
  const reads = [useSuggestions(joinedId), useHabits()] as const;
  const suggestions = reads[0].data?.items;
  const [unticked, setUnticked] = useState<string[]>([]);
  const addedTracks = today.challenges.map(({ challenge }) => trackOf(challenge));
  const offered = joinedId && suggestions && habits ? starterSet(suggestions, habits, addedTracks) : [];

  return {
    offered,
    awaited: joinedId ? reads.find(({ data }) => !data) : undefined,
    ticked: offered.filter(({ id }) => !unticked.includes(id)),
    toggle: (id) => setUnticked(toggled(unticked, id)),
  };
}
