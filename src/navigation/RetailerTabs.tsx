import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { TabParamList } from '../shared/routes';
import { DashboardScreen } from '../view/screens/dashboard/DashboardScreen';
import { OrdersScreen } from '../view/screens/orders/OrdersScreen';
import { TeamScreen } from '../view/screens/team/TeamScreen';
import { WalletScreen } from '../view/screens/wallet/WalletScreen';
import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => (
  <FloatingTabBar {...props} />
);

export function RetailerTabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Team" component={TeamScreen} />
      <Tab.Screen name="Wallet" component={WalletScreen} />
    </Tab.Navigator>
  );
}
