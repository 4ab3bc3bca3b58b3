import type { Host } from './contracts';

// Browsers offer locks and service workers only over HTTPS and on localhost.
export const host: Host = {
  exclusively: async (name, task) => (isSecureContext ? await navigator.locks.request(name, task) : task()),
  watchConnection(report) {
    const stop = new AbortController();
    for (const event of ['online', 'offline'])
      window.addEventListener(event, () => report(navigator.onLine), { signal: stop.signal });
    report(navigator.onLine);
    return () => stop.abort();
  },
  keepAppForOffline() {
    if (isSecureContext && !__DEV__) void navigator.serviceWorker.register('/app/offline.js');
  },
};
