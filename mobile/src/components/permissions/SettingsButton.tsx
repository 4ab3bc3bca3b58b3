import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** A page can't open the browser's settings, so there it says where they are. */
export function SettingsButton(): ReactElement {
  return Platform.OS === 'web' ? (
    <Text variant="note" centred>
      {t('permissions.inBrowser')}
    </Text>
  ) : (
    <Button label={t('permissions.openSettings')} onPress={() => Linking.openSettings()} />
  );
}
