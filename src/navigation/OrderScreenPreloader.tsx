import {
  CommonActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { selectFirstOpenOrderId } from '../shared/redux/ordersApi';
import { preloadRequested } from '../shared/redux/preloadedOrdersSlice';
import type { ScreenProps } from '../shared/routes';

// Longer than a closing transition, during which a preload would put the closing screen under the tabs.
const PRELOAD_DELAY_MS = 600;

/** Keeps one hidden Order screen mounted while the tabs are focused, since an update is several times faster than a mount. */
export function OrderScreenPreloader() {
  const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  const orderId = useAppSelector(selectFirstOpenOrderId);
  const dispatch = useAppDispatch();

  // The stack keeps a preloaded screen's offset when the window widens, and would treat it as partly open.
  useEffect(() => {
    const state = navigation.getState();
    if (state.preloadedRoutes.length > 0) {
      const stateWithoutPreload = { ...state, preloadedRoutes: [] };
      navigation.dispatch(CommonActions.reset(stateWithoutPreload));
    }
  }, [navigation, width]);

  useEffect(() => {
    if (!isFocused || !orderId) {
      return;
    }
    const timer = setTimeout(() => {
      dispatch(
        preloadRequested({ screenOrderId: orderId, paneOrderId: orderId }),
      );
      if (navigation.getState().preloadedRoutes.length === 0) {
        navigation.preload('Order', { orderId });
      }
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isFocused, navigation, orderId, width]);

  return null;
}
