import type { Day, Instant } from '@fitness/domain/rules/days';

export function formatDay(
  day: Day,
  options: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short' },
): string {
  return new Date(day).toLocaleDateString(undefined, { ...options, timeZone: 'UTC' });
}

export function formatInstant(instant: Instant): string {
  return new Date(instant).toLocaleString(undefined, {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** `weekday` is 1 for Monday. */
export function formatWeekday(weekday: number, length: 'narrow' | 'short' | 'long' = 'short'): string {
  // 2024 began on a Monday.
  return formatDay(`2024-01-0${weekday}`, { weekday: length });
}

/** `time` is HH:mm. */
export function formatTime(time: string): string {
  return new Date(`2024-01-01T${time}Z`).toLocaleTimeString(undefined, {
    timeStyle: 'short',
    timeZone: 'UTC',
  });
}

/** As a stopwatch shows it: 4:05, or 1:04:05. */
export function formatSeconds(total: number): string {
  const [hours, minutes, seconds] = [total / 3600, (total / 60) % 60, total % 60].map(Math.floor);
  const padded = (part: number | undefined): string => String(part).padStart(2, '0');
  return hours ? `${hours}:${padded(minutes)}:${padded(seconds)}` : `${minutes}:${padded(seconds)}`;
}
