import { profileInput, type User } from '@fitness/domain/schemas/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Avatar } from './Avatar';
import { InterestChips } from './InterestChips';
import { useAvatarUpload, useEditProfile } from '../../hooks/accounts/useProfile';
import { besideField } from '../../hooks/besideField';
import { usePictureUpload } from '../../hooks/usePictureUpload';
import { t } from '../../i18n';
import { BoundField } from '../ui/BoundField';
import { Button } from '../ui/Button';
import { Failure } from '../ui/Failure';
import { Row } from '../ui/Row';
import { SaveDock } from '../ui/SaveDock';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

type Props = { user: User };

const FORM = profileInput.pick({ displayName: true, interests: true, timezone: true });

export function ProfileForm({ user }: Props): ReactElement {
  const navigation = useNavigation();
  const save = useEditProfile();
  const upload = useAvatarUpload();
  const picture = usePictureUpload((body) => upload.mutateAsync({ body }));
  const { control, handleSubmit, setError, setValue, formState } = useForm({
    resolver: zodResolver(FORM),
    defaultValues: user,
  });
  const { field: interests } = useController({ control, name: 'interests' });
  const deviceZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const submit = handleSubmit((values) =>
    save.mutate(values, {
      onSuccess: () => navigation.goBack(),
      onError: besideField(save, ['displayName'], setError),
    }),
  );
  return (
    <>
      <Screen>
        <Row>
          <Avatar url={user.avatarUrl} size={72} />
          <Button
            look="soft"
            label={t('common.choosePicture')}
            busy={upload.isPending}
            onPress={() => picture.mutate()}
          />
        </Row>
        <Failure of={picture} />
        <BoundField
          control={control}
          name="displayName"
          label={t('accounts.displayName')}
          autoCorrect={false}
        />
        <InterestChips interests={interests.value} onChange={interests.onChange} />
        <BoundField
          control={control}
          name="timezone"
          label={t('settings.timezone')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Text variant="note">{t('settings.zoneHelp')}</Text>
        {deviceZone !== user.timezone && (
          <Button
            look="soft"
            label={t('settings.useDeviceZone', { zone: deviceZone })}
            onPress={() => setValue('timezone', deviceZone, { shouldDirty: true, shouldValidate: true })}
          />
        )}
      </Screen>
      <SaveDock status={save} form={formState} onSave={() => submit()} />
    </>
  );
}
