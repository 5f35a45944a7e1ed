import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  PageBackground,
  PANE_GUTTER,
  PaneContext,
  useLayout,
  type Pane,
} from '../../design-system';

interface SplitViewProps {
  list: ReactNode;
  detail: ReactNode;
  hasSelection: boolean;
}

const LIST_WIDTH = { min: 330, max: 440, fraction: 0.4 };

function splitWidth(width: number): Record<Pane['kind'], Pane> {
  const { min, max, fraction } = LIST_WIDTH;
  const listWidth = Math.max(min, Math.min(max, Math.round(width * fraction)));
  return {
    list: { kind: 'list', width: listWidth },
    detail: { kind: 'detail', width: width - listWidth },
  };
}

/**
 * Shows two Screens side by side on a tablet. A narrower window shows `detail` in place of `list` if `hasSelection` is true.
 * `detail` stays mounted when the width changes, so a rotation keeps scan counts, typed text and open sheets.
 */
export function SplitView({ list, detail, hasSelection }: SplitViewProps) {
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const paddingLeft = insets.left + PANE_GUTTER;
  const paddingRight = insets.right + PANE_GUTTER;
  const contentWidth = useWindowDimensions().width - paddingLeft - paddingRight;
  const panes = useMemo(
    () => (isTablet ? splitWidth(contentWidth) : undefined),
    [isTablet, contentWidth],
  );

  return (
    <View style={[styles.row, panes && { paddingLeft, paddingRight }]}>
      {panes && <PageBackground />}
      {(!!panes || !hasSelection) && (
        <View style={panes ? { width: panes.list.width } : styles.fill}>
          <PaneContext value={panes?.list}>{list}</PaneContext>
        </View>
      )}
      {(!!panes || hasSelection) && (
        <View testID="detail-pane" style={styles.fill}>
          <PaneContext value={panes?.detail}>{detail}</PaneContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
});
