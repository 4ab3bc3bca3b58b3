import { expect, test } from 'vitest';

import { badgeLevelsBetween, levelOf } from '../level.ts';
import { readTypedNumber } from '../numbers.ts';
import { measureRoute, movingSeconds, type Pause, type RoutePoint } from '../route.ts';
import { advanceStreak, NO_STREAK } from '../streak.ts';

test.each([
  ['93,5', false, { value: 93.5 }],
  [' 93.5 ', false, { value: 93.5 }],
  ['10,000', true, { value: 10_000 }],
  ['10.000', true, { value: 10_000 }],
  ['10\u202f000', true, { value: 10_000 }],
  ['1.234,5', false, { value: 1234.5 }],
  ['0,125', false, { value: 0.125 }],
  ['٢٠', true, { value: 20 }],
  ['1,234', false, { problem: 'ambiguous' }],
  ['1,2,3', false, { problem: 'notANumber' }],
  ['', true, { problem: 'notANumber' }],
  ['12.5', true, { problem: 'notWhole' }],
])('typed %j, whole: %s', (text, whole, expected) => {
  expect(readTypedNumber(text, { whole })).toEqual(expected);
});

test('levels follow the square root of XP, with a badge every fifth', () => {
  expect([0, 49, 50, 199, 200, 800].map(levelOf)).toEqual([1, 1, 2, 2, 3, 5]);
  expect(badgeLevelsBetween(4, 11)).toEqual([5, 10]);
});

test('an Elite freeze bridges one missed day a month, and adds nothing', () => {
  const streakOf = (days: string[], elite: boolean) =>
    days.reduce((streak, day) => advanceStreak(streak, `2027-03-${day}`, () => elite), NO_STREAK)
      .streakCurrent;
  expect([
    streakOf(['01', '03'], true),
    streakOf(['01', '03'], false),
    streakOf(['01', '03', '05'], true),
  ]).toEqual([2, 1, 1]);
});

const north = (metres: number, second: number): RoutePoint => [metres / 111_195, 0, second * 1000];

test('pause: what is covered during a pause is in neither distance nor time', () => {
  const points = Array.from({ length: 201 }, (_, step) => north(step * 10, step * 5));
  const pauses: Pause[] = [[250_000, 750_000]];
  const { distanceM, lines } = measureRoute('walk', points, pauses);
  expect([Math.round(distanceM), lines.length, movingSeconds(0, 1_000_000, pauses)]).toEqual([1000, 2, 500]);
});

test('standing still: jitter is no distance', () => {
  const points = Array.from({ length: 300 }, (_, second) => north(3 * Math.sin(second * 2), second));
  expect(measureRoute('walk', points, []).distanceM).toBe(0);
});
