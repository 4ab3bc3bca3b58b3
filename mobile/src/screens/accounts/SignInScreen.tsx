import { signInInput, signUpInput } from '@fitness/domain/schemas/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { SampleNotice } from '../../components/shell/SampleNotice';
import { BoundField } from '../../components/ui/BoundField';
import { Button } from '../../components/ui/Button';
import { Failure } from '../../components/ui/Failure';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useSignIn, type EntryMode } from '../../hooks/accounts/useSignIn';
import { besideField } from '../../hooks/besideField';
import { t } from '../../i18n';
import { colors } from '../../theme/tokens';

type Props = { route: { name: 'SignIn' | 'SignUp' } };

const FORMS = { signIn: signInInput, signUp: signUpInput.omit({ timezone: true }) };

export function SignInScreen({ route }: Props): ReactElement {
  const mode: EntryMode = route.name === 'SignIn' ? 'signIn' : 'signUp';
  const navigation = useNavigation();
  const signIn = useSignIn(mode);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(FORMS[mode]),
    defaultValues: { email: '', password: '' },
  });
  const submit = handleSubmit((values) =>
    signIn.mutate(values, { onError: besideField(signIn, ['email'], setError) }),
  );
  return (
    <Screen untitled>
      <Text variant="display" centred>
        {t(`accounts.${mode}.title`)}
      </Text>
      <Text centred color={colors.muted}>
        {t(`accounts.${mode}.lead`)}
      </Text>
      <BoundField
        control={control}
        name="email"
        label={t('accounts.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
      />
      <BoundField
        control={control}
        name="password"
        label={t('accounts.password')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete={mode === 'signIn' ? 'current-password' : 'new-password'}
        onSubmitEditing={() => submit()}
      />
      <Failure of={signIn} />
      <Button label={t(`accounts.${mode}.submit`)} busy={signIn.isPending} onPress={() => submit()} />
      <Button
        look="plain"
        label={t(`accounts.${mode}.other`)}
        onPress={() => navigation.navigate(mode === 'signIn' ? 'SignUp' : 'SignIn', undefined, { pop: true })}
      />
      {mode === 'signIn' && (
        <Button
          look="plain"
          label={t('settings.password.forgot')}
          onPress={() => navigation.navigate('Reset')}
        />
      )}
      <SampleNotice />
    </Screen>
  );
}
