import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useRef } from 'react';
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

const renderTabBar = (props: BottomTabBarProps) => (
  <FloatingTabBar {...props} />
);

export function RetailerTabs() {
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
