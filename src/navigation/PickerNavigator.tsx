import { PickerOrderScreen } from '../view/screens/picker/PickerOrderScreen';
import { PickerQueueScreen } from '../view/screens/picker/PickerQueueScreen';
import { renderScreenLayout } from './renderScreenLayout';
import { ACCOUNT_SCREENS, PUBLIC_SCREENS } from './sharedScreens';
import { Stack, useStackOptions } from './stack';

export function PickerNavigator() {
  return (
    <Stack.Navigator
      screenOptions={useStackOptions()}
      screenLayout={renderScreenLayout}
    >
      <Stack.Screen name="PickerQueue" component={PickerQueueScreen} />
      <Stack.Screen
        name="Order"
        component={PickerOrderScreen}
        getId={({ params }) => params.orderId}
      />
      {ACCOUNT_SCREENS}
      {PUBLIC_SCREENS}
    </Stack.Navigator>
  );
}
