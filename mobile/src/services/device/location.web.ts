import type { Fix } from '@fitness/domain/rules/route';

import type { LocationSource } from './contracts';

let deliver: ((fixes: Fix[]) => Promise<void>) | undefined;
let watchId: number | undefined;

/** A browser delivers each fix as it comes, and only while the page is in front. */
export const locationSource: LocationSource = {
  onFixes: (receive) => void (deliver = receive),
  async start() {
    watchId ??= navigator.geolocation.watchPosition(
      ({ coords }) =>
        void deliver?.([
          { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy, t: Date.now() },
        ]),
      null,
      { enableHighAccuracy: true },
    );
  },
  async stop() {
    if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
    watchId = undefined;
  },
};
