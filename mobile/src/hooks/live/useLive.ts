import type { Route } from '@fitness/domain/schemas/api';
import type { LiveSession } from '@fitness/domain/schemas/live';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { CONNECTING, connectLive, type LiveConnection, type LiveView } from '../../services/liveConnection';
import { useAction, useAnswer, useOnline, usePages, type Action, type Pages } from '../useApi';

const SHOWING_SESSIONS: Route[] = ['GET /communities/:id/sessions', 'GET /sessions/:id'];

export const useSessions = (id: string): Pages<LiveSession> =>
  usePages('GET /communities/:id/sessions', { params: { id } });
export const useSession = (id: string): UseQueryResult<LiveSession> =>
  useAnswer('GET /sessions/:id', { params: { id } });
export const useSchedule = (): Action<'POST /communities/:id/sessions'> =>
  useAction('POST /communities/:id/sessions', SHOWING_SESSIONS);
export const useCloseSession = (): Action<'DELETE /sessions/:id'> =>
  useAction('DELETE /sessions/:id', SHOWING_SESSIONS);

export type LiveRoom = LiveView & Pick<LiveConnection, 'send'>;

/** Starts afresh when the network returns, since a socket can take minutes to notice that it has died. */
export function useLiveRoom(channel: string): LiveRoom {
  const online = useOnline();
  const [view, setView] = useState(CONNECTING);
  const connection = useRef<LiveConnection>(undefined);
  useEffect(() => {
    const current = (connection.current = online ? connectLive(channel, setView) : undefined);
    return () => current?.close();
  }, [channel, online]);
  return {
    ...view,
    status: online ? view.status : 'offline',
    send: async (message) => connection.current?.send(message) ?? false,
  };
}
