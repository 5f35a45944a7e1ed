import { useWindowDimensions } from 'react-native';
import { BREAKPOINT, SPACING } from './tokens';

interface Layout {
  gutter: number;
  isTablet: boolean;
  /** True on a narrow phone or with enlarged text, where rows should stack. */
  isCompact: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const isTablet = width >= BREAKPOINT.tablet;
  const phoneGutter = width < BREAKPOINT.regularPhone ? SPACING.md : SPACING.lg;
  return {
    gutter: isTablet ? SPACING.xl : phoneGutter,
    isTablet,
    isCompact: width / fontScale < 350,
  };
}
