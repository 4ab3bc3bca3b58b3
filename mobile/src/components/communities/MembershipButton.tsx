import type { Community } from '@fitness/domain/schemas/communities';
import { useState, type ReactElement } from 'react';

import { useJoin, useLeave } from '../../hooks/communities/useCommunities';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

type Props = { community: Community; addedTitles: string[] };

export function MembershipButton({ community, addedTitles }: Props): ReactElement {
  const join = useJoin();
  const leave = useLeave();
  const [asking, setAsking] = useState(false);
  const params = { id: community.id };

  if (community.membership !== 'active') {
    return (
      <>
        {join.error && <Notice text={join.error.message} />}
        <Button label={t('communities.join')} busy={join.isPending} onPress={() => join.mutate({ params })} />
      </>
    );
  }
  return (
    <>
      <Button look="soft" label={t('communities.leave')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t('communities.leaveTitle', { name: community.name })}
          action={t('communities.leave')}
          status={leave}
          onConfirm={() => leave.mutate({ params }, { onSuccess: () => setAsking(false) })}
          onClose={() => setAsking(false)}
        >
          {addedTitles.length > 0 && (
            <Text>{t('communities.leaveLoses', { titles: addedTitles.join(', ') })}</Text>
          )}
          <Text variant="note">{t('communities.leaveHelp')}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}
