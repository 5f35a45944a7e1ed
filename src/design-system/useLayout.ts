import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { BREAKPOINT, SPACING } from './tokens';

/** One side of a split view. */
export interface Pane {
  kind: 'list' | 'detail';
  width: number;
}

interface Layout {
  gutter: number;
  isTablet: boolean;
  /** True on a narrow phone or pane, or with enlarged text, where rows should stack. */
  isCompact: boolean;
  /** True with very large text, where a name needs the whole width of its row. */
  hasLargeText: boolean;
  pane?: Pane;
}

/** Half of the tablet gutter, since two panes meet at it. */
export const PANE_GUTTER = SPACING.md;

export const PaneContext = createContext<Pane | undefined>(undefined);

function getWindowGutter(width: number): number {
  if (width >= BREAKPOINT.tablet) {
    return SPACING.xl;
  }
  return width < BREAKPOINT.regularPhone ? SPACING.md : SPACING.lg;
}

/** Returns the layout of the enclosing pane, or else of the window. */
export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const pane = useContext(PaneContext);
  const scaledWidth = (pane?.width ?? width) / fontScale;
  return {
    gutter: pane ? PANE_GUTTER : getWindowGutter(width),
    isTablet: width >= BREAKPOINT.tablet,
    isCompact: scaledWidth < 350,
    hasLargeText: scaledWidth < 260,
    pane,
  };
}
