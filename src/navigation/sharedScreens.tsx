import type { ReactElement } from 'react';
import { AlertSettingsScreen } from '../view/screens/alert-settings/AlertSettingsScreen';
import { HelpScreen } from '../view/screens/help/HelpScreen';
import { LegalScreen } from '../view/screens/help/LegalScreen';
import { SupportScreen } from '../view/screens/help/SupportScreen';
import { ChangePasswordScreen } from '../view/screens/password/ChangePasswordScreen';
import { Stack } from './stack';

/** The screens that need no account. */
export const PUBLIC_SCREENS: ReactElement[] = [
  <Stack.Screen key="Terms" name="Terms" component={LegalScreen} />,
  <Stack.Screen key="Privacy" name="Privacy" component={LegalScreen} />,
];

/** The screens of both roles. */
export const ACCOUNT_SCREENS: ReactElement[] = [
  <Stack.Screen
    key="AlertSettings"
    name="AlertSettings"
    component={AlertSettingsScreen}
  />,
  <Stack.Screen key="Help" name="Help" component={HelpScreen} />,
  <Stack.Screen key="Support" name="Support" component={SupportScreen} />,

  <Stack.Screen
    key="ChangePassword"
    name="ChangePassword"
    component={ChangePasswordScreen}
  />,
];
