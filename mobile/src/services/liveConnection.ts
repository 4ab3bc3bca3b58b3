import {
  applyRoomEvent,
  CLOSE_CODES,
  EMPTY_ROOM,
  type Room,
  type ServerMessage,
} from '@fitness/domain/rules/liveRoom';
import { clientMessage, type ClientMessage } from '@fitness/domain/schemas/live';

import { backoffMs } from './backoff';
import { SERVER_URL } from '../config/server';
import { signInStore } from '../stores/signInStore';
import { send } from './http/client';
import { announce } from './toasts';

export interface LiveView {
  room: Room;
  /** Add it to this device's time to get the server's. */
  clockOffset: number;
  status: 'connecting' | 'open' | 'offline' | 'refused';
  /** Why the server refused the connection. */
  reason?: string;
}

export interface LiveConnection {
  /** Resolves to whether the room took it. */
  send(message: ClientMessage): Promise<boolean>;
  close(): void;
}

export const CONNECTING: LiveView = { room: EMPTY_ROOM, clockOffset: 0, status: 'connecting' };

const LONGEST_RETRY_MS = 15_000;
const ECHO_WAIT_MS = 5000;

/** Stays in a room, reconnecting with backoff. Each connection starts with the room's current state. */
export function connectLive(channel: string, onChange: (view: LiveView) => void): LiveConnection {
  let view = CONNECTING;
  let socket: WebSocket;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let closed = false;
  let awaited: { message: ClientMessage; settle: (taken: boolean) => void } | undefined;
  const update = (change: Partial<LiveView>): void => onChange((view = { ...view, ...change }));

  function receive(message: ServerMessage): void {
    const isEcho =
      awaited &&
      Object.entries(clientMessage.safeParse(awaited.message).data ?? {}).every(
        ([name, value]) => Reflect.get(message, name) === value,
      );
    if (isEcho || message.type === 'refusal') awaited?.settle(message.type !== 'refusal');
    if (message.type === 'refusal') return announce('error', message.detail);
    if (message.type !== 'state') return update({ room: applyRoomEvent(view.room, message) });
    failures = 0;
    update({ room: message.room, clockOffset: message.now - Date.now(), status: 'open' });
  }

  function open(): void {
    if (closed) return;
    socket = new WebSocket(
      `${(SERVER_URL || location.origin).replace(/^http/, 'ws')}/live/${encodeURIComponent(channel)}`,
    );
    socket.onopen = () =>
      socket.send(JSON.stringify({ type: 'join', token: signInStore.getState().tokens?.accessToken }));
    socket.onmessage = ({ data }) => receive(JSON.parse(String(data)) as ServerMessage);
    socket.onclose = ({ code, reason }) => {
      awaited?.settle(false);
      if (closed) return;
      if (code === CLOSE_CODES.refused) return update({ status: 'refused', reason });
      update({ status: 'offline' });
      // Any request renews an expired access token.
      const renewed = Promise.allSettled(code === CLOSE_CODES.signedOut ? [send('GET /me')] : []);
      retry = setTimeout(() => void renewed.then(open), backoffMs(failures++, LONGEST_RETRY_MS));
    };
  }

  open();
  return {
    async send(message) {
      if (view.status !== 'open' || awaited) return false;
      socket.send(JSON.stringify(message));
      const taken = await new Promise<boolean>((settle) => {
        awaited = { message, settle };
        setTimeout(settle, ECHO_WAIT_MS, false);
      });
      awaited = undefined;
      return taken;
    },
    close() {
      closed = true;
      clearTimeout(retry);
      socket.close();
    },
  };
}
