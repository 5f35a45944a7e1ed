import { AutomationScreen } from '../view/screens/automation/AutomationScreen';
import { OrderDetailScreen } from '../view/screens/order-detail/OrderDetailScreen';
import { OrderHistoryScreen } from '../view/screens/orders/OrderHistoryScreen';
import { MemberFormScreen } from '../view/screens/team/MemberFormScreen';
import { TransactionsScreen } from '../view/screens/wallet/TransactionsScreen';
import { ImportRowsScreen } from '../view/screens/product-import/ImportRowsScreen';
import { ProductImportScreen } from '../view/screens/product-import/ProductImportScreen';
import { ProductFormScreen } from '../view/screens/product-form/ProductFormScreen';
import { PickerOrderScreen } from '../view/screens/picker/PickerOrderScreen';
import { renderScreenLayout } from './renderScreenLayout';
import { RetailerTabs } from './RetailerTabs';
import { ACCOUNT_SCREENS, PUBLIC_SCREENS } from './sharedScreens';
import { Stack, useStackOptions } from './stack';

export function RetailerNavigator() {
  return (
    <Stack.Navigator
      screenOptions={useStackOptions()}
      screenLayout={renderScreenLayout}
    >
      <Stack.Screen name="Tabs" component={RetailerTabs} />
      {/* Without getId, one preloaded screen serves whichever order is opened next. */}
      <Stack.Screen name="Order" component={OrderDetailScreen} />
      <Stack.Screen
        name="OrderPicking"
        component={PickerOrderScreen}
        getId={({ params }) => params.orderId}
      />
      <Stack.Screen name="Automation" component={AutomationScreen} />
      <Stack.Screen name="OrderHistory" component={OrderHistoryScreen} />
      <Stack.Screen name="MemberForm" component={MemberFormScreen} />
      <Stack.Screen name="Transactions" component={TransactionsScreen} />
      <Stack.Screen name="ProductImport" component={ProductImportScreen} />
      <Stack.Screen name="ImportRows" component={ImportRowsScreen} />
      <Stack.Screen name="ProductForm" component={ProductFormScreen} />
      {ACCOUNT_SCREENS}
      {PUBLIC_SCREENS}
    </Stack.Navigator>
  );
}
