import { accounts } from './accounts';
import { pushUps, tracker } from './activities';
import { admin } from './admin';
import { billing } from './billing';
import { challenges } from './challenges';
import { choosing } from './choosing';
import { common, kinds, outbox, sources, tabs } from './common';
import { communities } from './communities';
import { food } from './food';
import { permissions } from './permissions';
import { coins, rewards, wallet } from './rewards';
import { today } from './today';

// A placeholder must not share a name with an Intl option, such as `unit`: i18next hands them all to the formatter.
export const en = {
  accounts,
  admin,
  billing,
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
