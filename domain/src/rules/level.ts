const XP_SCALE = 50;
export const LEVELS_PER_BADGE = 5;

export function levelOf(xp: number): number {
  return Math.floor(Math.sqrt(xp / XP_SCALE)) + 1;
}

export function xpAtLevel(level: number): number {
  return XP_SCALE * (level - 1) ** 2;
}

export function levelProgress(xp: number): { level: number; fraction: number; xpToNext: number } {
  const level = levelOf(xp);
  const [floor, ceiling] = [xpAtLevel(level), xpAtLevel(level + 1)];
  return { level, fraction: (xp - floor) / (ceiling - floor), xpToNext: ceiling - xp };
}

/** The levels that carry a badge, above `from` and up to `to`. */
export function badgeLevelsBetween(from: number, to: number): number[] {
  const first = Math.floor(from / LEVELS_PER_BADGE) + 1;
  const count = Math.max(0, Math.floor(to / LEVELS_PER_BADGE) - first + 1);
  return Array.from({ length: count }, (_, index) => (first + index) * LEVELS_PER_BADGE);
}
