export const communities = {
  title: 'Community',
  search: 'Search communities',
  suggested: 'Suggested for you',
  all: 'All communities',
  by: 'By {{name}}',
  members_one: '{{count, number}} member',
  members_other: '{{count, number}} members',
  free: 'Free',

  joined: 'Joined',
  none: 'No communities found',
  noneHelp: 'Try other words, or come back when creators have started some.',
  join: 'Join',
  leave: 'Leave',
  leaveTitle: 'Leave {{name}}?',
  leaveHelp: 'Your history and what you earned stay.',
  leavePaid:
    "Any subscription stops renewing. You can come back free until the month that you've paid for ends.",
  leaveLoses: 'These leave Today: {{titles}}.',
  challenges: 'Challenges',

  noChallenges: 'No challenges yet',
} as const;
