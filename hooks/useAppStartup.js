import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { monitorDeviceState } from '../services/deviceState';
import { useSessionStore } from '../stores/sessionStore';

const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  JetBrainsMono_500Medium,
  ...Ionicons.font,
};

/** Loads the fonts and the stored session, without the network. Returns true when both are done. */
export function useAppStartup() {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isRestored = useSessionStore((state) => state.isRestored);
  const restoreSession = useSessionStore((state) => state.restoreSession);

  useEffect(() => {
    monitorDeviceState();
    restoreSession();
  }, [restoreSession]);

  return isRestored && (areFontsLoaded || fontError !== null);
}
