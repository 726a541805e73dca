import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary, OfflineStrip, ToastHost } from './components/common';
import { useAppStartup } from './hooks/useAppStartup';
import { useSessionRevocation } from './hooks/useSessionRevocation';
import { AppNavigator } from './navigation/AppNavigator';
import { colors } from './utils/theme';

SplashScreen.preventAutoHideAsync();

export default function App() {
  const isReady = useAppStartup();
  useSessionRevocation();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      {isReady && (
        <KeyboardProvider>
          <SafeAreaProvider>
            <OfflineStrip />
            {/* Measures again below the strip, which takes the top inset while it shows. */}
            <SafeAreaProvider>
              <ErrorBoundary>
                <AppNavigator />
              </ErrorBoundary>
              <ToastHost />
            </SafeAreaProvider>
          </SafeAreaProvider>
        </KeyboardProvider>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
