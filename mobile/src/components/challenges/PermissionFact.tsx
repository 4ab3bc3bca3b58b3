import type { ReactElement } from 'react';

import { usePermission } from '../../hooks/usePermission';
import { t } from '../../i18n';
import type { PermissionName } from '../../services/device/contracts';
import { Fact } from '../ui/Fact';

type Props = { name: PermissionName };

export function PermissionFact({ name }: Props): ReactElement {
  const { state } = usePermission(name);
  return (
    <Fact
      label={t('choosing.preview.needs')}
      value={[t(`permissions.names.${name}`), state && t(`permissions.states.${state}`)]
        .filter(Boolean)
        .join(', ')}
    />
  );
}
