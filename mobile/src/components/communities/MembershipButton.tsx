import type { Community } from '@fitness/domain/schemas/communities';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Joiner } from './Joiner';
import { LeaveSheet } from './LeaveSheet';
import { useAccount } from '../../hooks/accounts/useAccount';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';

type Props = { community: Community; addedTitles: string[] };

export function MembershipButton({ community, addedTitles }: Props): ReactElement | null {
  const { id: communityId, membership, hidden, creatorId } = community;
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(false);
  const admits = useAccount().userId === creatorId || !hidden;

  if (!membership || membership === 'left') {
    return admits ? (
      <Joiner
        community={community}
        onJoined={() => navigation.navigate('Picker', { communityId, starter: 'yes' })}
      >
        {(control) => <Button {...control} label={t('communities.join')} />}
      </Joiner>
    ) : null;
  }
  return (
    <>
      <Row>
        <Button grow look="soft" label={t('communities.leave')} onPress={() => setLeaving(true)} />
        {membership === 'active' && (
          <Button
            grow
            label={t('choosing.title')}
            onPress={() => navigation.navigate('Picker', { communityId })}
          />
        )}
        {membership === 'lapsed' && admits && (
          <Joiner community={community}>
            {(control) => <Button {...control} grow label={t('choosing.states.renew')} />}
          </Joiner>
        )}
      </Row>
      {leaving && (
        <LeaveSheet community={community} addedTitles={addedTitles} onClose={() => setLeaving(false)} />
      )}
    </>
  );
}
