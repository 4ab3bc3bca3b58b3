import type { ReactElement } from 'react';

import { SettingsButton } from './SettingsButton';
import { usePermission } from '../../hooks/usePermission';
import { t } from '../../i18n';
import type { PermissionName } from '../../services/device/contracts';
import { permissionIcons } from '../../theme/kinds';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Headline } from '../ui/Headline';
import { Text } from '../ui/Text';

type Props = { name: PermissionName };

export function PermissionRow({ name }: Props): ReactElement {
  const { state, request } = usePermission(name);
  const title = t(`permissions.names.${name}`);
  return (
    <Card>
      <Headline
        icon={permissionIcons[name]}
        accent="indigo"
        title={title}
        note={state ? t(`permissions.states.${state}`) : ''}
      >
        {state === 'unasked' && (
          <Button
            look="soft"
            label={t('permissions.allow')}
            aria-label={t('permissions.allowNamed', { name: title })}
            onPress={request}
          />
        )}
      </Headline>
      <Text variant="note">{t(`permissions.reasons.${name}`)}</Text>
      {state === 'denied' && <SettingsButton />}
    </Card>
  );
}
