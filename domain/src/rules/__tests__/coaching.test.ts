import { expect, test } from 'vitest';

import { isMedical } from '../coaching.ts';

test.each([
  ['Is 800 mg of Advil ok before a workout?', true],
  ['I have been throwing up after every meal', true],
  ['I have a pain in my chest', true],
  ["There's a pain in my knee", true],
  ['This streak is a pain to keep', false],
  ['How do I keep my streak?', false],
])('medical: %s', (message, expected) => expect(isMedical(message)).toBe(expected));
