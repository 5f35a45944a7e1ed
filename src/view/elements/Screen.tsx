import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Column,
  PageBackground,
  ScreenHeader,
  SIZE,
  SPACING,
  useLayout,
  useTheme,
  type ScreenHeaderProps,
} from '../../design-system';
import { useTabBarSpace } from '../../hooks/useTabBarSpace';
import { OfflineBanner } from './OfflineBanner';
import { SCROLL_MARGIN } from './ScrollContent';

interface ScreenProps extends ScreenHeaderProps {
  /** Fixed content under the header, such as tabs or a search field. */
  toolbar?: ReactNode;
  /** The screen's main action, which stays above the keyboard. */
  footer?: ReactNode;
}

/** The frame of every screen: background, header, offline banner, a scrolling child and a footer. */
export function Screen({
  toolbar,
  footer,
  children,
  ...header
}: PropsWithChildren<ScreenProps>) {
  const { colors } = useTheme();
  const { gutter, pane } = useLayout();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarSpace = useTabBarSpace();
  const bottomSpace = isTab ? tabBarSpace : insets.bottom;
  // A split view has one background, one set of side insets and one offline banner.
  const isDetailPane = pane?.kind === 'detail';
  const sidePadding = !pane && {
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const footerSurface = !isTab &&
    !pane && [
      styles.footerBar,
      { backgroundColor: colors.card, borderColor: colors.border },
    ];

  return (
    <View
      style={[
        styles.screen,
        sidePadding,
        { paddingTop: insets.top + SPACING.sm },
      ]}
    >
      {!pane && <PageBackground />}
      <Column gap="md" style={[styles.column, { paddingHorizontal: gutter }]}>
        <ScreenHeader
          {...header}
          onBack={isDetailPane ? undefined : header.onBack}
        />
        {!isDetailPane && <OfflineBanner />}
        {toolbar}
      </Column>
      <View
        style={[
          styles.column,
          styles.content,
          !footer && {
            marginBottom: bottomSpace + (isTab ? SCROLL_MARGIN : 0),
          },
        ]}
      >
        {children}
      </View>
      {!!footer && (
        <KeyboardStickyView
          offset={{ opened: bottomSpace }}
          style={[footerSurface, { paddingBottom: bottomSpace }]}
        >
          <Column
            gap="sm"
            style={[
              styles.column,
              styles.footer,
              { paddingHorizontal: gutter },
            ]}
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flex: 1, marginTop: SCROLL_MARGIN },
  column: {
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
  },
  footerBar: { borderTopWidth: 1 },
  footer: { paddingVertical: SPACING.md },
});
