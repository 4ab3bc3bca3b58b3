import { useReminders } from '../../hooks/challenges/useReminders';
import { useCompletionBuzz } from '../../hooks/progress/useCompletionBuzz';
import { useHealthSync } from '../../hooks/progress/useHealthSync';
import { useSettledAttempts } from '../../hooks/rewards/useRedeem';

/** What goes on behind every signed-in screen. */
export function Background(): null {
  useReminders();
  useSettledAttempts();
  useHealthSync();
  useCompletionBuzz();
  return null;
}
