import { ForgotPasswordScreen } from '../view/screens/password/ForgotPasswordScreen';
import { SignInScreen } from '../view/screens/sign-in/SignInScreen';
import { renderScreenLayout } from './renderScreenLayout';
import { PUBLIC_SCREENS } from './sharedScreens';
import { Stack, useStackOptions } from './stack';

export function SignedOutNavigator() {
  return (
    <Stack.Navigator
      screenOptions={useStackOptions()}
      screenLayout={renderScreenLayout}
    >
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      {PUBLIC_SCREENS}
    </Stack.Navigator>
  );
}
