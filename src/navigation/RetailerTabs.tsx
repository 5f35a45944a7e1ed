import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useRef } from 'react';
import type { Tag } from '../shared/redux/baseApi';
import { useAppDispatch } from '../shared/redux/hooks';
import { retryFailedQueries } from '../shared/redux/refreshTags';
import type { TabParamList } from '../shared/routes';
import { StoreClockRefresher } from '../view/elements/StoreClockRefresher';
import {
  TabLeaveContext,
  type LeaveInterceptor,
} from '../view/elements/TabLeaveGuard';
import { DashboardScreen } from '../view/screens/dashboard/DashboardScreen';
import { InventoryScreen } from '../view/screens/inventory/InventoryScreen';
import { OrdersScreen } from '../view/screens/orders/OrdersScreen';
import { StoreScreen } from '../view/screens/store/StoreScreen';
import { TeamScreen } from '../view/screens/team/TeamScreen';
import { WalletScreen } from '../view/screens/wallet/WalletScreen';
import { FloatingTabBar } from './FloatingTabBar';
import { OrderScreenPreloader } from './OrderScreenPreloader';
import { renderScreenLayout } from './renderScreenLayout';
import { usePreloadedTabs } from './usePreloadedTabs';

const Tab = createBottomTabNavigator<TabParamList>();

// A preloaded tab's request may have failed hours before the visit. The live updates retry the order lists.
const TAGS_RETRIED_ON_FOCUS: Partial<Record<keyof TabParamList, Tag>> = {
  Store: 'Store',
  Team: 'Team',
  Wallet: 'Wallet',
};

const renderTabBar = (props: BottomTabBarProps) => (
  <FloatingTabBar {...props} />
);

export function RetailerTabs() {
  const dispatch = useAppDispatch();
  const interceptorRef = useRef<LeaveInterceptor>(null);
  const preloadedTabs = usePreloadedTabs();
  return (
    <TabLeaveContext value={interceptorRef}>
      <StoreClockRefresher />
      <OrderScreenPreloader />
      <Tab.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          lazy: !preloadedTabs.includes(route.name),
        })}
        screenLayout={renderScreenLayout}
        tabBar={renderTabBar}
        screenListeners={({ navigation, route }) => ({
          focus: () => {
            const tag = TAGS_RETRIED_ON_FOCUS[route.name];
            if (tag) {
              dispatch(retryFailedQueries(tag));
            }
          },
          tabPress: event => {
            if (interceptorRef.current && !navigation.isFocused()) {
              event.preventDefault();
              interceptorRef.current(() => navigation.navigate(route.name));
            }
          },
        })}
      >
        <Tab.Screen name="Dashboard" component={DashboardScreen} />
        <Tab.Screen name="Orders" component={OrdersScreen} />
        <Tab.Screen name="Store" component={StoreScreen} />
        <Tab.Screen name="Inventory" component={InventoryScreen} />
        <Tab.Screen name="Team" component={TeamScreen} />
        <Tab.Screen name="Wallet" component={WalletScreen} />
      </Tab.Navigator>
    </TabLeaveContext>
  );
}
