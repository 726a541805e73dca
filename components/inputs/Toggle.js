import { Switch } from 'react-native';

import { colors } from '../../utils/theme';

const TRACK_COLORS = { false: colors.inputBorder, true: colors.primary };

export function Toggle({ label, ...switchProps }) {
  return (
    <Switch
      aria-label={label}
      trackColor={TRACK_COLORS}
      thumbColor={colors.onButton}
      activeThumbColor={colors.onButton}
      ios_backgroundColor={colors.inputBorder}
      {...switchProps}
    />
  );
}
