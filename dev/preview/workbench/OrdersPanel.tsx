import type {
  OrderFeedEntry,
  OrderStatus,
  Store,
} from '../../../src/shared/api/schema.generated';
import { createFormatters } from '../../../src/shared/utils/formatters';
import { CommandButton } from './CommandButton';
import {
  getStorePath,
  sendAsMarketplace,
  useGetOrderQuery,
} from './simulatorApi';
import { useOrderFeed } from './useOrderFeed';

const MAX_ROW_COUNT = 20;
const REFUND_PERCENT = 25;
const CANCELLABLE_STATUSES: OrderStatus[] = [
  'pending',
  'accepted',
  'preparing',
  'packed',
];

export function OrdersPanel({ store }: { store: Store }) {
  const entries = useOrderFeed()
    ?.filter(({ storeId }) => storeId === store.id)
    .sort((a, b) => Number(b.number) - Number(a.number))
    .slice(0, MAX_ROW_COUNT);
  const { formatMoney } = createFormatters(
    'en-US',
    store.timezone,
    store.currency,
  );

  return (
    <section className="card">
      <h2>Customers’ orders</h2>
      {!entries?.length && (
        <p className="empty">
          {entries ? 'No orders yet. Place one above.' : 'Loading orders…'}
        </p>
      )}
      <ul>
        {entries?.map(entry => (
          <OrderRow
            key={entry.orderId}
            entry={entry}
            formatMoney={formatMoney}
          />
        ))}
      </ul>
    </section>
  );
}

interface OrderRowProps {
  entry: OrderFeedEntry;
  formatMoney: (amountMinor: number) => string;
}

function OrderRow({ entry, formatMoney }: OrderRowProps) {
  const { storeId, orderId, revision, number, status, totalMinor } = entry;
  const order = useGetOrderQuery({ storeId, orderId, revision }).data;
  const refundMinor = Math.ceil((totalMinor * REFUND_PERCENT) / 100);

  const createCommand =
    (resource: string, successMessage: string, body?: unknown) => async () => {
      await sendAsMarketplace(
        'POST',
        `${getStorePath(storeId)}/orders/${orderId}/${resource}`,
        body,
      );
      return successMessage;
    };

  return (
    <li className="row">
      <div className="fill">
        <strong>
          #{number} · {order?.customerFirstName}
        </strong>
        <p>
          {order?.fulfilment === 'pickup' ? 'Pickup' : 'Delivery'} ·{' '}
          {formatMoney(totalMinor)}
        </p>
      </div>
      <span className={`badge ${status}`}>{status}</span>
      <div className="row-action">
        {CANCELLABLE_STATUSES.includes(status) && (
          <CommandButton
            label="Cancel"
            runCommand={createCommand(
              'cancellation',
              `The customer cancelled order #${number}`,
              { reason: 'Changed my mind' },
            )}
          />
        )}
        {status === 'dispatched' && (
          <CommandButton
            label="Confirm delivery"
            runCommand={createCommand(
              'delivery',
              `Order #${number} was delivered`,
            )}
          />
        )}
        {status === 'completed' && (
          <CommandButton
            label={`Refund ${REFUND_PERCENT}%`}
            runCommand={createCommand(
              'refunds',
              `Refunded ${formatMoney(refundMinor)} of order #${number}`,
              {
                amountMinor: refundMinor,
                note: 'Damaged item',
              },
            )}
          />
        )}
      </div>
    </li>
  );
}
