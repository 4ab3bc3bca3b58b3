import { COMFORTABLE_COUNT } from './dayPlan.ts';
import type { Day } from './days.ts';
import { fitOf, type Fit, type Goal } from './fit.ts';
import { KIND_NAMES, trackOf, type Kind } from './kinds.ts';
import { effortOf } from './tally.ts';
import type { Challenge } from '../schemas/challenges.ts';
import type { Habits } from '../schemas/progress.ts';

/** What ranking may know of a challenge. Its coins are left out, so that they can't sway it. */
export type Candidate = Goal &
  Pick<Challenge, 'communityId' | 'participantCount' | 'priceTier' | 'startDate'>;

export interface Chooser {
  today: Day;
  interests: readonly Kind[];
  habits: Habits;
  communityIds: readonly string[];
}

/** A goal that a beginner can meet, in each track's own measure. */
const GENTLE: Record<Exclude<Kind, 'custom'>, number> = {
  steps: 4000,
  workout: 10,
  run: 1700,
  walk: 1500,
  ride: 5000,
  pushups: 8,
  reading: 10,
  meditation: 5,
  nutrition: 50,
};
const WEIGHTS = { interest: 2, habit: 1, joined: 1, paid: -0.5, upcoming: -1, sameTrack: -3.5 };
const POPULAR_FROM = 10;

/** 1 for a beginner's goal, falling towards 0 above it. A custom goal has no scale to judge it by. */
function gentleness(candidate: Candidate): number {
  if (candidate.kind === 'custom') return 0.5;
  return Math.min(1, (candidate.unit === 'meals' ? 2 : GENTLE[candidate.kind]) / effortOf(candidate));
}

function fitScore(candidate: Candidate, fit: Fit): number {
  if (fit.label === 'unknown') return 2 * gentleness(candidate);
  // The nearer the goal is to the member's usual day, the better.
  const nearness = Math.min(candidate.goal / fit.typical, fit.typical / candidate.goal);
  return WEIGHTS.habit + { good: 2.5, easy: 1, stretch: -1 }[fit.label] + 2 * nearness;
}

function scoreOf(candidate: Candidate, chooser: Chooser): number {
  const joined = chooser.communityIds.includes(candidate.communityId);
  return (
    fitScore(candidate, fitOf(candidate, chooser.habits)) +
    Math.min(1, Math.log10(1 + candidate.participantCount) / 3) +
    (chooser.interests.includes(candidate.kind) ? WEIGHTS.interest : 0) +
    (joined ? WEIGHTS.joined : candidate.priceTier === 'free' ? 0 : WEIGHTS.paid) +
    (candidate.startDate > chooser.today ? WEIGHTS.upcoming : 0)
  );
}

function scored<Item extends Candidate>(
  candidates: readonly Item[],
  chooser: Chooser,
): { item: Item; score: number }[] {
  return candidates
    .map((item) => ({ item, score: scoreOf(item, chooser) }))
    .sort((a, b) => b.score - a.score || (a.item.id < b.item.id ? -1 : 1));
}

export function byBestFit<Item extends Candidate>(candidates: readonly Item[], chooser: Chooser): Item[] {
  return scored(candidates, chooser).map(({ item }) => item);
}

function reasonFor(candidate: Candidate, chooser: Chooser, addsVariety: boolean): string {
  const fit = fitOf(candidate, chooser.habits);
  const interest = KIND_NAMES[candidate.kind];
  const isGentle = fit.label === 'unknown' && gentleness(candidate) === 1;
  if (fit.label === 'good' || fit.label === 'easy')
    return `You reached this on ${fit.reached} of the last ${fit.days} days`;
  if (chooser.interests.includes(candidate.kind))
    return isGentle
      ? `A gentle start for your interest in ${interest}`
      : `Matches your interest in ${interest}`;
  if (isGentle) return 'A gentle goal to start with';
  if (candidate.participantCount >= POPULAR_FROM)
    return `${candidate.participantCount.toLocaleString('en')} people are taking part`;
  if (addsVariety) return 'Something different from your other challenges';
  return chooser.communityIds.includes(candidate.communityId)
    ? 'From one of your communities'
    : 'Something new to try';
}

/** The best few. A track that the member's day, or an earlier suggestion, already has is marked down. */
export function suggest<Item extends Candidate>(
  candidates: readonly Item[],
  chooser: Chooser,
  addedTracks: readonly string[],
  count: number,
): (Item & { reason: string })[] {
  // An easy goal beside one that the member already has would ask nothing new of them.
  let pool = scored(
    candidates.filter(
      (item) => !addedTracks.includes(trackOf(item)) || fitOf(item, chooser.habits).label !== 'easy',
    ),
    chooser,
  );
  const tracks = [...addedTracks];
  const chosen: (Item & { reason: string })[] = [];
  const varied = ({ item, score }: (typeof pool)[number]): number =>
    score + WEIGHTS.sameTrack * tracks.filter((track) => track === trackOf(item)).length;

  while (pool.length > 0 && chosen.length < count) {
    const { item } = pool.reduce((best, other) => (varied(other) > varied(best) ? other : best));
    chosen.push({
      ...item,
      reason: reasonFor(item, chooser, addedTracks.length > 0 && !addedTracks.includes(trackOf(item))),
    });
    tracks.push(trackOf(item));
    pool = pool.filter((other) => other.item.id !== item.id);
  }
  return chosen;
}

const STARTER_SIZE = 3;

/** Up to three that suit the member and can be done together: one of a track, no stretch, and no overload. */
export function starterSet<Item extends Candidate>(
  suggestions: readonly Item[],
  habits: Habits,
  addedTracks: readonly string[],
): Item[] {
  const tracks = new Set(addedTracks);
  return suggestions
    .filter(
      (item) =>
        fitOf(item, habits).label !== 'stretch' && !tracks.has(trackOf(item)) && tracks.add(trackOf(item)),
    )
    .slice(0, Math.max(0, Math.min(STARTER_SIZE, COMFORTABLE_COUNT - addedTracks.length)));
}
