import accounts from '../../dev/accounts.json';
import { createApiSender, type SendRequest } from '../../dev/createApiSender';
import type {
  AccountRole,
  NewOrder,
  Order,
  OrderStatus,
  Session,
} from '../../src/shared/api/schema.generated';

export interface Person {
  name: string;
  email: string;
  password: string;
  memberId: string;
}

export interface FixtureProduct {
  id: string;
  name: string;
  sku: string;
  category: string;
  barcode: string;
  aisle: string;
  priceMinor: number;
  stockCount: number;
}

/** Mirrors the Store and Options of server/dev/fixture. */
export interface FixtureStore {
  id: string;
  retailer: Person;
  picker: Person;
  secondPicker: Person;
  driver: Person;
  products: FixtureProduct[];
}

export interface FixtureOptions {
  name?: string;
  timezone?: string;
  currency?: string;
  isEmpty?: boolean;
  products?: Partial<FixtureProduct>[];
}

export type { SendRequest };

/** Arranges a test's data through the real API. */
export class Backend {
  readonly sendAsMarketplace: SendRequest;

  constructor(readonly apiUrl: string) {
    this.sendAsMarketplace = this.createSender(accounts.marketplaceApiKey);
  }

  private createSender(token: string): SendRequest {
    return createApiSender(this.apiUrl, token);
  }

  createStore(options: FixtureOptions = {}): Promise<FixtureStore> {
    return this.sendAsMarketplace('POST', '/dev/stores', options);
  }

  async advanceClock(advanceSeconds: number): Promise<void> {
    await this.sendAsMarketplace('POST', '/dev/clock', { advanceSeconds });
  }

  createSession(
    { email, password }: Person,
    role: AccountRole,
  ): Promise<Session> {
    return this.sendAsMarketplace('POST', '/auth/login', {
      email,
      password,
      role,
    });
  }

  async signIn(person: Person, role: AccountRole): Promise<SendRequest> {
    return this.createSender(
      (await this.createSession(person, role)).accessToken,
    );
  }

  /** By default a delivery for Amira of 2 × the first product and 1 × the second: $8.40. */
  placeOrder(
    store: FixtureStore,
    order: Partial<NewOrder> = {},
  ): Promise<Order> {
    return this.sendAsMarketplace(
      'POST',
      `/marketplace/stores/${store.id}/orders`,
      {
        customerFirstName: 'Amira',
        fulfilment: 'delivery',
        deliveryAddress:
          order.fulfilment === 'pickup' ? undefined : '12 Harbour Road',
        items: store.products
          .slice(0, 2)
          .map(({ id }, index) => ({ productId: id, qty: 2 - index })),
        ...order,
      },
    );
  }

  /** Places an order, and advances it to `status`. */
  async createOrder(
    store: FixtureStore,
    status: OrderStatus,
    fields: Partial<NewOrder> = {},
  ): Promise<Order> {
    return this.advanceOrder(
      store,
      await this.placeOrder(store, fields),
      status,
    );
  }

  /** Takes `order` along the usual path until it has the `target` status. */
  async advanceOrder(
    store: FixtureStore,
    order: Order,
    target: OrderStatus,
  ): Promise<Order> {
    const asRetailer = await this.signIn(store.retailer, 'retailer');
    const asPicker = await this.signIn(store.picker, 'picker');
    const path = `/orders/${order.id}`;
    let current = order;
    const transitionTo = (status: OrderStatus, send = asRetailer) =>
      send<Order>('POST', `${path}/transition`, {
        status,
        expectedStatus: current.status,
        reason: 'Too busy',
      });

    while (current.status !== target) {
      if (target === 'cancelled') {
        current = await transitionTo('cancelled');
      } else if (current.status === 'pending') {
        current = await transitionTo('accepted');
      } else if (current.status === 'accepted') {
        current = await asRetailer('PUT', `${path}/picker`, {
          memberId: store.picker.memberId,
        });
      } else if (current.status === 'preparing') {
        for (const item of current.items.filter(
          ({ unavailable }) => !unavailable,
        )) {
          await asPicker('PATCH', `${path}/items/${item.id}`, { picked: true });
        }
        current = await transitionTo('packed', asPicker);
      } else if (
        current.status === 'packed' &&
        current.fulfilment === 'delivery'
      ) {
        await asRetailer('PUT', `${path}/driver`, {
          memberId: store.driver.memberId,
        });
        current = await transitionTo('dispatched');
      } else {
        current = await transitionTo('completed');
      }
    }
    return current;
  }
}
