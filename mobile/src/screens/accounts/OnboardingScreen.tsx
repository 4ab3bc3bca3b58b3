import type { Kind } from '@fitness/domain/rules/kinds';
import { placeholderName } from '@fitness/domain/rules/names';
import { profileInput } from '@fitness/domain/schemas/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { InterestChips } from '../../components/accounts/InterestChips';
import { PermissionStep } from '../../components/permissions/PermissionStep';
import { BoundField } from '../../components/ui/BoundField';
import { Button } from '../../components/ui/Button';
import { Failure } from '../../components/ui/Failure';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useProfile, useSaveProfile } from '../../hooks/accounts/useProfile';
import { besideField } from '../../hooks/besideField';
import { t } from '../../i18n';
import { announce } from '../../services/toasts';
import { colors } from '../../theme/tokens';

const FORM = profileInput.pick({ displayName: true });

const ASKED = ['health', 'motion', 'location', 'notifications'] as const;

export function OnboardingScreen(): ReactElement {
  // The profile comes first, then each permission.
  const [step, setStep] = useState(0);
  const user = useProfile().data;
  const save = useSaveProfile();
  const [interests, setInterests] = useState<Kind[]>(user?.interests ?? []);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(FORM),
    defaultValues: {
      displayName: !user || user.displayName === placeholderName(user.id) ? '' : user.displayName,
    },
  });
  const submit = handleSubmit((values) =>
    save.mutate(
      { body: { ...values, interests } },
      { onSuccess: () => setStep(1), onError: besideField(save, ['displayName'], setError) },
    ),
  );

  const asked = ASKED[step - 1];
  if (asked) {
    const finish = (): void =>
      save.mutate({ body: { onboarded: true } }, { onError: ({ message }) => announce('error', message) });
    return (
      <PermissionStep
        key={asked}
        name={asked}
        step={step + 1}
        total={ASKED.length + 1}
        onNext={step < ASKED.length ? () => setStep(step + 1) : finish}
      />
    );
  }
  return (
    <Screen untitled>
      <Text variant="display" centred>
        {t('accounts.onboardingTitle')}
      </Text>
      <Text centred color={colors.muted}>
        {t('accounts.onboardingLead')}
      </Text>
      <BoundField
        control={control}
        name="displayName"
        label={t('accounts.displayName')}
        autoCorrect={false}
      />
      <Failure of={save} />
      <InterestChips interests={interests} onChange={setInterests} />
      <Button label={t('accounts.finish')} busy={save.isPending} onPress={() => submit()} />
    </Screen>
  );
}
