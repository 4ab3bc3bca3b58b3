import { passwordReset } from '@fitness/domain/schemas/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { BoundField } from '../../components/ui/BoundField';
import { Button } from '../../components/ui/Button';
import { Failure } from '../../components/ui/Failure';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useResetPassword } from '../../hooks/accounts/useSignIn';
import { t } from '../../i18n';

export function ResetScreen(): ReactElement {
  const reset = useResetPassword();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordReset),
    defaultValues: { email: '', code: '', newPassword: '' },
  });
  const submit = handleSubmit((body) => reset.mutate(body));
  return (
    <Screen>
      <Text variant="note">{t('settings.password.resetHelp')}</Text>
      <BoundField
        control={control}
        name="email"
        label={t('accounts.email')}
        inputMode="email"
        autoCapitalize="none"
      />
      <BoundField
        control={control}
        name="code"
        label={t('settings.password.code')}
        autoCapitalize="characters"
        autoComplete="one-time-code"
      />
      <BoundField
        secureTextEntry
        control={control}
        name="newPassword"
        label={t('settings.password.next')}
        autoCapitalize="none"
        autoComplete="new-password"
      />
      <Failure of={reset} />
      <Button label={t('settings.password.reset')} busy={reset.isPending} onPress={() => submit()} />
    </Screen>
  );
}
