import { takesManualLogs } from '@fitness/domain/rules/kinds';
import type { TodayItem } from '@fitness/domain/schemas/progress';
import { useNavigation } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { kindLooks, type IconName } from '../../theme/kinds';
import { useReducedMotion } from '../../theme/motion';
import { accents, colors, radius, shadow, space, type Accent } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

type Props = { items: TodayItem[] };
type Tile = {
  key: string;
  icon: IconName;
  accent: Accent;
  label: string;
  note?: string;
  act(): void;
};

const LOG_TILES = 2;

export function PlusMenu({ items }: Props): ReactElement {
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const tiles: Tile[] = [
    {
      key: 'add',
      icon: 'add-circle',
      accent: 'indigo',
      label: t('today.addChallenge'),
      act: () => navigation.navigate('Picker'),
    },
    { key: 'track', ...kindLooks.walk, label: t('tracker.tile'), act: () => navigation.navigate('Tracker') },
    {
      key: 'pushUps',
      ...kindLooks.pushups,
      label: t('kinds.pushups'),
      act: () => navigation.navigate('PushUps'),
    },
    { key: 'food', ...kindLooks.nutrition, label: t('food.title'), act: () => navigation.navigate('Food') },
    ...items
      .filter(({ challenge, completed }) => !completed && takesManualLogs(challenge.kind))
      .slice(0, LOG_TILES)
      .map(({ challenge: { id, kind, title } }) => ({
        key: id,
        ...kindLooks[kind],
        label: t('tracker.progressTile'),
        note: title,
        act: () => navigation.navigate('Challenge', { id }),
      })),
  ];
  return (
    <>
      <IconButton
        icon="add"
        label={t('today.plus')}
        ink={colors.onColor}
        ground={colors.brand}
        style={styles.plus}
        onPress={() => setOpen(true)}
      />
      <Modal
        aria-label={t('today.plus')}
        transparent
        visible={open}
        animationType={useReducedMotion() ? 'none' : 'fade'}
        onRequestClose={() => setOpen(false)}
      >
        <BlurView intensity={40} tint="dark" style={styles.blur}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            style={StyleSheet.absoluteFill}
            onPress={() => setOpen(false)}
          />
          <Row wrap style={styles.tiles}>
            {tiles.map(({ key, icon, accent, label, note, act }) => (
              <Tappable
                key={key}
                style={[styles.tile, { backgroundColor: accents[accent].text }]}
                onPress={() => {
                  setOpen(false);
                  act();
                }}
              >
                <Icon name={icon} size={28} color={colors.onColor} />
                <Text variant="label" centred numberOfLines={2} color={colors.onColor}>
                  {label}
                </Text>
                {note && (
                  <Text variant="note" centred numberOfLines={2} color={colors.onColor}>
                    {note}
                  </Text>
                )}
              </Tappable>
            ))}
          </Row>
        </BlurView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  plus: {
    position: 'absolute',
    right: 24,
    bottom: space.xl,
    width: 52,
    height: 52,
    borderWidth: 3,
    borderColor: colors.card,
    boxShadow: shadow.raised,
  },
  blur: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  tiles: { maxWidth: 300, justifyContent: 'center' },
  tile: {
    width: 140,
    minHeight: 120,
    borderRadius: radius.sheet,
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
  },
});
