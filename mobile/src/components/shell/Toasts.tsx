import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { t } from '../../i18n';
import { colors, COLUMN_WIDTH, radius, shadow, space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const config: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <View style={[styles.toast, styles.notice]}>
      {isVisible && text1 ? <Notice accent="green" icon="checkmark-circle" text={text1} /> : null}
    </View>
  ),
  error: ({ text1, isVisible }) => (
    <View style={[styles.toast, styles.notice]}>{isVisible && text1 ? <Notice text={text1} /> : null}</View>
  ),
  undo: ({ text1, isVisible, hide, props }: ToastConfigParams<{ undo(): void }>) =>
    isVisible && (
      <Row spread role="status" style={[styles.toast, styles.undo]}>
        <Text color={colors.onColor}>{text1}</Text>
        <Button
          look="soft"
          label={t('common.undo')}
          onPress={() => {
            hide();
            props.undo();
          }}
        />
      </Row>
    ),
};

const ABOVE_DOCK = 150;

export function Toasts(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast config={config} swipeable={false} topOffset={top + space.sm} bottomOffset={bottom + ABOVE_DOCK} />
  );
}

const styles = StyleSheet.create({
  // A notice lies over the title bar, whose back button must still work.
  notice: { pointerEvents: 'none' },
  toast: {
    width: '92%',
    maxWidth: COLUMN_WIDTH - space.xxl,
    borderRadius: radius.button,
    boxShadow: shadow.raised,
  },
  undo: { backgroundColor: colors.text, padding: space.sm, paddingLeft: space.lg },
});
