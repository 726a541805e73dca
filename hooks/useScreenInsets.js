import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from './useWindowLayout';

/** The safe-area insets that a screen must keep itself. The tab bar takes the one on its side. */
export function useScreenInsets() {
  const insets = useSafeAreaInsets();
  const { isWide } = useWindowLayout();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  if (!isTabScreen) return insets;
  return isWide ? { ...insets, left: 0 } : { ...insets, bottom: 0 };
}
