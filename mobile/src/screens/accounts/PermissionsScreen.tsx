import type { ReactElement } from 'react';

import { PermissionRow } from '../../components/permissions/PermissionRow';
import { Screen } from '../../components/ui/Screen';
import type { PermissionName } from '../../services/device/contracts';
import { permissionIcons } from '../../theme/kinds';

const NAMES = Object.keys(permissionIcons) as PermissionName[];

export function PermissionsScreen(): ReactElement {
  return (
    <Screen>
      {NAMES.map((name) => (
        <PermissionRow key={name} name={name} />
      ))}
    </Screen>
  );
}
