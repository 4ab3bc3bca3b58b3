import type { GpsType, MeasuredRoute, Pause, RoutePoint } from '@fitness/domain/rules/route';
import { create } from 'zustand';

export interface RecordingHead {
  clientId: string;
  userId: string;
  type: GpsType;
  startedAt: number;
  pauses: Pause[];
  pausedAt: number | null;
  /** It was paused because access to location ended. */
  lostLocation: boolean;
}

/** `points` and `route` grow in place; the recording around them is replaced at each change. */
export interface Recording extends RecordingHead {
  points: RoutePoint[];
  route: MeasuredRoute;
  /** The latest fix was too vague to use. */
  weakSignal: boolean;
}

export const recordingStore = create<{ recording: Recording | null }>(() => ({ recording: null }));
