export const permissions = {
  names: {
    health: 'Health data',
    motion: 'Motion',
    location: 'Location',
    camera: 'Camera',
    notifications: 'Notifications',
  },
  states: {
    granted: 'allowed',
    denied: 'not allowed',
    unasked: 'not asked yet',
    unavailable: 'not on this device',
  },
} as const;
