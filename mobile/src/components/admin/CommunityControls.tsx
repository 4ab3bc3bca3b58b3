import type { Body } from '@fitness/domain/schemas/api';
import type { Community } from '@fitness/domain/schemas/communities';
import type { ReactElement } from 'react';

import { useControl } from '../../hooks/rewards/useOperator';
import { t } from '../../i18n';
import { Card } from '../ui/Card';
import { Failure } from '../ui/Failure';
import { Toggle } from '../ui/Toggle';

type Props = { community: Community };

export function CommunityControls({ community: { id, coinsStopped, hidden } }: Props): ReactElement {
  const moderate = useControl('PATCH /admin/communities/:id');
  const change = (body: Body<'PATCH /admin/communities/:id'>): void =>
    moderate.mutate({ params: { id }, body });
  return (
    <Card>
      <Toggle
        label={t('admin.control.stopCoins')}
        on={coinsStopped}
        busy={moderate.isPending}
        onChange={(on) => change({ coinsStopped: on })}
      />
      <Toggle
        label={t('admin.control.hide')}
        on={hidden}
        busy={moderate.isPending}
        onChange={(on) => change({ hidden: on })}
      />
      <Failure of={moderate} />
    </Card>
  );
}
