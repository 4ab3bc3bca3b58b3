import { passwordChange } from '@fitness/domain/schemas/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { BoundField } from '../../components/ui/BoundField';
import { SaveDock } from '../../components/ui/SaveDock';
import { Screen } from '../../components/ui/Screen';
import { useChangePassword } from '../../hooks/accounts/useSignIn';
import { besideField } from '../../hooks/besideField';
import { t } from '../../i18n';
import { announce } from '../../services/toasts';

export function PasswordScreen(): ReactElement {
  const navigation = useNavigation();
  const change = useChangePassword();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(passwordChange),
    defaultValues: { password: '', newPassword: '' },
  });
  const onSuccess = (): void => {
    announce('success', t('settings.password.changed'));
    navigation.goBack();
  };
  const onError = besideField(change, ['password'], setError);
  const submit = handleSubmit((body) => change.mutate({ body }, { onSuccess, onError }));
  return (
    <>
      <Screen>
        <BoundField
          secureTextEntry
          control={control}
          name="password"
          label={t('settings.password.current')}
          autoCapitalize="none"
          autoComplete="current-password"
        />
        <BoundField
          secureTextEntry
          control={control}
          name="newPassword"
          label={t('settings.password.next')}
          autoCapitalize="none"
          autoComplete="new-password"
        />
      </Screen>
      <SaveDock status={change} form={{ errors: formState.errors, isDirty: false }} onSave={() => submit()} />
    </>
  );
}
