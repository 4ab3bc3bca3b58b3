import type { PropsWithChildren, ReactNode } from 'react';

import { SettingsButton } from './SettingsButton';
import { usePermission } from '../../hooks/usePermission';
import { t } from '../../i18n';
import type { PermissionName } from '../../services/device/contracts';
import { permissionIcons } from '../../theme/kinds';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Pill } from '../ui/Pill';
import { Spinner } from '../ui/Spinner';

type Props = PropsWithChildren<{ name: PermissionName }>;

/** Shows its children once the permission is granted, and until then says why it is needed. */
export function PermissionGate({ name, children }: Props): ReactNode {
  const { state, request } = usePermission(name);
  if (state === 'granted') return children;
  if (!state) return <Spinner />;
  return (
    <Blank
      icon={`${permissionIcons[name]}-outline`}
      title={t('permissions.needed', { name: t(`permissions.names.${name}`) })}
      help={t(`permissions.reasons.${name}`)}
    >
      {state === 'denied' && <SettingsButton />}
      {state === 'unavailable' && <Pill accent="grey" label={t('permissions.states.unavailable')} />}
      <Button
        look={state === 'unasked' ? 'solid' : 'soft'}
        label={t(state === 'unasked' ? 'permissions.allow' : 'permissions.checkAgain')}
        onPress={request}
      />
    </Blank>
  );
}
