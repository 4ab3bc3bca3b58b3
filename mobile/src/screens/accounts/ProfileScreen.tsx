import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { SampleNotice } from '../../components/shell/SampleNotice';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { FigureCard } from '../../components/ui/FigureCard';
import { Headline } from '../../components/ui/Headline';
import { Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { Unloaded } from '../../components/ui/Unloaded';
import { useProfile } from '../../hooks/accounts/useProfile';
import { useSignOut } from '../../hooks/accounts/useSignIn';
import { t } from '../../i18n';
import { kindLooks } from '../../theme/kinds';

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const profile = useProfile();
  const signOut = useSignOut();
  const [asking, setAsking] = useState(false);
  const user = profile.data;
  if (!user) return <Unloaded query={profile} />;
  return (
    <Screen>
      <Card>
        <Headline icon="person" accent="indigo" title={user.displayName} note={user.email}>
          <Pill accent="amber" icon="trophy" label={t('accounts.level', { level: user.level })} />
        </Headline>
        {user.interests.length > 0 && (
          <Row wrap>
            {user.interests.map((kind) => (
              <Pill key={kind} {...kindLooks[kind]} label={t(`kinds.${kind}`)} />
            ))}
          </Row>
        )}
      </Card>
      <Row>
        <FigureCard icon="flame" accent="orange" value={user.streakCurrent} caption={t('accounts.streak')} />
        <FigureCard
          icon="ribbon"
          accent="violet"
          value={user.streakBest}
          caption={t('accounts.bestStreak')}
        />
      </Row>
      <SampleNotice />
      <Button look="soft" label={t('permissions.title')} onPress={() => navigation.navigate('Permissions')} />
      {user.role === 'admin' && (
        <Button look="soft" label={t('admin.title')} onPress={() => navigation.navigate('Admin')} />
      )}
      <Button look="danger" label={t('accounts.signOut')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t('accounts.signOutTitle')}
          action={t('accounts.signOut')}
          status={signOut}
          onConfirm={() => signOut.mutate()}
          onClose={() => setAsking(false)}
        >
          <Text>{t('accounts.signOutHelp')}</Text>
        </ConfirmSheet>
      )}
    </Screen>
  );
}
