import type { Meal } from '@fitness/domain/rules/kinds';

/** What each way of adding a food is given. */
export interface EntryProps {
  meal: Meal;
  shown: boolean;
  /** Leaving would lose something, as `onDraft` was last told. */
  unsaved: boolean;
  onDraft(unsaved: boolean): void;
  onDone(): void;
}
