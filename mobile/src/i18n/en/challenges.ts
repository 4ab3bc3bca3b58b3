export const challenges = {
  title: 'Challenge',
  amount: '{{value, number}} {{counted}}',
  progress: '{{value, number}} / {{goal, number}} {{counted}}',
  daily: '{{goal, number}} {{counted}} a day',
  done: 'Done',
  waiting: 'Waiting to sync',
  log: 'Log',
  logLabel: 'Add {{counted}}',

  add: 'Add {{title}}',
  remove: 'Remove',
  removeNamed: 'Remove {{title}}',

  goal: 'Goal',
  source: 'Source',

  starts: 'Starts {{date}}',
  ended: 'Ended {{date}}',
  startTracking: 'Start tracking',
  history: 'Last 30 days',
  met_one: 'You met the goal on {{count}} day',
  met_other: 'You met the goal on {{count}} days',
} as const;
