import type {
  NewOrderItem,
  Order,
  Wallet,
} from '../../src/shared/api/schema.generated';
import type { Backend, FixtureStore } from './Backend';

const SECONDS_PER_DAY = 86_400;

/** Arranges one store's ledger through the real API. */
export class WalletBackend {
  constructor(
    private readonly backend: Backend,
    private readonly store: FixtureStore,
  ) {}

  completeOrder(items?: NewOrderItem[]): Promise<Order> {
    return this.backend.createOrder(this.store, 'completed', {
      fulfilment: 'pickup',
      ...(items && { items }),
    });
  }

  refundOrder(
    order: Order,
    amountMinor: number,
    note?: string,
  ): Promise<unknown> {
    return this.sendRequest('POST', `/orders/${order.id}/refunds`, {
      amountMinor,
      note,
    });
  }

  createPayout(amountMinor: number): Promise<unknown> {
    return this.sendRequest('POST', '/payouts', { amountMinor });
  }

  getWallet(): Promise<Wallet> {
    return this.sendRequest('GET', '/wallet');
  }

  advanceDays(dayCount: number): Promise<void> {
    return this.backend.advanceClock(dayCount * SECONDS_PER_DAY);
  }

  private sendRequest<Body>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<Body> {
    return this.backend.sendAsMarketplace(
      method,
      `/marketplace/stores/${this.store.id}${path}`,
      body,
    );
  }
}
