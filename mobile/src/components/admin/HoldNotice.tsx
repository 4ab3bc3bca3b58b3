import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useFigures } from '../../hooks/rewards/useOperator';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';

export function HoldNotice(): ReactElement | null {
  const navigation = useNavigation();
  const onHold = useFigures().data?.onHold ?? [];
  if (onHold.length === 0) return null;

  return (
    <Card>
      <Notice accent="amber" icon="pause-circle" text={t('admin.codes.restored')} />
      {onHold.map(({ id, title }) => (
        <Button
          key={id}
          look="soft"
          label={t('admin.codes.review', { title })}
          onPress={() => navigation.navigate('Codes', { id })}
        />
      ))}
    </Card>
  );
}
