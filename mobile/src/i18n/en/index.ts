import { accounts } from './accounts';
import { pushUps, tracker } from './activities';
import { admin } from './admin';
import { billing } from './billing';
import { challenges } from './challenges';
import { choosing } from './choosing';
import { common, kinds, outbox, sources, tabs } from './common';
import { communities } from './communities';
import { creator } from './creator';
import { food } from './food';
import { permissions } from './permissions';
import { coins, rewards, wallet } from './rewards';
import { reports, settings } from './settings';
import { coach, leaderboard, live } from './social';
import { today } from './today';

// A placeholder must not share a name with an Intl option, such as `unit`: i18next hands them all to the formatter.
export const en = {
  accounts,
  admin,
  billing,
  coach,
  creator,
  leaderboard,
  live,
  reports,
  settings,
  food,
  pushUps,
  tracker,
  challenges,
  choosing,
  permissions,
  coins,
  common,
  communities,
  kinds,
  outbox,
  rewards,
  sources,
  tabs,
  today,
  wallet,
};
