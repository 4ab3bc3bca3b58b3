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
