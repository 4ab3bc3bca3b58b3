import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { t } from '../../i18n';
import { useReducedMotion } from '../../theme/motion';
import { colors, COLUMN_WIDTH, radius, space } from '../../theme/tokens';

type Props = PropsWithChildren<{ title: string; onClose: () => void }>;

/** Open while it is mounted. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.sheet, { paddingBottom: bottom }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Row spread>
              <Text variant="heading">{title}</Text>
              <IconButton
                icon="close"
                label={t('common.close')}
                ink={colors.muted}
                ground={colors.inset}
                onPress={onClose}
              />
            </Row>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '85%',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: { padding: space.xl, gap: space.lg },
});
