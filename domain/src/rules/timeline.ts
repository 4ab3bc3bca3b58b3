import type { Instant } from './days.ts';
import type { Redemption } from '../schemas/rewards.ts';

export interface Milestone {
  step:
    | 'requested'
    | 'sent'
    | 'rejected'
    | 'cancelled'
    | 'reported'
    | 'answered'
    | 'replaced'
    | 'revealed'
    | 'used';
  at: Instant;
}

export function hasOpenProblem({
  reportedAt,
  answeredAt,
}: Pick<Redemption, 'reportedAt' | 'answeredAt'>): boolean {
  return reportedAt !== null && answeredAt === null;
}

/** What has happened to a request, oldest first. */
export function timelineOf(request: Redemption): Milestone[] {
  const ending = request.status === 'fulfilled' ? 'sent' : request.cancelled ? 'cancelled' : 'rejected';
  const steps: [Milestone['step'], Instant | null][] = [
    ['requested', request.createdAt],
    [ending, request.endedAt],
    ['reported', request.reportedAt],
    ['answered', request.answer === null ? null : request.answeredAt],
    ['replaced', request.replacedAt],
    ['revealed', request.revealedAt],
    ['used', request.usedAt],
  ];
  return steps
    .flatMap(([step, at]) => (at ? [{ step, at }] : []))
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}
