import { focusManager, onlineManager } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountScope } from './components/shell/AccountScope';
import { CrashBoundary } from './components/shell/CrashBoundary';
import { Toasts } from './components/shell/Toasts';
import { TapShield } from './components/ui/TapShield';
import { RootStack } from './navigation/RootStack';
import { SignedInApp } from './navigation/SignedInApp';
import { host } from './services/device/host';
import { recorder } from './services/recorder';
import { loadTokens } from './services/signIn';
import { signInStore } from './stores/signInStore';
import { colors } from './theme/tokens';

onlineManager.setEventListener(host.watchConnection);
AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
host.keepAppForOffline();
recorder.open().catch(() => recorder.pause());
loadTokens().catch(() => signInStore.setState({ tokens: null }));

export function App(): ReactElement {
  const tokens = signInStore((state) => state.tokens);
  return (
    <View style={styles.app}>
      <SafeAreaProvider>
        <CrashBoundary>
          {tokens !== undefined && (
            <AccountScope key={tokens?.userId} userId={tokens?.userId}>
              {tokens ? <SignedInApp /> : <RootStack user={null} />}
            </AccountScope>
          )}
        </CrashBoundary>
        <Toasts />
        <TapShield />
      </SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.page },
});
