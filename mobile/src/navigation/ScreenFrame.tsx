import { useIsFocused } from '@react-navigation/native';
import { Suspense, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '../components/ui/Spinner';

/** Waits for a screen's code, and keeps a keyboard out of a screen that another covers. */
function ScreenFrame({ children }: PropsWithChildren): ReactElement {
  const covered = { inert: !useIsFocused() };
  return (
    <View style={styles.frame} {...covered}>
      <Suspense fallback={<Spinner />}>{children}</Suspense>
    </View>
  );
}

export const framed = ({ children }: PropsWithChildren): ReactElement => (
  <ScreenFrame>{children}</ScreenFrame>
);

const styles = StyleSheet.create({ frame: { flex: 1 } });
