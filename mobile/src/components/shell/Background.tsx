import { useReminders } from '../../hooks/challenges/useReminders';
import { useHealthSync } from '../../hooks/progress/useHealthSync';
import { useSettledAttempts } from '../../hooks/rewards/useRedeem';

/** What goes on behind every signed-in screen. */
export function Background(): null {
  useReminders();
  useSettledAttempts();
  useHealthSync();
  return null;
}
