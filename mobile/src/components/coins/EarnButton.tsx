import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { Button } from '../ui/Button';

export function EarnButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      look="soft"
      label={t('rewards.earn')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
    />
  );
}
