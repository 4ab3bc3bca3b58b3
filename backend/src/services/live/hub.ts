import {
  applyRoomEvent,
  CLOSE_CODES,
  EMPTY_ROOM,
  isOpenAt,
  type Room,
  type RoomEvent,
  type ServerMessage,
} from '@fitness/domain/rules/liveRoom';
import type { ClientMessage } from '@fitness/domain/schemas/live';

import { Problem } from '../../core/errors.ts';
import { newId } from '../../core/ids.ts';
import type { Store } from '../context.ts';
import { admitToRoom, readSession } from './sessions.ts';

export interface Peer {
  send(text: string): void;
  close(code: number, reason: string): void;
}

interface Seat {
  peer: Peer;
  channel: string;
  token: string;
  userId: string;
  name: string;
}

interface OpenRoom {
  state: Room;
  seats: Set<Seat>;
  /** When each member's latest messages came. */
  recent: Map<string, number[]>;
}

const SERVER_FAULT = 1011;
const MAX_PRESENT = 1000;
const SEATS_A_MEMBER = 3;
const MAX_QUESTIONS = 200;
const BURST = { messages: 10, withinMs: 10_000 };

const peopleIn = ({ seats }: OpenRoom): number => new Set([...seats].map(({ userId }) => userId)).size;

/** The rooms of this process. They live in memory, so a restart empties them. */
export class LiveHub {
  private readonly rooms = new Map<string, OpenRoom>();
  private readonly seats = new Map<Peer, Seat>();

  constructor(
    private readonly store: Store,
    private readonly logFault: (error: unknown) => void,
  ) {}

  isSeated(peer: Peer): boolean {
    return this.seats.has(peer);
  }

  receive(peer: Peer, channel: string, message: ClientMessage): void {
    const seat = this.seats.get(peer);
    this.orEject(peer, () => {
      if (message.type === 'leave') return peer.close(1000, '');
      if (message.type === 'join') return seat ? undefined : this.join(peer, channel, message.token);
      if (!seat) throw new Problem(401, 'signed_out', 'Join first.');
      this.speak(seat, message);
    });
  }

  leave(peer: Peer): void {
    const seat = this.seats.get(peer);
    if (!seat) return;
    const room = this.roomOf(seat.channel);
    this.seats.delete(peer);
    room.seats.delete(seat);
    this.broadcast(room, { type: 'leave', name: seat.name, present: peopleIn(room) });
  }

  /** Shows out whoever may no longer be here, and forgets the rooms that are over. */
  sweep(): void {
    for (const { peer, channel, token } of this.seats.values())
      this.orEject(peer, () => void this.store.read((ctx) => admitToRoom(ctx, channel, token)));
    try {
      for (const channel of this.rooms.keys())
        if (!this.store.read((ctx) => isOpenAt(readSession(ctx, channel), Date.parse(ctx.now))))
          this.rooms.delete(channel);
    } catch (error) {
      this.logFault(error);
    }
  }

  private orEject(peer: Peer, step: () => void): void {
    try {
      step();
    } catch (error) {
      this.leave(peer);
      if (error instanceof Problem)
        return peer.close(error.status === 401 ? CLOSE_CODES.signedOut : CLOSE_CODES.refused, error.message);
      // Thrown from a socket's listener or a timer, it would stop the whole server.
      this.logFault(error);
      peer.close(SERVER_FAULT, '');
    }
  }

  private roomOf(channel: string): OpenRoom {
    const room = this.rooms.get(channel) ?? { state: EMPTY_ROOM, seats: new Set(), recent: new Map() };
    this.rooms.set(channel, room);
    return room;
  }

  private broadcast(room: OpenRoom, event: RoomEvent): void {
    room.state = applyRoomEvent(room.state, event);
    const text = JSON.stringify(event);
    for (const { peer } of room.seats) peer.send(text);
  }

  private join(peer: Peer, channel: string, token: string): void {
    const { userId, name, isHost, now } = this.store.read((ctx) => ({
      ...admitToRoom(ctx, channel, token),
      now: Date.parse(ctx.now),
    }));
    const room = this.roomOf(channel);
    if (room.seats.size >= MAX_PRESENT && !isHost) throw new Problem(409, 'room_full', 'This room is full.');
    // The oldest gives way, since it may be a connection that died unnoticed.
    const oldest = [...room.seats].filter((seat) => seat.userId === userId).at(-SEATS_A_MEMBER);
    if (oldest) {
      this.leave(oldest.peer);
      oldest.peer.close(CLOSE_CODES.refused, 'You joined from another device.');
    }

    const seat = { peer, channel, token, userId, name };
    tell(peer, { type: 'state', room: room.state, now });
    this.seats.set(peer, seat);
    room.seats.add(seat);
    this.broadcast(room, { type: 'join', name, present: peopleIn(room) });
  }

  private speak(
    { peer, channel, token }: Seat,
    message: Exclude<ClientMessage, { type: 'join' | 'leave' }>,
  ): void {
    const { userId, now, ...speaker } = this.store.read((ctx) => ({
      ...admitToRoom(ctx, channel, token),
      now: Date.parse(ctx.now),
    }));
    const room = this.roomOf(channel);
    const refuse = (detail: string): void => tell(peer, { type: 'refusal', detail });

    const recent = (room.recent.get(userId) ?? []).filter((at) => now - at < BURST.withinMs);
    if (recent.length >= BURST.messages) return refuse('That is too many messages. Wait a few seconds.');
    room.recent.set(userId, [...recent, now]);

    if (message.type === 'question' && room.state.questions.length >= MAX_QUESTIONS)
      return refuse('This session has all the questions that it can take.');
    if (message.type === 'chat' || message.type === 'question')
      return this.broadcast(room, { ...message, ...speaker, id: newId() });
    if (!speaker.isHost) return refuse('Only the host can do that.');
    this.broadcast(
      room,
      message.type === 'timer_start'
        ? { ...message, endsAt: now + message.seconds * 1000 }
        : (message as RoomEvent),
    );
  }
}

export function tell(peer: Peer, message: ServerMessage): void {
  peer.send(JSON.stringify(message));
}
