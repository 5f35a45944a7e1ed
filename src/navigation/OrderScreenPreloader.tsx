import {
  CommonActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { useDeferredValue, useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { selectFirstOpenOrderId } from '../shared/redux/ordersApi';
import { preloadRequested } from '../shared/redux/preloadedOrdersSlice';
import type { ScreenProps } from '../shared/routes';

// Longer than a transition. During a closing one, a preload would put the closing screen under the focused one.
const PRELOAD_DELAY_MS = 600;

/** Keeps one hidden Order screen mounted, since an update takes about half the time of a mount. */
export function OrderScreenPreloader() {
  const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  // Deferred, so that a new order is on screen before the hidden views render it.
  const orderId = useDeferredValue(useAppSelector(selectFirstOpenOrderId));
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
    dispatch(
      preloadRequested({ screenOrderId: orderId, paneOrderId: orderId }),
    );
  }, [dispatch, orderId]);

  // Opening an order uses up the hidden screen and changes isFocused, so the next one is ready before the user goes back.
  useEffect(() => {
    const timer = setTimeout(() => {
      if (orderId && navigation.getState().preloadedRoutes.length === 0) {
        navigation.preload('Order', { orderId });
      }
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocused, navigation, orderId, width]);

  return null;
}
