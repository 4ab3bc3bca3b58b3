import type { Community } from '@fitness/domain/schemas/communities';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { CommunityCard } from '../../components/communities/CommunityCard';
import { SampleNotice } from '../../components/shell/SampleNotice';
import { Blank } from '../../components/ui/Blank';
import { PagedList } from '../../components/ui/PagedList';
import { SearchField } from '../../components/ui/SearchField';
import { Text } from '../../components/ui/Text';
import { useProfile } from '../../hooks/accounts/useProfile';
import { useCommunities } from '../../hooks/communities/useCommunities';
import { useDebounced } from '../../hooks/useDebounced';
import { t } from '../../i18n';

const SUGGESTIONS = 3;

export function CommunitiesScreen(): ReactElement {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const q = useDebounced(search);
  const communities = useCommunities(q);
  const interests = useProfile().data?.interests ?? [];
  const suits = ({ kinds, membership }: Community): boolean =>
    membership !== 'active' && kinds.some((kind) => interests.includes(kind));
  const suggested = q ? [] : (communities.data ?? []).filter(suits).slice(0, SUGGESTIONS);
  const card = (community: Community): ReactElement => (
    <CommunityCard
      key={community.id}
      community={community}
      onPress={() => navigation.navigate('Community', { id: community.id })}
    />
  );
  return (
    <PagedList
      pages={communities}
      render={card}
      blank={<Blank icon="search-outline" title={t('communities.none')} help={t('communities.noneHelp')} />}
    >
      <SearchField label={t('communities.search')} value={search} onChange={setSearch} />
      <SampleNotice />
      {suggested.length > 0 && (
        <>
          <Text variant="heading">{t('communities.suggested')}</Text>
          {suggested.map(card)}
          <Text variant="heading">{t('communities.all')}</Text>
        </>
      )}
    </PagedList>
  );
}
