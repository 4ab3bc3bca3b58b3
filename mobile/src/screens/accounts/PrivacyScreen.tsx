import { useState, type ReactElement } from 'react';

import { DeleteAccountSheet } from '../../components/accounts/DeleteAccountSheet';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useProfile } from '../../hooks/accounts/useProfile';
import { t } from '../../i18n';

const PARTS = ['contact', 'health', 'content', 'identifiers', 'model'] as const;

export function PrivacyScreen(): ReactElement {
  const coins = useProfile().data?.coins ?? 0;
  const [deleting, setDeleting] = useState(false);
  return (
    <Screen>
      {PARTS.map((part) => (
        <Card key={part}>
          <Text variant="title">{t(`settings.privacy.parts.${part}.title`)}</Text>
          <Text variant="note">{t(`settings.privacy.parts.${part}.text`)}</Text>
        </Card>
      ))}
      <Button look="danger" label={t('settings.deletion.title')} onPress={() => setDeleting(true)} />
      {deleting && <DeleteAccountSheet coins={coins} onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
