import { useState, type ReactElement } from 'react';

import { useDeleteAccount } from '../../hooks/accounts/useSignIn';
import { useHasUnusedCodes } from '../../hooks/rewards/useRewards';
import { t } from '../../i18n';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

type Props = { coins: number; onClose: () => void };

export function DeleteAccountSheet({ coins, onClose }: Props): ReactElement {
  const deletion = useDeleteAccount();
  const [password, setPassword] = useState('');
  const hasCodes = useHasUnusedCodes();
  return (
    <ConfirmSheet
      title={t('settings.deletion.title')}
      action={t('settings.deletion.action')}
      status={deletion}
      onConfirm={() => deletion.mutate(password)}
      onClose={onClose}
    >
      <Text>{t('settings.deletion.help')}</Text>
      {coins > 0 && (
        <Notice
          accent="amber"
          text={t('settings.deletion.coins', { coins: t('common.coins', { count: coins }) })}
        />
      )}
      {hasCodes && <Notice accent="amber" text={t('settings.deletion.codes')} />}
      <Field
        secureTextEntry
        label={t('accounts.password')}
        autoCapitalize="none"
        autoComplete="current-password"
        value={password}
        onChangeText={setPassword}
      />
    </ConfirmSheet>
  );
}
