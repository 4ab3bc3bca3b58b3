import type { LocationListener, LocationSource } from './contracts';

let listener: LocationListener | undefined;
let watch: { id: number; permission: PermissionStatus } | undefined;

/** A browser delivers each fix as it comes, and only while the page is in front. */
export const locationSource: LocationSource = {
  listen: (given) => void (listener = given),
  async start() {
    if (watch) return;
    // A permission that is reset, rather than refused, ends the fixes with no error.
    const permission = await navigator.permissions.query({ name: 'geolocation' });
    permission.onchange = () => permission.state !== 'granted' && listener?.onLost();
    const id = navigator.geolocation.watchPosition(
      ({ coords }) =>
        void listener?.onFixes([
          { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy, t: Date.now() },
        ]),
      (error) => error.code === error.PERMISSION_DENIED && listener?.onLost(),
      { enableHighAccuracy: true },
    );
    watch = { id, permission };
  },
  async stop() {
    if (!watch) return;
    navigator.geolocation.clearWatch(watch.id);
    watch.permission.onchange = null;
    watch = undefined;
  },
};
