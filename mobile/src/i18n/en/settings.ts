export const settings = {
  badges: 'Badges',
  editProfile: 'Edit profile',
  timezone: 'Time zone',
  useDeviceZone: "Use this device's zone ({{zone}})",
  zoneHelp: 'Your day runs from midnight to midnight there. It can change once in 24 hours.',
  zoneWaiting: 'Some changes are still waiting to sync. Change the time zone once they have.',
  reminders: 'Notification times',
  morning: 'Daily reminder',
  streak: 'If my streak is at risk',
  morningText: 'Your challenges for today are waiting',
  streakText: 'Complete one challenge to keep your streak',
  password: {
    title: 'Change password',
    current: 'Current password',
    next: 'New password',
    changed: 'Password changed. Your other devices are signed out.',
    forgot: 'Forgot your password?',
    reset: 'Reset password',
    resetHelp: 'Ask the operator of this service for a one-time code.',
    code: 'Reset code',
  },
  privacy: {
    title: 'Your data',
    parts: {
      contact: {
        title: 'Contact information',
        text: 'Your email, and a delivery address when you redeem an item. Operators can see these. The address is erased 30 days after the request ends.',
      },
      health: {
        title: 'Health and fitness',
        text: 'Steps, workouts, routes, push-up counts, foods and what you log. Other members and creators see only your name, picture and XP. Camera video never leaves your device.',
      },
      content: {
        title: 'Your content',
        text: 'Your profile picture, communities, products, coach messages, and bug reports with their screenshots and device details. Live chat is not stored.',
      },
      identifiers: {
        title: 'Identifiers and usage',
        text: 'An account id, a sign-in for each device, your time zone and country, and your completions, coins and purchases. There is no advertising or third-party analytics.',
      },
      model: {
        title: 'The coach',
        text: "Messages and meal photos go to the model that the operator has set up, with your last 7 days' figures and without your name.",
      },
    },
  },
  deletion: {
    title: 'Delete account',
    help: 'Your records and pictures are erased at once, and this cannot be undone. Pending requests are cancelled, communities that you created close, and your leaderboard rows lose their name.',
    coins: 'You will lose {{coins}} that you have not spent.',
    codes: 'Your wallet has codes that are not marked as used. Copy them first: they cannot be shown again.',
    action: 'Delete for good',
  },
} as const;

export const reports = {
  title: 'Report a bug',
  lead: 'A confirmed report earns 25 coins, up to 5 times a month.',
  text: 'What went wrong?',
  attach: 'Attach a screenshot',
  detach: 'Remove the screenshot',
  device: 'Sent with it: {{device}}',
  send: 'Send report',
  thanks: 'Thanks — coins will arrive when we confirm.',
  notAttached: 'Your report arrived without its screenshot. {{reason}}',
  none: 'No reports are waiting',
  screenshot: 'Screenshot',
  confirm: 'Confirm',
  dismiss: 'Dismiss',
  paid: 'Confirmed, for {{coins}}',
  unpaid: "Confirmed, with no coins: this member has had this month's 5 paid reports",
} as const;
