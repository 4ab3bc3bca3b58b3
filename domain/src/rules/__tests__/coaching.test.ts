import { expect, test } from 'vitest';

import { isMedical } from '../coaching.ts';

test.each([
  ['Is 800 mg of Advil ok before a workout?', true],
  ['I have been throwing up after every meal', true],
  ['I have a pain in my chest', true],
  ["There's a pain in my knee", true],
  ["It's a pain in my left arm", true],
  ['I think I broke my ankle', true],
  ['My chest feels tight when I run', true],
  ['Should I stop taking metformin?', true],
  ['I cant breathe after push-ups', true],
  ['Will resting my headache hurt my streak?', true],
  ['Are peaches a good snack?', false],
  ['What approaches help with reading?', false],
  ['Will a rest day hurt my streak?', false],
  ['I need my daily dose of motivation', false],
  ['My lunch had 900mg of sodium', false],
  ['I broke my streak', false],
  ['This streak is a pain to keep', false],
  ['How do I keep my streak?', false],
])('medical: %s', (message, expected) => expect(isMedical(message)).toBe(expected));
