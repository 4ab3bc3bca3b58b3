import type { User } from '@fitness/domain/schemas/accounts';
import type { Body } from '@fitness/domain/schemas/api';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { useSaveProfile } from '../../hooks/accounts/useProfile';
import { useSignOut } from '../../hooks/accounts/useSignIn';
import { t } from '../../i18n';
import { announce } from '../../services/toasts';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { LinkRow } from '../ui/LinkRow';
import { Text } from '../ui/Text';
import { TimeRow } from '../ui/TimeRow';
import { Toggle } from '../ui/Toggle';

type Props = { user: User };

export function SettingsList({ user }: Props): ReactElement {
  const navigation = useNavigation();
  const save = useSaveProfile();
  const signOut = useSignOut();
  const [asking, setAsking] = useState<'signOut' | 'delete'>();
  const change = (body: Body<'PATCH /me'>): void =>
    save.mutate({ body }, { onError: ({ message }) => announce('error', message) });
  const close = (): void => setAsking(undefined);
  return (
    <>
      {user.role === 'admin' && (
        <LinkRow icon="shield" label={t('admin.title')} onPress={() => navigation.navigate('Admin')} />
      )}
      {user.role !== 'member' && (
        <LinkRow icon="megaphone" label={t('creator.title')} onPress={() => navigation.navigate('Creator')} />
      )}
      <LinkRow
        icon="create"
        label={t('settings.editProfile')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <LinkRow
        icon="card"
        label={t('billing.subscriptions')}
        onPress={() => navigation.navigate('Subscriptions')}
      />
      <Card>
        <Text variant="title">{t('settings.reminders')}</Text>
        <TimeRow
          label={t('settings.morning')}
          time={user.morningReminder}
          onChange={(morningReminder) => change({ morningReminder })}
        />
        <TimeRow
          label={t('settings.streak')}
          time={user.streakReminder}
          onChange={(streakReminder) => change({ streakReminder })}
        />
      </Card>
      {user.role !== 'admin' && (
        <Card>
          <Toggle
            label={t('creator.mode')}
            on={user.role === 'creator'}
            busy={save.isPending}
            onChange={(creatorMode) => change({ creatorMode })}
          />
        </Card>
      )}
      <LinkRow icon="key" label={t('permissions.title')} onPress={() => navigation.navigate('Permissions')} />
      <LinkRow
        icon="lock-closed"
        label={t('settings.password.title')}
        onPress={() => navigation.navigate('Password')}
      />
      <LinkRow
        icon="document-text"
        label={t('settings.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <LinkRow icon="bug" label={t('reports.title')} onPress={() => navigation.navigate('BugReport')} />
      <LinkRow icon="log-out" label={t('accounts.signOut')} onPress={() => setAsking('signOut')} />
      <LinkRow danger icon="trash" label={t('settings.deletion.title')} onPress={() => setAsking('delete')} />
      {asking === 'delete' && <DeleteAccountSheet coins={user.coins} onClose={close} />}
      {asking === 'signOut' && (
        <ConfirmSheet
          title={t('accounts.signOutTitle')}
          action={t('accounts.signOut')}
          status={signOut}
          onConfirm={() => signOut.mutate()}
          onClose={close}
        >
          <Text>{t('accounts.signOutHelp')}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}
