import { MEMBERSHIP_CENTS } from '@fitness/domain/rules/prices';
import type { Community } from '@fitness/domain/schemas/communities';
import type { ReactElement } from 'react';

import { useAccount } from '../../hooks/accounts/useAccount';
import { useLeave } from '../../hooks/communities/useCommunities';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/dates';
import { monthlyPrice } from '../../i18n/money';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Text } from '../ui/Text';

type Props = { community: Community; addedTitles: string[]; onClose: () => void };

export function LeaveSheet({ community, addedTitles, onClose }: Props): ReactElement {
  const { id, name, creatorId, priceTier, paidUntil } = community;
  const leave = useLeave();
  const returnsFree = useAccount().userId === creatorId || priceTier === 'free';
  return (
    <ConfirmSheet
      title={t('communities.leaveTitle', { name })}
      action={t('communities.leave')}
      status={leave}
      onConfirm={() => leave.mutate({ params: { id } }, { onSuccess: onClose })}
      onClose={onClose}
    >
      {addedTitles.length > 0 && (
        <Text>{t('communities.leaveLoses', { titles: addedTitles.join(', ') })}</Text>
      )}
      {paidUntil && <Text>{t('communities.leavePaid', { date: formatInstant(paidUntil) })}</Text>}
      {!paidUntil && !returnsFree && (
        <Text>{t('communities.returnCosts', { price: monthlyPrice(MEMBERSHIP_CENTS[priceTier]) })}</Text>
      )}
      <Text variant="note">{t('communities.leaveHelp')}</Text>
    </ConfirmSheet>
  );
}
