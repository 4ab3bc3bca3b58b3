import { CATEGORIES, SHELF_ORDERS, shelvesFor, type ShelfFilter } from '@fitness/domain/rules/shelves';
import type { Standing } from '@fitness/domain/schemas/rewards';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BalanceCard } from './BalanceCard';
import { CountryChip } from './CountryChip';
import { ShelfCard } from './ShelfCard';
import { useCatalog } from '../../hooks/rewards/useRewards';
import { t } from '../../i18n';
import { space } from '../../theme/tokens';
import { SampleNotice } from '../shell/SampleNotice';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { MenuChip } from '../ui/MenuChip';
import { PagedList } from '../ui/PagedList';
import { Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';

type Props = PropsWithChildren<{ standing: Standing }>;

const UNFILTERED: ShelfFilter = { search: '', category: null, affordable: false, order: 'cheapest' };

export function CatalogList({ standing, children }: Props): ReactElement {
  const catalog = useCatalog();
  const [filter, setFilter] = useState(UNFILTERED);
  const change = (part: Partial<ShelfFilter>): void => setFilter({ ...filter, ...part });

  const shelves = catalog.data && shelvesFor(catalog.data, filter, standing);
  const pairs = shelves?.flatMap(({ id }, index) =>
    index % 2 === 0 ? [{ id, pair: shelves.slice(index, index + 2) }] : [],
  );
  const categories = CATEGORIES.filter((category) =>
    catalog.data?.some((reward) => reward.category === category),
  );
  return (
    <PagedList
      pages={{ ...catalog, data: pairs }}
      render={({ pair }) => (
        <Row style={styles.pair}>
          {pair.map((shelf) => (
            <ShelfCard key={shelf.id} shelf={shelf} standing={standing} />
          ))}
          {pair.length === 1 && <View style={styles.gap} />}
        </Row>
      )}
      blank={
        catalog.data?.length ? (
          <Blank icon="search-outline" title={t('rewards.noMatch')}>
            <Button look="soft" label={t('common.clearFilters')} onPress={() => setFilter(UNFILTERED)} />
          </Blank>
        ) : (
          <Blank icon="gift-outline" title={t('rewards.none')} help={t('rewards.noneHelp')} />
        )
      }
    >
      {children}
      <BalanceCard standing={standing} />
      <SearchField
        label={t('rewards.search')}
        value={filter.search}
        onChange={(search) => change({ search })}
      />
      <ChipRow>
        <Chip
          label={t('rewards.affordable')}
          chosen={filter.affordable}
          onPress={() => change({ affordable: !filter.affordable })}
        />
        <CountryChip country={standing.country} />
        <MenuChip
          label={t('common.sort', { order: t(`rewards.orders.${filter.order}`) })}
          title={t('common.sortBy')}
          values={SHELF_ORDERS}
          value={filter.order}
          labelOf={(order) => t(`rewards.orders.${order}`)}
          onChange={(order) => change({ order })}
        />
      </ChipRow>
      {categories.length > 1 && (
        <ChipRow>
          {categories.map((category) => (
            <Chip
              key={category}
              label={t(`rewards.categories.${category}`)}
              chosen={filter.category === category}
              onPress={() => change({ category: filter.category === category ? null : category })}
            />
          ))}
        </ChipRow>
      )}
      <SampleNotice />
    </PagedList>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'stretch' }, gap: { flex: 1, padding: space.md } });
