import { useReminders } from '../../hooks/challenges/useReminders';
import { useHealthSync } from '../../hooks/progress/useHealthSync';
import { useToday } from '../../hooks/progress/useToday';
import { useSettledAttempts } from '../../hooks/rewards/useRedeem';

/** What goes on behind every signed-in screen. */
export function Background(): null {
  useReminders(useToday().today);
  useSettledAttempts();
  useHealthSync();
  return null;
}
