import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import {
  GradientFill,
  Icon,
  MOTION,
  RADIUS,
  SIZE,
  SPACING,
  Text,
  Touchable,
  useCardStyle,
  useTheme,
  type IconComponent,
} from '../design-system';
import { usePendingOrders } from '../hooks/usePendingOrders';
import { useTabBarSpace } from '../hooks/useTabBarSpace';
import type { TabParamList } from '../shared/routes';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, IconComponent> = {
  Dashboard: House,
  Orders: ReceiptText,
  Store,
  Inventory: Package,
  Team: Users,
  Wallet,
};

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const { colors } = useTheme();
  const bottom = useTabBarSpace() - SIZE.tabBar;
  const pendingCount = usePendingOrders().data?.length ?? 0;
  const [tabLayouts, setTabLayouts] = useState<Record<string, LayoutRectangle>>(
    {},
  );
  // The bar follows after the frame that shows the tab's screen.
  const selectedKey = useDeferredValue(state.routes[state.index].key);

  const selectTab = useCallback(
    (routeKey: string, name: TabName) => {
      const event = navigation.emit({
        type: 'tabPress',
        target: routeKey,
        canPreventDefault: true,
      });
      if (!event.defaultPrevented) {
        navigation.navigate(name);
      }
    },
    [navigation],
  );
  const saveLayout = useCallback(
    (routeKey: string, layout: LayoutRectangle) =>
      setTabLayouts(layouts =>
        layout.width > 0 ? { ...layouts, [routeKey]: layout } : layouts,
      ),
    [],
  );

  return (
    <View
      style={[
        useCardStyle(),
        styles.bar,
        { bottom, boxShadow: colors.floatingShadow },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabLayouts[selectedKey] && (
          <SelectionIndicator layout={tabLayouts[selectedKey]} />
        )}
        {state.routes.map(({ key, name }) => (
          <TabButton
            key={key}
            routeKey={key}
            name={name as TabName}
            isSelected={key === selectedKey}
            badgeCount={name === 'Orders' ? pendingCount : 0}
            onSelect={selectTab}
            onLayout={saveLayout}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  routeKey: string;
  name: TabName;
  isSelected: boolean;
  badgeCount: number;
  onSelect: (routeKey: string, name: TabName) => void;
  onLayout: (routeKey: string, layout: LayoutRectangle) => void;
}

// The tab bar renders on every navigation, which changes two of its buttons at most.
const TabButton = memo(function TabButtonView({
  routeKey,
  name,
  isSelected,
  badgeCount,
  onSelect,
  onLayout,
}: TabButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'onPrimary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0
          ? t('common.tabWithPending', { label, count: badgeCount })
          : label
      }
      onPress={() => onSelect(routeKey, name)}
      onLayout={event => onLayout(routeKey, event.nativeEvent.layout)}
      style={styles.tab}
    >
      <View>
        <Icon icon={TAB_ICONS[name]} color={color} />
        {badgeCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.dangerFill }]}>
            <Text
              variant="tabLabel"
              color="onFill"
              allowFontScaling={false}
              numberOfLines={1}
            >
              {badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text variant="tabLabel" color={color} allowFontScaling={false}>
        {label}
      </Text>
    </Touchable>
  );
});

const SelectionIndicator = memo(function SelectionIndicatorView({
  layout: { x, width },
}: {
  layout: LayoutRectangle;
}) {
  const { colors } = useTheme();
  const position = useAnimatedStyle(
    () => ({
      left: withSpring(x, MOTION.spring),
      width: withSpring(width, MOTION.spring),
    }),
    [x, width],
  );
  return (
    <Animated.View style={[styles.indicator, position]}>
      <GradientFill stops={colors.primaryGradient} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    width: '94%',
    maxWidth: 520,
    height: SIZE.tabBar,
    padding: 5,
    borderRadius: RADIUS.tabBar,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 3,
  },
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  badge: {
    position: 'absolute',
    top: -6,
    left: 14,
    minWidth: 18,
    height: 18,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
