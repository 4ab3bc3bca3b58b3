import { CATEGORIES, DELIVERIES, REWARD_KINDS } from '@fitness/domain/rules/shelves';
import type { Reward } from '@fitness/domain/schemas/rewards';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { REWARD_FORM, rewardFormValues } from '../../hooks/rewards/rewardForm';
import { useCatalogChange } from '../../hooks/rewards/useOperator';
import { t } from '../../i18n';
import { announce } from '../../services/toasts';
import { BoundChoices } from '../ui/BoundChoices';
import { BoundField } from '../ui/BoundField';
import { SaveDock } from '../ui/SaveDock';
import { Screen } from '../ui/Screen';

type Props = PropsWithChildren<{ reward?: Reward; onCreated?: (id: string) => void }>;

const INPUTS = {
  title: {},
  brand: {},
  coinCost: { inputMode: 'numeric' },
  stock: { inputMode: 'numeric' },
  faceCents: { inputMode: 'decimal' },
  currency: { autoCapitalize: 'characters' },
  minLevel: { inputMode: 'numeric' },
  countries: { autoCapitalize: 'characters' },
  arrival: {},
  instructions: { multiline: true },
  terms: { multiline: true },
} as const;

export function RewardForm({ reward, onCreated, children }: Props): ReactElement {
  const create = useCatalogChange('POST /admin/rewards');
  const edit = useCatalogChange('PATCH /admin/rewards/:id');
  const [clientId] = useState(randomUUID);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(REWARD_FORM),
    values: rewardFormValues(reward),
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields } = formState;
  const isPool = useWatch({ control, name: 'delivery' }) === 'pool';

  const submit = handleSubmit((values) => {
    if (!reward)
      return create.mutate(
        { body: { ...values, clientId, stock: isPool ? 0 : values.stock } },
        { onSuccess: ({ id }) => onCreated?.(id) },
      );
    // Sending only what was changed leaves another operator's edits, and the falling stock, alone.
    const changed = Object.fromEntries(Object.entries(values).filter(([name]) => name in dirtyFields));
    edit.mutate(
      {
        params: { id: reward.id },
        body: { ...changed, stockWas: dirtyFields.stock ? reward.stock : undefined },
      },
      {
        onSuccess(saved) {
          reset(rewardFormValues(saved), { keepDirtyValues: false });
          announce('success', t('common.saved'));
        },
      },
    );
  });

  const status = reward ? edit : create;
  return (
    <>
      <Screen>
        {children}
        {!reward && (
          <BoundChoices
            control={control}
            name="kind"
            label={t('admin.catalog.kind')}
            values={REWARD_KINDS}
            labelOf={(kind) => t(`admin.catalog.kinds.${kind}`)}
          />
        )}
        {!reward && (
          <BoundChoices
            control={control}
            name="delivery"
            label={t('admin.catalog.delivery')}
            values={DELIVERIES}
            labelOf={(way) => t(`admin.catalog.deliveries.${way}`)}
          />
        )}
        {(Object.keys(INPUTS) as (keyof typeof INPUTS)[])
          .filter((name) => name !== 'stock' || !isPool)
          .map((name) => (
            <BoundField
              key={name}
              control={control}
              name={name}
              label={t(`admin.catalog.fields.${name}`)}
              {...INPUTS[name]}
            />
          ))}
        <BoundChoices
          control={control}
          name="category"
          label={t('admin.catalog.category')}
          values={CATEGORIES}
          labelOf={(category) => t(`rewards.categories.${category}`)}
        />
      </Screen>
      <SaveDock status={status} form={formState} onSave={() => submit()} />
    </>
  );
}
