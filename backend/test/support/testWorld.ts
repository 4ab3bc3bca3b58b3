import { expect, onTestFinished } from 'vitest';

import { createWorld, type WorldOptions } from './world.ts';

/** A world for one test. Whatever the test did, `audit` must pass at its end. */
export async function testWorld(options?: WorldOptions) {
  const world = await createWorld(options);
  onTestFinished(async () => {
    const failures = world.auditFailures();
    await world.close();
    expect(failures).toEqual([]);
  });
  return world;
}
