import type { PropsWithChildren, ReactNode } from 'react';
import { DASHBOARD_ORDER_COUNT } from '../../../config';
import { useLayout } from '../../../design-system';
import {
  useBackgroundService,
  useNotificationPermission,
  usePushRegistration,
} from '../../../hooks/alerts/useAlertSetup';
import { useKeepAwake } from '../../../hooks/alerts/useKeepAwake';
import { useNewOrderAnnouncement } from '../../../hooks/alerts/useNewOrderAnnouncement';
import { usePendingOrderAlert } from '../../../hooks/alerts/usePendingOrderAlert';
import { usePushMessages } from '../../../hooks/alerts/usePushMessages';
import { useAccount } from '../../../hooks/useAccount';
import {
  useCurrentRoute,
  type CurrentRoute,
} from '../../../hooks/useCurrentRoute';
import type { Order } from '../../../shared/api/schema.generated';
import { useGetDashboardQuery } from '../../../shared/redux/dashboardApi';
import { ordersApi } from '../../../shared/redux/ordersApi';
import { AlertFrame } from './AlertFrame';
import { NoticeBanner } from './NoticeBanner';
import { PendingOrderBanner } from './PendingOrderBanner';

// These subscriptions keep every open order current and cached, whichever screen is showing.
const { useInfiniteQuerySubscription: useOrderListSubscription } =
  ordersApi.endpoints.listOrders;

/** Reports whether the screen of `route` shows the countdown and Accept of `order` itself. */
function isShownOnRoute(
  order: Order,
  route: CurrentRoute,
  {
    isTablet,
    dashboardOrders,
  }: { isTablet: boolean; dashboardOrders: Order[] },
): boolean {
  const { tab = 'pending', orderId } = route.params ?? {};
  const isListShown = isTablet || !orderId;
  return (
    (route.name === 'Dashboard' && dashboardOrders.includes(order)) ||
    (route.name === 'Orders' && tab === 'pending' && isListShown) ||
    (route.name !== 'OrderPicking' && orderId === order.id)
  );
}

/** Wraps a retailer's navigator in the alert sound, banners and notifications that work on every screen. */
export function RetailerAlerts({ children }: PropsWithChildren) {
  const pendingOrders = usePendingOrderAlert();
  useNewOrderAnnouncement(pendingOrders);
  const route = useCurrentRoute();
  const { isTablet } = useLayout();
  const { data: dashboard, error: dashboardError } = useGetDashboardQuery();
  useOrderListSubscription({ tab: 'active' });
  // A paused store can resume by itself, so only a closed one lets the screen lock.
  useKeepAwake(
    dashboard?.store.status !== 'closed' || pendingOrders.length > 0,
  );

  // A Dashboard that failed to load shows its error in place of its orders.
  const dashboardOrders =
    dashboardError && !dashboard
      ? []
      : pendingOrders.slice(-DASHBOARD_ORDER_COUNT);
  const bannerOrders = pendingOrders.filter(
    order =>
      route && !isShownOnRoute(order, route, { isTablet, dashboardOrders }),
  );
  const [order] = bannerOrders;
  return (
    <AccountAlerts
      orderBanner={
        order && (
          <PendingOrderBanner
            key={order.id}
            order={order}
            pendingCount={bannerOrders.length}
          />
        )
      }
    >
      {children}
    </AccountAlerts>
  );
}

/** Wraps a picker's navigator in the banners and notifications that work on every screen. */
export function PickerAlerts({ children }: PropsWithChildren) {
  useOrderListSubscription({ tab: 'preparing' });
  useOrderListSubscription({ tab: 'packed' });
  useKeepAwake(true);
  return <AccountAlerts>{children}</AccountAlerts>;
}

function AccountAlerts({
  orderBanner,
  children,
}: PropsWithChildren<{ orderBanner?: ReactNode }>) {
  const { notice, openMessage, dismissMessage } = usePushMessages();
  useNotificationPermission();
  usePushRegistration();
  useBackgroundService(useAccount().storeName);

  const banner = (orderBanner || notice) && (
    <>
      {orderBanner}
      {notice && (
        <NoticeBanner
          key={notice.id}
          message={notice}
          onOpen={openMessage}
          onDismiss={dismissMessage}
        />
      )}
    </>
  );
  return <AlertFrame banner={banner}>{children}</AlertFrame>;
}
