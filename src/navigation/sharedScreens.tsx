import type { ReactElement } from 'react';
import { ChangePasswordScreen } from '../view/screens/password/ChangePasswordScreen';
import { Stack } from './stack';

/** The screens that need no account. */
export const PUBLIC_SCREENS: ReactElement[] = [];

/** The screens of both roles. */
export const ACCOUNT_SCREENS: ReactElement[] = [
  <Stack.Screen
    key="ChangePassword"
    name="ChangePassword"
    component={ChangePasswordScreen}
  />,
];
