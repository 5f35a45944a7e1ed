import type {
  Automation, Dashboard, Order, OrderItem, OrderTab, Product, Report, ReportDay, ReportPeriod, Store, StoreHours, SupportTicket, TeamMember, Wallet, WalletTransaction,
} from '../../../src/shared/api/schema.generated';

export const NOW = '2027-01-11T10:00:00Z';
const TODAY = '2027-01-11';
const DAY_ENDS_AT = '2027-01-12T00:00:00Z';

export const STORE: Store = {
  id: 'store-1',
  name: 'Green Corner Market',
  timezone: 'UTC',
  currency: { code: 'USD', digits: 2 },
  feeBasisPoints: 1000,
  status: 'open',
  acceptingOrders: true,
  statusChangesAt: null,
  paused: false,
  pausedUntil: null,
  busyMode: false,
  busyExtraMinutes: 0,
  busyUntil: null,
  closedToday: false,
  preparationMinutes: 20,
  estimatedMinutes: 20,
  localTimes: { today: TODAY },
};

const EMPTY_PERIOD: ReportPeriod = {
  from: TODAY, to: TODAY, orderCount: 0, cancelledCount: 0, missedCount: 0, cancellationRate: 0,
  grossMinor: 0, feesMinor: 0, refundsMinor: 0, netMinor: 0, averageAcceptSeconds: null, averagePackSeconds: null,
};

const EMPTY_DAY: ReportDay = { date: TODAY, orderCount: 0, cancelledCount: 0, grossMinor: 0, feesMinor: 0, refundsMinor: 0, netMinor: 0 };

/** What the server answers with. A test sets each figure and each order's tab itself; nothing is derived. */
export interface FakeData {
  store: Store;
  hours: StoreHours;
  automation: Automation;
  dashboard: Omit<Dashboard, 'store'>;
  ordersByTab: Partial<Record<OrderTab, Order[]>>;
  products: Product[];
  team: TeamMember[];
  wallet: Wallet;
  transactions: WalletTransaction[];
  report: Report;
  tickets: SupportTicket[];
}

export function createData(): FakeData {
  return {
    store: { ...STORE },
    hours: { hours: [0, 1, 2, 3, 4, 5, 6].map(weekday => ({ weekday, ranges: [{ open: '08:00', close: '22:00' }] })), specialDates: [] },
    automation: { autoAccept: false, autoAssign: false, autoPause: false, autoPausedUntil: null, missedTodayCount: 0 },
    dashboard: {
      counts: { pending: 0, preparing: 0, packed: 0, dispatched: 0, cancelled: 0 },
      earningsTodayMinor: 0,
      setup: { hasHours: true, hasProducts: true, hasPicker: true, hasOrders: true },
      dayEndsAt: DAY_ENDS_AT,
    },
    ordersByTab: {},
    products: [],
    team: [createMember({ role: 'picker', name: 'Jonas' }), createMember({ role: 'driver', name: 'Diego' })],
    wallet: { balanceMinor: 0, currency: STORE.currency, today: TODAY, dayEndsAt: DAY_ENDS_AT },
    transactions: [],
    report: { current: EMPTY_PERIOD, previous: EMPTY_PERIOD, days: [EMPTY_DAY], cancellations: [] },
    tickets: [],
  };
}

export function createMember(fields: Pick<TeamMember, 'role' | 'name'> & Partial<TeamMember>): TeamMember {
  return { id: `member-${fields.name}`, storeId: STORE.id, phone: '+12025550111', email: null, accountId: null, active: true, openOrderCount: 0, ...fields };
}

function createOrderItem(fields: Partial<OrderItem> = {}): OrderItem {
  return {
    id: 'item-1', productId: 'product-1', name: 'Whole milk 1 L', sku: '1180', category: 'Dairy and eggs', qty: 2, picked: false, unavailable: false, note: null, ...fields,
  };
}

/** Returns a pending pickup order, without amounts unless `fields` has them. */
export function createOrder(fields: Partial<Order> = {}): Order {
  return {
    id: `order-${fields.number ?? '1001'}`,
    storeId: STORE.id,
    number: '1001',
    revision: 1,
    customerFirstName: 'Amira',
    fulfilment: 'pickup',
    status: 'pending',
    items: [createOrderItem()],
    placedAt: NOW,
    acceptBy: '2027-01-11T10:05:00Z',
    readyBy: null,
    pickerId: null,
    pickerName: null,
    driverId: null,
    driverName: null,
    cancelReason: null,
    events: [{ at: NOW, by: 'system', to: 'pending' }],
    allowedActions: ['accept', 'reject'],
    ...fields,
  };
}
