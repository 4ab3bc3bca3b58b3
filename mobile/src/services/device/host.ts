import NetInfo from '@react-native-community/netinfo';

import type { Host } from './contracts';

// Without this, NetInfo probes a third party's address; the app contacts only its own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

// A phone runs one copy of the app, and has it installed.
export const host: Host = {
  exclusively: (_name, task) => task(),
  watchConnection: (report) => NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false)),
  keepAppForOffline: () => undefined,
};
