import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { Fragment, useEffect, useMemo } from 'react';
import {
  PageBackground,
  SheetProvider,
  ToastProvider,
  useTheme,
} from '../design-system';
import { AccountContext } from '../hooks/useAccount';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { startLiveUpdates } from '../shared/redux/liveUpdates';
import {
  selectAccount,
  selectIsSessionRestored,
} from '../shared/redux/sessionSlice';
import { restoreSession } from '../shared/redux/sessionThunks';
import {
  PickerAlerts,
  RetailerAlerts,
} from '../view/elements/alerts/AccountAlerts';
import { ErrorBoundary } from '../view/elements/ErrorBoundary';
import { PickerNavigator } from './PickerNavigator';
import { RetailerNavigator } from './RetailerNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { useLinking } from './useLinking';

const NAVIGATORS = {
  signedOut: SignedOutNavigator,
  picker: PickerNavigator,
  retailer: RetailerNavigator,
};
const ALERTS = {
  signedOut: Fragment,
  picker: PickerAlerts,
  retailer: RetailerAlerts,
};
const DOCUMENT_TITLE = { enabled: false };

export function RootNavigator() {
  const dispatch = useAppDispatch();
  const { isDark, colors } = useTheme();
  const isSessionRestored = useAppSelector(selectIsSessionRestored);
  const account = useAppSelector(selectAccount);
  const accountId = account?.id;
  const role = account?.role ?? 'signedOut';
  const linking = useLinking(role);
  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [isDark, colors]);

  useEffect(() => {
    dispatch(restoreSession());
  }, [dispatch]);
  useEffect(
    () => (accountId ? dispatch(startLiveUpdates()) : undefined),
    [accountId, dispatch],
  );

  if (!isSessionRestored) {
    return <PageBackground />;
  }
  const Navigator = NAVIGATORS[role];
  const Alerts = ALERTS[role];
  // The key discards every screen, sheet and toast of the previous account.
  return (
    <AccountContext key={accountId} value={account}>
      <ErrorBoundary>
        <NavigationContainer
          linking={linking}
          theme={navigationTheme}
          documentTitle={DOCUMENT_TITLE}
        >
          <ToastProvider>
            <SheetProvider>
              <Alerts>
                <Navigator />
              </Alerts>
            </SheetProvider>
          </ToastProvider>
        </NavigationContainer>
      </ErrorBoundary>
    </AccountContext>
  );
}
