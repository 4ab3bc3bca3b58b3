import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CommunityCard } from '../../components/communities/CommunityCard';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { PagedList } from '../../components/ui/PagedList';
import { useOwnCommunities } from '../../hooks/creator/useCreator';
import { t } from '../../i18n';

export function CreatorScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <PagedList
      pages={useOwnCommunities()}
      render={(community) => (
        <CommunityCard
          community={community}
          onPress={() => navigation.navigate('Studio', { id: community.id })}
        />
      )}
      blank={<Blank icon="megaphone-outline" title={t('creator.none')} help={t('creator.noneHelp')} />}
    >
      <Button label={t('creator.create')} onPress={() => navigation.navigate('CommunityEditor', {})} />
    </PagedList>
  );
}
