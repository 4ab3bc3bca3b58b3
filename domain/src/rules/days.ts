import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { memoised } from './memo.ts';

/** A calendar day, `YYYY-MM-DD`. Days compare as strings. */
export type Day = string;
/** A moment as `Date.toISOString` writes it. Instants compare as strings. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const formatters = new Map<string, Intl.DateTimeFormat>();

// Building a formatter costs a hundred times more than using one.
function formatterFor(zone: string): Intl.DateTimeFormat {
  const key = zone.toLowerCase();
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formatters.set(key, formatter);
  }
  return formatter;
}

export function isTimeZone(zone: string): boolean {
  try {
    formatterFor(zone);
    return true;
  } catch {
    return false;
  }
}

// Nearly every request asks about the same few days, and each answer costs as much as a query.
const dayAtMinute = memoised((zone, minute: number): Day => {
  const [month, day, year] = formatterFor(zone)
    .format(minute * MINUTE_MS)
    .split('/');
  return `${year}-${month}-${day}`;
});

export function dayOf(instant: Instant, zone: string): Day {
  return dayAtMinute(zone, Math.floor(Date.parse(instant) / MINUTE_MS));
}

export const shiftDay = memoised((day: Day, days: number): Day =>
  formatISO(addDays(parseISO(day), days), { representation: 'date' }),
);

export const daysBetween = memoised((from: Day, to: Day): number =>
  differenceInCalendarDays(parseISO(to), parseISO(from)),
);

/** The `count` days that end with `last`, oldest first. */
export function daysEnding(last: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, index) => shiftDay(last, index - count + 1));
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

export function mondayOf(day: Day): Day {
  return shiftDay(day, 1 - weekdayOf(day));
}

export function monthOf(day: Day): string {
  return day.slice(0, 7);
}

/** The `count` months that end with that of `day`, oldest first. */
export function monthsEnding(day: Day, count: number): string[] {
  const month = monthOf(day);
  return count === 1 ? [month] : [...monthsEnding(shiftDay(`${month}-01`, -1), count - 1), month];
}

/** When a zone's clocks show `time`, written HH:mm, on `day`. */
export function instantAt(day: Day, time: string, zone: string): Instant {
  const [year = 0, month = 1, date = 1, hours = 0, minutes = 0] = `${day}-${time}`.split(/[-:]/).map(Number);
  return new Date(new TZDate(year, month - 1, date, hours, minutes, zone).getTime()).toISOString();
}

export function monthAfter(instant: Instant): Instant {
  return new Date(addMonths(new TZDate(instant, 'UTC'), 1).getTime()).toISOString();
}

export function shiftInstant(instant: Instant, milliseconds: number): Instant {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}

export function earliest(first: Instant, second: Instant): Instant {
  return first < second ? first : second;
}

export function latest(first: Instant, second: Instant): Instant {
  return first > second ? first : second;
}
