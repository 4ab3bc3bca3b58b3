export const common = {
  appName: 'Fitness Challenge Community',
  close: 'Close',
  back: 'Back',
  notNow: 'Not now',
  retry: 'Try again',
  loading: 'Loading…',
  offline: 'Offline',
  offlineHelp: 'This will load when you are connected again.',
  failed: "That didn't load",
  unreachable: "The server can't be reached. Check your connection and try again.",
  crashed: 'Something went wrong',
  crashedHelp: 'Your logs are safe on this device.',
  sampleData: 'Sample data: the communities and rewards here are made up.',
  xp: '{{count, number}} XP',
  coins_one: '{{count, number}} coin',
  coins_other: '{{count, number}} coins',
  required: 'This is required',
  all: 'All',
  save: 'Save',
  saved: 'Saved',
  checkFields: 'Some fields need a change. They are marked in red.',
  done: 'Done',
  sort: 'Sort: {{order}}',
  sortBy: 'Sort by',
  clearFilters: 'Clear search and filters',
  discardTitle: 'Discard your changes?',
  discard: 'Discard',
  choosePicture: 'Choose a picture',
  numbers: {
    notANumber: 'Enter a number, such as 20',
    ambiguous: 'That could be read two ways. Leave out the thousands mark, or use at most two decimals.',
    notWhole: 'Enter a whole number',
    range: 'Enter more than 0, and at most {{max, number}}',
  },
} as const;

export const tabs = {
  Today: 'Today',
  Communities: 'Communities',
  Rewards: 'Rewards',
  Profile: 'Profile',
} as const;

export const kinds = {
  steps: 'Steps',
  workout: 'Workouts',
  run: 'Running',
  walk: 'Walking',
  ride: 'Cycling',
  pushups: 'Push-ups',
  reading: 'Reading',
  meditation: 'Meditation',
  nutrition: 'Nutrition',
  custom: 'Other habits',
} as const;

export const sources = {
  health: 'Typed in, or health data',
  gps: 'GPS',
  camera: 'Push-up counter',
  food: 'Food log',
  manual: 'Manual',
} as const;

export const outbox = {
  offline: 'Offline. Your logs are kept on this device.',
  waiting_one: '{{count}} change waiting to sync',
  waiting_other: '{{count}} changes waiting to sync',
  refused: 'Not saved: {{label}}. {{reason}}',
  notStored: 'Not saved: {{label}}. This device could not store it; free some space and try again.',
  add: 'Add {{title}}',
  remove: 'Remove {{title}}',
  undo: 'Undo {{amount}}',
} as const;
