import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from '@/theme/layout';

const SHORT_SCREEN_MAX_HEIGHT = 700;
const TABLET_MIN_SIZE = 600;

interface LayoutSize {
  safeWidth: number;
  safeHeight: number;
  /** The width inside the padded content column. */
  contentWidth: number;
  isLandscape: boolean;
  isShort: boolean;
  isTablet: boolean;
}

export function useLayoutSize(): LayoutSize {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeWidth = width - insets.left - insets.right;
  const safeHeight = height - insets.top - insets.bottom;
  return {
    safeWidth,
    safeHeight,
    contentWidth: Math.min(safeWidth, MAX_CONTENT_WIDTH) - 2 * SCREEN_PADDING,
    isLandscape: width > height,
    isTablet: Math.min(width, height) >= TABLET_MIN_SIZE,
    isShort: safeHeight <= SHORT_SCREEN_MAX_HEIGHT,
  };
}
