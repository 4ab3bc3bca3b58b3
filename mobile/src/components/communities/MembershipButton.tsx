import type { Community } from '@fitness/domain/schemas/communities';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Joiner } from './Joiner';
import { useLeave } from '../../hooks/communities/useCommunities';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

type Props = { community: Community; addedTitles: string[] };

export function MembershipButton({ community, addedTitles }: Props): ReactElement {
  const navigation = useNavigation();
  const leave = useLeave();
  const [asking, setAsking] = useState(false);
  const params = { id: community.id };

  if (community.membership !== 'active') {
    const isRenewal = community.membership === 'lapsed';
    return (
      <Joiner
        community={community}
        onJoined={() =>
          isRenewal || navigation.navigate('Picker', { communityId: community.id, starter: 'yes' })
        }
      >
        {(control) => (
          <Button {...control} label={t(isRenewal ? 'choosing.states.renew' : 'communities.join')} />
        )}
      </Joiner>
    );
  }
  return (
    <>
      <Row>
        <Button grow look="soft" label={t('communities.leave')} onPress={() => setAsking(true)} />
        <Button
          grow
          label={t('choosing.title')}
          onPress={() => navigation.navigate('Picker', { communityId: community.id })}
        />
      </Row>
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
          {community.priceTier !== 'free' && <Text>{t('communities.leavePaid')}</Text>}
          <Text variant="note">{t('communities.leaveHelp')}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}
