import type { Instant } from '@fitness/domain/rules/days';

export type Clock = () => Instant;

export const systemClock: Clock = () => new Date().toISOString();
