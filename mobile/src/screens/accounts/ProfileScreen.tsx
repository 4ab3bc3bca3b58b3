import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/accounts/Avatar';
import { BadgeStrip } from '../../components/accounts/BadgeStrip';
import { SettingsList } from '../../components/accounts/SettingsList';
import { SampleNotice } from '../../components/shell/SampleNotice';
import { Card } from '../../components/ui/Card';
import { FigureCard } from '../../components/ui/FigureCard';
import { Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { Unloaded } from '../../components/ui/Unloaded';
import { useProfile } from '../../hooks/accounts/useProfile';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { t } from '../../i18n';
import { kindLooks } from '../../theme/kinds';

export function ProfileScreen(): ReactElement {
  const profile = useProfile();
  useRefreshOnFocus(profile.refetch);
  const user = profile.data;
  if (!user) return <Unloaded query={profile} />;
  return (
    <Screen>
      <Card>
        <Row>
          <Avatar url={user.avatarUrl} size={64} />
          <View style={styles.lines}>
            <Text variant="heading">{user.displayName}</Text>
            <Text variant="note">{user.email}</Text>
          </View>
        </Row>
        <Row wrap>
          <Pill accent="amber" icon="trophy" label={t('accounts.level', { level: user.level })} />
          <Pill accent="indigo" icon="diamond" label={t(`billing.tiers.${user.tier}`)} />
          {user.interests.map((kind) => (
            <Pill key={kind} {...kindLooks[kind]} label={t(`kinds.${kind}`)} />
          ))}
        </Row>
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
      <BadgeStrip level={user.level} />
      <SettingsList user={user} />
      <SampleNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({ lines: { flex: 1 } });
