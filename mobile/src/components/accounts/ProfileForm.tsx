import { profileInput, type User } from '@fitness/domain/schemas/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Avatar } from './Avatar';
import { InterestChips } from './InterestChips';
import { useAvatarUpload, useEditProfile } from '../../hooks/accounts/useProfile';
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

const FORM = profileInput.pick({ displayName: true, timezone: true });

export function ProfileForm({ user }: Props): ReactElement {
  const navigation = useNavigation();
  const save = useEditProfile();
  const upload = useAvatarUpload();
  const picture = usePictureUpload((body) => upload.mutateAsync({ body }));
  const [interests, setInterests] = useState(user.interests);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(FORM),
    defaultValues: user,
  });
  const deviceZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const submit = handleSubmit((values) =>
    save.mutate({ ...values, interests }, { onSuccess: () => navigation.goBack() }),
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
        <InterestChips interests={interests} onChange={setInterests} />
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
            onPress={() => setValue('timezone', deviceZone)}
          />
        )}
      </Screen>
      <SaveDock status={save} form={formState} onSave={() => submit()} />
    </>
  );
}
