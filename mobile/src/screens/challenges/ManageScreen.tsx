import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureHandlerRootView } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AdviceCard } from '../../components/challenges/AdviceCard';
import { DaySummary } from '../../components/challenges/DaySummary';
import { PickRow } from '../../components/challenges/PickRow';
import { RestingCard } from '../../components/challenges/RestingCard';
import { SyncNotice } from '../../components/progress/SyncNotice';
import { Blank } from '../../components/ui/Blank';
import { Card } from '../../components/ui/Card';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Text } from '../../components/ui/Text';
import { Unloaded } from '../../components/ui/Unloaded';
import { useChallengeActions } from '../../hooks/challenges/useChallengeActions';
import { useChoosing } from '../../hooks/challenges/useChoosing';
import { t } from '../../i18n';
import { space } from '../../theme/tokens';

export function ManageScreen(): ReactElement {
  const navigation = useNavigation();
  const { query, choosing } = useChoosing();
  const { order } = useChallengeActions();
  const { bottom } = useSafeAreaInsets();
  // Leaves a sideways swipe to the stack's own gesture for going back.
  const [pan] = useState(() => Gesture.Pan().activeOffsetY([-4, 4]));
  if (!choosing) return <Unloaded query={query} />;

  const { today } = choosing;
  const move = (from: number, to: number): void =>
    void order(reorderItems(today.challenges, from, to).map(({ challengeId }) => challengeId));
  return (
    <GestureHandlerRootView>
      <ReorderableList
        data={today.challenges}
        keyExtractor={({ challengeId }) => challengeId}
        panGesture={pan}
        onReorder={({ from, to }) => move(from, to)}
        renderItem={({ item, index }) => (
          <PickRow item={item} today={today} index={index} onMove={(to) => move(index, to)} />
        )}
        contentContainerStyle={{ paddingBottom: bottom }}
        ListEmptyComponent={<Blank icon="list-outline" title={t('choosing.manage.none')} />}
        ListHeaderComponent={
          <View style={styles.part}>
            <SyncNotice />
            <Card>
              <DaySummary choosing={choosing} />
            </Card>
            <AdviceCard today={today} />
            <SectionHeading
              title={t('choosing.manage.active')}
              link={t('choosing.manage.add')}
              onPress={() => navigation.navigate('Picker')}
            />
          </View>
        }
        ListFooterComponent={
          <View style={styles.part}>
            {today.inactive.length > 0 && <Text variant="heading">{t('choosing.manage.notRunning')}</Text>}
            {today.inactive.map((item) => (
              <RestingCard key={item.challengeId} item={item} choosing={choosing} />
            ))}
          </View>
        }
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ part: { padding: space.lg, gap: space.md } });
