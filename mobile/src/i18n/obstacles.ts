import { COUNTRY_NAMES } from '@fitness/domain/rules/countries';
import { obstacleTo, type Redeemer } from '@fitness/domain/rules/eligibility';
import type { Reward } from '@fitness/domain/schemas/rewards';

import { t } from '.';
import { formatInstant } from './dates';

/** Why Redeem is disabled, in words, or null where it isn't. */
export function reasonAgainst(reward: Reward, standing: Redeemer, online: boolean): string | null {
  if (!online) return t('common.offline');
  const obstacle = obstacleTo(reward, standing);
  if (!obstacle) return null;
  switch (obstacle.code) {
    case 'wrong_country':
      return standing.country
        ? t('rewards.obstacles.wrong_country', {
            country: COUNTRY_NAMES[standing.country] ?? standing.country,
          })
        : t('rewards.obstacles.no_country');
    case 'level_too_low':
      return t('rewards.obstacles.level_too_low', { level: obstacle.level });
    case 'weekly_limit':
      return t('rewards.obstacles.weekly_limit', { time: formatInstant(obstacle.until) });
    case 'insufficient_coins':
      return t('rewards.obstacles.short', { count: obstacle.shortfall });
    default:
      return t(`rewards.obstacles.${obstacle.code}`);
  }
}
