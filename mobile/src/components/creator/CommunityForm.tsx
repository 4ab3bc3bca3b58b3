import { MEMBERSHIP_CENTS, PRICE_TIERS } from '@fitness/domain/rules/prices';
import type { Body } from '@fitness/domain/schemas/api';
import { communityInput, type Community } from '@fitness/domain/schemas/communities';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useCreatorChange } from '../../hooks/creator/useCreator';
import { usePictureUpload } from '../../hooks/usePictureUpload';
import { t } from '../../i18n';
import { monthlyPrice } from '../../i18n/money';
import { BillingNotice } from '../billing/BillingNotice';
import { BoundChoices } from '../ui/BoundChoices';
import { BoundField } from '../ui/BoundField';
import { Button } from '../ui/Button';
import { Failure } from '../ui/Failure';
import { SaveDock } from '../ui/SaveDock';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

type Props = { community?: Community };

export function CommunityForm({ community }: Props): ReactElement {
  const navigation = useNavigation();
  const create = useCreatorChange('POST /communities');
  const edit = useCreatorChange('PATCH /communities/:id');
  const upload = useCreatorChange('PUT /communities/:id/cover');
  const [cover, setCover] = useState<Uint8Array>();
  const picture = usePictureUpload(setCover);
  const [clientId] = useState(randomUUID);
  const { control, handleSubmit, formState } = useForm<z.input<typeof communityInput>>({
    resolver: zodResolver(communityInput),
    defaultValues: community ?? { name: '', description: '', priceTier: 'free' },
  });

  // If only the cover fails, saving again edits the community that was just made.
  const save = useMutation({
    async mutationFn(body: Omit<Body<'POST /communities'>, 'clientId'>) {
      const existing = community ?? create.data;
      const { id } = await (existing
        ? edit.mutateAsync({ params: { id: existing.id }, body })
        : create.mutateAsync({ body: { ...body, clientId } }));
      if (cover) await upload.mutateAsync({ params: { id }, body: cover });
      return id;
    },
    onSuccess(id) {
      navigation.goBack();
      if (!community) navigation.navigate('Studio', { id });
    },
  });
  const submit = handleSubmit((values) => save.mutate(values));
  return (
    <>
      <Screen>
        <BoundField control={control} name="name" label={t('creator.name')} />
        <BoundField multiline control={control} name="description" label={t('creator.description')} />
        <BoundChoices
          control={control}
          name="priceTier"
          label={t('creator.price')}
          values={PRICE_TIERS}
          labelOf={(tier) => (tier === 'free' ? t('communities.free') : monthlyPrice(MEMBERSHIP_CENTS[tier]))}
        />
        {community && <Text variant="note">{t('creator.priceHelp')}</Text>}
        <BillingNotice />
        <Button
          look="soft"
          label={t(cover ? 'creator.coverChosen' : 'creator.cover')}
          onPress={() => picture.mutate()}
        />
        <Failure of={picture} />
      </Screen>
      <SaveDock
        status={save}
        form={{ errors: formState.errors, isDirty: formState.isDirty || cover !== undefined }}
        onSave={() => submit()}
      />
    </>
  );
}
