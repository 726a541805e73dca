import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '../../utils/theme';

/** A decorative Ionicon. `color` is a key of `colors`; the control around it carries the label. */
export function Icon({ name, size = 20, color = 'textMuted', style }) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
