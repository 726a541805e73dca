import { Dimensions } from 'react-native';

const BASE_WIDTH = 375;
const MIN_WIDTH = 320;
const MAX_WIDTH = 410;
const SCALE_STRENGTH = 0.3;

// The screen's shorter side is the same after a rotation or a window resize, so it is read once.
// Whatever depends on the window comes from useWindowLayout.
const screen = Dimensions.get('screen');
const deviceWidth = Math.min(Math.max(Math.min(screen.width, screen.height), MIN_WIDTH), MAX_WIDTH);

/** Scales a size that was designed for a 375-point phone, by a few percent at most. */
export function scaleSize(size) {
  return Math.round(size * (1 + (deviceWidth / BASE_WIDTH - 1) * SCALE_STRENGTH));
}
