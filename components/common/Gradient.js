import { LinearGradient } from 'expo-linear-gradient';

import { gradients } from '../../utils/theme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** `name` is a key of `gradients`. */
export function Gradient({ name, ...viewProps }) {
  return (
    <LinearGradient colors={gradients[name]} start={TOP_LEFT} end={BOTTOM_RIGHT} {...viewProps} />
  );
}
