import type { ReactElement } from 'react';

import { BatchCard } from '../../components/admin/BatchCard';
import { ImportCard } from '../../components/admin/ImportCard';
import { Blank } from '../../components/ui/Blank';
import { Headline } from '../../components/ui/Headline';
import { PagedList } from '../../components/ui/PagedList';
import { Text } from '../../components/ui/Text';
import { useBatches, useOneReward } from '../../hooks/rewards/useOperator';
import { t } from '../../i18n';
import { categoryLooks } from '../../theme/kinds';

type Props = { route: { params: { id: string } } };

export function CodesScreen({
  route: {
    params: { id },
  },
}: Props): ReactElement {
  const reward = useOneReward(id).data;
  return (
    <PagedList
      pages={useBatches(id)}
      render={(batch) => <BatchCard batch={batch} />}
      blank={<Blank icon="layers-outline" title={t('admin.codes.noBatches')} />}
    >
      {reward && (
        <Headline
          {...categoryLooks[reward.category]}
          title={reward.title}
          note={t('admin.catalog.stock', { count: reward.stock })}
        />
      )}
      <ImportCard rewardId={id} />
      <Text variant="heading">{t('admin.codes.batches')}</Text>
    </PagedList>
  );
}
