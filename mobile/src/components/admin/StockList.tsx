import { LOW_STOCK } from '@fitness/domain/rules/giftCodes';
import type { Reward } from '@fitness/domain/schemas/rewards';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { useAllRewards } from '../../hooks/rewards/useOperator';
import { t } from '../../i18n';
import { categoryLooks } from '../../theme/kinds';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Headline } from '../ui/Headline';
import { PagedList } from '../ui/PagedList';
import { Pill } from '../ui/Pill';

export function StockList({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  const card = ({ id, title, category, coinCost, stock, delivery, archived }: Reward): ReactElement => (
    <Card onPress={() => navigation.navigate('RewardEditor', { id })}>
      <Headline
        {...categoryLooks[category]}
        title={title}
        note={`${t('common.coins', { count: coinCost })} · ${t(`admin.catalog.deliveries.${delivery}`)}`}
      >
        {archived ? (
          <Pill accent="grey" label={t('admin.catalog.archived')} />
        ) : (
          <Pill
            accent={stock <= LOW_STOCK ? 'red' : 'green'}
            label={t('admin.catalog.stock', { count: stock })}
          />
        )}
      </Headline>
    </Card>
  );
  return (
    <PagedList
      pages={useAllRewards()}
      render={card}
      blank={
        <Blank icon="gift-outline" title={t('admin.catalog.empty')} help={t('admin.catalog.emptyHelp')} />
      }
    >
      {children}
      <Button label={t('admin.catalog.create')} onPress={() => navigation.navigate('RewardEditor', {})} />
    </PagedList>
  );
}
