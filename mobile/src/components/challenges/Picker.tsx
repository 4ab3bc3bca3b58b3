import type { ChallengeFilter } from '@fitness/domain/rules/browsing';
import type { Kind } from '@fitness/domain/rules/kinds';
import { projectToday } from '@fitness/domain/rules/projection';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChallengeCard } from './ChallengeCard';
import { DaySummary } from './DaySummary';
import { FilterChips } from './FilterChips';
import { StarterSet } from './StarterSet';
import { Suggestions } from './Suggestions';
import { useChallengeActions } from '../../hooks/challenges/useChallengeActions';
import { useBrowsing, useHabits, type Choosing } from '../../hooks/challenges/useChoosing';
import { useStarterSet } from '../../hooks/challenges/useStarterSet';
import { useOnline } from '../../hooks/useApi';
import { useDebounced } from '../../hooks/useDebounced';
import { t } from '../../i18n';
import { space } from '../../theme/tokens';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Dock } from '../ui/Dock';
import { Failure } from '../ui/Failure';
import { Notice } from '../ui/Notice';
import { PagedList } from '../ui/PagedList';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';

type Props = { choosing: Choosing; start: { communityId?: string; kind?: Kind; starter?: string } };

export function Picker({ choosing, start: { communityId, kind, starter } }: Props): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const habits = useHabits();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<ChallengeFilter>({ communityId, kind, sort: 'fit' });
  const starters = useStarterSet(starter && communityId, choosing);
  const { add } = useChallengeActions();
  const q = useDebounced(search);
  const list = useBrowsing({ ...filter, q }, choosing);
  const isFiltered =
    q !== '' || Object.values({ ...filter, sort: undefined, communityId: undefined }).some(Boolean);
  const isNarrowed = isFiltered || Boolean(filter.communityId);
  const withStarters = projectToday(
    choosing.today,
    starters.ticked.map((challenge) => ({ type: 'add', challenge })),
    new Date().toISOString(),
  );
  async function finish(): Promise<void> {
    const stored = await Promise.all(starters.ticked.map((challenge) => add(challenge)));
    if (stored.every(Boolean)) navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
  }

  const isOwn = (challenge: Challenge): boolean =>
    choosing.joined?.some(({ id }) => id === challenge.communityId) ?? false;
  const [firstOwn, firstOther] = [list.data?.find(isOwn), list.data?.find((challenge) => !isOwn(challenge))];
  const clear = (): void => {
    setSearch('');
    setFilter({ sort: filter.sort });
  };
  return (
    <>
      <PagedList
        pages={list}
        render={(challenge) => (
          <View style={styles.row}>
            {[firstOwn, firstOther].includes(challenge) && (
              <Text variant="heading">{t(challenge === firstOwn ? 'choosing.own' : 'choosing.others')}</Text>
            )}
            <ChallengeCard challenge={challenge} choosing={choosing} />
          </View>
        )}
        blank={
          isFiltered ? (
            <Blank icon="search-outline" title={t('choosing.noMatch')} help={t('choosing.noMatchHelp')}>
              <Button label={t('common.clearFilters')} onPress={clear} />
            </Blank>
          ) : (
            <Blank icon="list-outline" title={t('communities.noChallenges')} />
          )
        }
      >
        <StarterSet {...starters} />
        <SearchField label={t('choosing.search')} value={search} onChange={setSearch} />
        <FilterChips
          filter={filter}
          joined={choosing.joined ?? []}
          onChange={(part) => setFilter({ ...filter, ...part })}
        />
        {list.isStored && (
          <Notice
            accent="grey"
            icon="cloud-offline"
            text={t(online ? 'choosing.unreachable' : 'choosing.offline')}
          />
        )}
        {!list.isStored && !list.error && <Failure of={habits} />}

        {!list.isStored && !isNarrowed && filter.sort === 'fit' && <Suggestions choosing={choosing} />}
      </PagedList>
      <Dock>
        <DaySummary brief choosing={{ ...choosing, today: withStarters }} />
        <Button
          once
          label={
            starters.ticked.length > 0
              ? t('choosing.addStarter', { count: starters.ticked.length })
              : t('common.done')
          }
          onPress={finish}
        />
      </Dock>
    </>
  );
}

const styles = StyleSheet.create({ row: { gap: space.md } });
