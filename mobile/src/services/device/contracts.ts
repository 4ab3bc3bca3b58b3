import type { Instant } from '@fitness/domain/rules/days';
import type { PoseFrame } from '@fitness/domain/rules/pushUps';
import type { Fix } from '@fitness/domain/rules/route';

export interface SecretStorage {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Host {
  /** Runs one task of a name at a time, across all open copies of the app. */
  exclusively(name: string, task: () => Promise<void>): Promise<void>;
  /** Reports the connection now and at each change, until the returned function is called. */
  watchConnection(report: (online: boolean) => void): () => void;
  keepAppForOffline(): void;
}

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

export interface Files {
  read(uri: string): Promise<Uint8Array>;
  /** Offers a file to keep: a download in a browser, the share sheet on a phone. */
  offer(name: string, bytes: Uint8Array, type: string): Promise<void>;
}

export type PermissionName = 'health' | 'motion' | 'location' | 'camera' | 'notifications';
export type PermissionState = 'granted' | 'denied' | 'unasked' | 'unavailable';

export interface Permission {
  status(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
}

export interface Workout {
  id: string;
  start: number;
  end: number;
  /** Without its pauses. */
  seconds: number;
}

/** What a device measured between two instants, leaving out what was typed into it. Each rejects where it doesn't know. */
export interface HealthSource extends Permission {
  steps(from: Instant, to: Instant): Promise<number>;
  workouts(from: Instant, to: Instant): Promise<Workout[]>;
}

export interface LocationListener {
  onFixes(fixes: Fix[]): Promise<void>;
  /** The permission is gone, or location is switched off. */
  onLost(): void;
}

export interface LocationSource {
  /** Call it once, as the app loads: a phone can start the app just to deliver fixes. */
  listen(listener: LocationListener): void;
  /** Safe to repeat. Without access to location, it tells the listener. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export interface PoseCameraProps {
  onPose(frame: PoseFrame): void;
  onError(error: Error): void;
}
