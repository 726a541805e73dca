import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../utils/theme';
import { Icon } from './Icon';

export function IconDisc({ icon, size = 40, color = 'accent' }) {
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
});
