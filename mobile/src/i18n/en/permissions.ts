export const permissions = {
  title: 'Permissions',
  names: {
    health: 'Health data',
    motion: 'Motion',
    location: 'Location',
    camera: 'Camera',
    notifications: 'Notifications',
  },
  reasons: {
    health:
      'Steps and workouts count by themselves, from Apple Health or Health Connect. Nothing else is read.',
    motion: "Without a health store, your phone's step sensor counts your steps.",
    location: 'Runs, walks and rides are measured with GPS, only while you record one.',
    camera: 'The camera counts push-ups and scans barcodes. No video leaves this device.',
    notifications: 'The reminders that you set show while the app is open.',
  },
  allow: 'Allow',
  allowNamed: 'Allow {{name}}',
  skip: 'Skip',
  step: 'Step {{step}} of {{total}}',
  needed: '{{name}} is needed for this',
  openSettings: 'Open settings',
  inBrowser: "Allow it in this site's settings, beside the address bar.",
  checkAgain: 'Check again',
  health: {
    manual: 'Health data is not connected on this device, so type your progress in here.',
    noData: 'Your health data shows nothing for today. You can type your progress in here.',
  },
  states: {
    granted: 'allowed',
    denied: 'not allowed',
    unasked: 'not asked yet',
    unavailable: 'not on this device',
  },
} as const;
