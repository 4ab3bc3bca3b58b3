import { HOUR_MS, MINUTE_MS } from './days.ts';
import type { LiveSession } from '../schemas/live.ts';

export const SESSION_KINDS = ['coach', 'workout', 'qa'] as const;
export const SESSION_STATUSES = ['scheduled', 'live', 'ended', 'cancelled'] as const;
export const DOORS_OPEN_MS = 10 * MINUTE_MS;
export const SESSION_LENGTH_MS = 3 * HOUR_MS;
export const MAX_LIVE_TEXT = 500;
const KEPT_MESSAGES = 100;

/** Why the server closed a connection. After any other code, the app reconnects. */
export const CLOSE_CODES = { signedOut: 4401, refused: 4403 } as const;

export interface Said {
  id: string;
  name: string;
  isHost: boolean;
  text: string;
}

export interface Question extends Said {
  votes: number;
  answer: string | null;
}

export interface Room {
  present: number;
  messages: Said[];
  questions: Question[];
  /** `endsAt` is in the server's epoch milliseconds. */
  timer: { seconds: number; endsAt: number } | null;
}

export type RoomEvent =
  | ({ type: 'chat' | 'question' } & Said)
  | { type: 'upvote'; id: string }
  | { type: 'answer'; id: string; text: string }
  | { type: 'timer_start'; seconds: number; endsAt: number }
  | { type: 'join' | 'leave'; name: string; present: number };

/** A joiner first gets the room as it stands, with the server's time to set the countdown by. */
export type ServerMessage =
  RoomEvent | { type: 'state'; room: Room; now: number } | { type: 'refusal'; detail: string };

export const EMPTY_ROOM: Room = { present: 0, messages: [], questions: [], timer: null };

/** The server and every phone keep the room with this one function. */
export function applyRoomEvent(room: Room, event: RoomEvent): Room {
  const changing = (id: string, change: (question: Question) => Partial<Question>): Room => ({
    ...room,
    questions: room.questions.map((question) =>
      question.id === id ? { ...question, ...change(question) } : question,
    ),
  });
  switch (event.type) {
    case 'chat':
      return { ...room, messages: [...room.messages, event].slice(-KEPT_MESSAGES) };
    case 'question':
      return { ...room, questions: [...room.questions, { ...event, votes: 0, answer: null }] };
    case 'upvote':
      return changing(event.id, ({ votes }) => ({ votes: votes + 1 }));
    case 'answer':
      return changing(event.id, () => ({ answer: event.text }));
    case 'timer_start':
      return { ...room, timer: { seconds: event.seconds, endsAt: event.endsAt } };
    default:
      return { ...room, present: event.present };
  }
}

export function isOpenAt(
  { startsAt, status }: Pick<LiveSession, 'startsAt' | 'status'>,
  now: number,
): boolean {
  const sinceStart = now - Date.parse(startsAt);
  return (
    status !== 'cancelled' &&
    status !== 'ended' &&
    sinceStart >= -DOORS_OPEN_MS &&
    sinceStart < SESSION_LENGTH_MS
  );
}
