import { useWindowDimensions } from 'react-native';

const WIDE_WINDOW_WIDTH = 960;
const SHORT_WINDOW_HEIGHT = 500;
const LARGE_FONT_SCALE = 1.4;

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    isWide: width >= WIDE_WINDOW_WIDTH,
    isShort: height < SHORT_WINDOW_HEIGHT,
    isLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
