import type { PropsWithChildren, ReactElement } from 'react';

import { useBrowsing, type Choosing } from '../../hooks/challenges/useChoosing';
import { t } from '../../i18n';
import { ChallengeCard } from '../challenges/ChallengeCard';
import { Blank } from '../ui/Blank';
import { PagedList } from '../ui/PagedList';
import { Text } from '../ui/Text';

type Props = PropsWithChildren<{ communityId: string; choosing: Choosing }>;

export function CommunityChallenges({ communityId, choosing, children }: Props): ReactElement {
  return (
    <PagedList
      pages={useBrowsing({ communityId, sort: 'fit' }, choosing)}
      blank={<Blank icon="list-outline" title={t('communities.noChallenges')} />}
      render={(challenge) => <ChallengeCard challenge={challenge} choosing={choosing} />}
    >
      {children}
      <Text variant="heading">{t('communities.challenges')}</Text>
    </PagedList>
  );
}
