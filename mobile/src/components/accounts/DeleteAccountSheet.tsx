import { accountDeletion } from '@fitness/domain/schemas/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useDeleteAccount } from '../../hooks/accounts/useSignIn';
import { besideField } from '../../hooks/besideField';
import { useHasUnusedCodes } from '../../hooks/rewards/useRewards';
import { t } from '../../i18n';
import { BoundField } from '../ui/BoundField';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

type Props = { coins: number; onClose: () => void };

export function DeleteAccountSheet({ coins, onClose }: Props): ReactElement {
  const deletion = useDeleteAccount();
  const hasCodes = useHasUnusedCodes();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(accountDeletion),
    defaultValues: { password: '' },
  });
  const submit = handleSubmit(({ password }) =>
    deletion.mutate(password, { onError: besideField(deletion, ['password'], setError) }),
  );
  return (
    <ConfirmSheet
      title={t('settings.deletion.title')}
      action={t('settings.deletion.action')}
      status={deletion}
      onConfirm={() => submit()}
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
      <BoundField
        secureTextEntry
        control={control}
        name="password"
        label={t('accounts.password')}
        autoCapitalize="none"
        autoComplete="current-password"
      />
    </ConfirmSheet>
  );
}
