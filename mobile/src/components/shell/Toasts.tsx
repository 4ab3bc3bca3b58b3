import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { radius, shadow, space } from '../../theme/tokens';
import { Notice } from '../ui/Notice';

const config: ToastConfig = {
  success: ({ text1 }) => (
    <View style={styles.toast}>
      {text1 ? <Notice accent="green" icon="checkmark-circle" text={text1} /> : null}
    </View>
  ),
  error: ({ text1 }) => <View style={styles.toast}>{text1 ? <Notice text={text1} /> : null}</View>,
};

export function Toasts(): ReactElement {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.sm} />;
}

const styles = StyleSheet.create({
  toast: { width: '92%', borderRadius: radius.button, boxShadow: shadow.raised },
});
