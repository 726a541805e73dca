import { StyleSheet, View } from 'react-native';

import { useScreenInsets } from '../../hooks/useScreenInsets';
import { colors } from '../../utils/theme';

/** The root view of a screen. It keeps content clear of the side notches in landscape. */
export function Screen({ style, children }) {
  const { left, right } = useScreenInsets();
  return (
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right }, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
