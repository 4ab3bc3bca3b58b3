import type { Day } from '@fitness/domain/rules/days';
import { KIND_RULES, KINDS } from '@fitness/domain/rules/kinds';
import type { Challenge } from '@fitness/domain/schemas/challenges';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { besideField } from '../../hooks/besideField';
import { challengeFormValues, resolveChallenge } from '../../hooks/creator/challengeForm';
import { useCreatorChange } from '../../hooks/creator/useCreator';
import { t } from '../../i18n';
import { BoundChoices } from '../ui/BoundChoices';
import { BoundField } from '../ui/BoundField';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Fact } from '../ui/Fact';
import { SaveDock } from '../ui/SaveDock';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

type Props = { communityId: string; today: Day; challenge?: Challenge };

const INPUT_MODES = {
  goal: 'decimal',
  xpReward: 'numeric',
  coinReward: 'numeric',
  startDate: 'text',
  endDate: 'text',
} as const;

export function ChallengeForm({ communityId, today, challenge }: Props): ReactElement {
  const navigation = useNavigation();
  const create = useCreatorChange('POST /communities/:id/challenges');
  const edit = useCreatorChange('PATCH /challenges/:id');
  const end = useCreatorChange('DELETE /challenges/:id');
  const [clientId] = useState(randomUUID);
  const [ending, setEnding] = useState(false);
  const { control, handleSubmit, setError, setValue, formState } = useForm({
    resolver: resolveChallenge,
    defaultValues: challengeFormValues(challenge, today),
  });
  const { units } = KIND_RULES[useWatch({ control, name: 'kind' })];
  const isFixed = Boolean(challenge?.participantCount);

  const leave = { onSuccess: () => navigation.goBack() };
  const onError = besideField(edit, ['startDate', 'endDate'], setError);
  const submit = handleSubmit((body) => {
    if (body.endDate && body.endDate < today) setError('endDate', { message: t('creator.dayPassed') });
    else if (challenge) edit.mutate({ params: { id: challenge.id }, body }, { ...leave, onError });
    else create.mutate({ params: { id: communityId }, body: { ...body, clientId } }, leave);
  });
  return (
    <>
      <Screen>
        <BoundField control={control} name="title" label={t('creator.fields.title')} />
        {isFixed && challenge ? (
          <Fact label={t(`kinds.${challenge.kind}`)} value={challenge.unit} />
        ) : (
          <>
            <BoundChoices
              control={control}
              name="kind"
              label={t('creator.fields.kind')}
              values={KINDS}
              labelOf={(kind) => t(`kinds.${kind}`)}
              onChange={(kind) => setValue('unit', KIND_RULES[kind].units[0] ?? '')}
            />
            {units.length > 0 ? (
              <BoundChoices
                control={control}
                name="unit"
                label={t('creator.fields.unit')}
                values={units}
                labelOf={String}
              />
            ) : (
              <BoundField
                control={control}
                name="unit"
                label={t('creator.fields.unit')}
                autoCapitalize="none"
              />
            )}
          </>
        )}
        {(Object.keys(INPUT_MODES) as (keyof typeof INPUT_MODES)[]).map((name) => (
          <BoundField
            key={name}
            control={control}
            name={name}
            label={t(`creator.fields.${name}`)}
            inputMode={INPUT_MODES[name]}
          />
        ))}
        <Text variant="note">{t('creator.rules')}</Text>
        {challenge && <Button look="danger" label={t('creator.end')} onPress={() => setEnding(true)} />}
      </Screen>
      <SaveDock status={challenge ? edit : create} form={formState} onSave={() => submit()} />
      {challenge && ending && (
        <ConfirmSheet
          title={t('creator.endTitle', challenge)}
          action={t('creator.end')}
          status={end}
          onConfirm={() => end.mutate({ params: { id: challenge.id } }, leave)}
          onClose={() => setEnding(false)}
        >
          <Text>{t('creator.endHelp')}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}
