import { KINDS, MAX_INTERESTS, type Kind } from '@fitness/domain/rules/kinds';
import { profileInput } from '@fitness/domain/schemas/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { BoundField } from '../../components/ui/BoundField';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useSaveProfile } from '../../hooks/accounts/useProfile';
import { t } from '../../i18n';
import { colors } from '../../theme/tokens';

const FORM = profileInput.pick({ displayName: true });

export function OnboardingScreen(): ReactElement {
  const save = useSaveProfile();
  const [interests, setInterests] = useState<Kind[]>([]);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(FORM),
    defaultValues: { displayName: '' },
  });
  const submit = handleSubmit((values) => save.mutate({ body: { ...values, interests, onboarded: true } }));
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
      {save.error && <Notice text={save.error.message} />}
      <Text variant="title">{t('accounts.interests', { count: interests.length, max: MAX_INTERESTS })}</Text>
      <Row wrap>
        {KINDS.map((kind) => {
          const chosen = interests.includes(kind);
          return (
            <Chip
              key={kind}
              label={t(`kinds.${kind}`)}
              chosen={chosen}
              disabled={!chosen && interests.length === MAX_INTERESTS}
              onPress={() =>
                setInterests(chosen ? interests.filter((other) => other !== kind) : [...interests, kind])
              }
            />
          );
        })}
      </Row>
      <Button label={t('accounts.finish')} busy={save.isPending} onPress={() => submit()} />
    </Screen>
  );
}
