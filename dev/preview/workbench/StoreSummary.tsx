import type {
  Fulfilment,
  Store,
} from '../../../src/shared/api/schema.generated';
import { createFormatters } from '../../../src/shared/utils/formatters';
import { CommandButton } from './CommandButton';
import { placeRandomOrder } from './placeRandomOrder';
import {
  getStorePath,
  POLLING,
  sendAsMarketplace,
  useGetClockQuery,
  useGetWalletQuery,
  useListOpenStoresQuery,
} from './simulatorApi';

const CLOCK_STEP_SECONDS = { '5 min': 300, '30 min': 1800, '1 day': 86_400 };

interface StoreSummaryProps {
  store: Store;
  onSelectStore: (storeId: string) => void;
}

export function StoreSummary({ store, onSelectStore }: StoreSummaryProps) {
  const openStores =
    useListOpenStoresQuery(undefined, POLLING).data?.items ?? [];
  const now = useGetClockQuery(undefined, POLLING).data?.now;
  const balanceMinor =
    useGetWalletQuery(store.id, POLLING).currentData?.balanceMinor ?? 0;
  const { formatMoney, formatTime, formatDate, formatWeekday } =
    createFormatters('en-US', store.timezone, store.currency);

  async function placeOrder(fulfilment: Fulfilment): Promise<string> {
    const order = await placeRandomOrder(store.id, fulfilment);
    return `${order.customerFirstName} placed order #${order.number}`;
  }

  async function payOutBalance(): Promise<string> {
    await sendAsMarketplace('POST', `${getStorePath(store.id)}/payouts`, {
      amountMinor: balanceMinor,
    });
    return `Paid out ${formatMoney(balanceMinor)}`;
  }

  return (
    <section className="summary" aria-label="Store">
      <div>
        <h2>Store · {store.status}</h2>
        <select
          aria-label="Selected store"
          value={store.id}
          onChange={event => onSelectStore(event.target.value)}
        >
          {[store, ...openStores.filter(({ id }) => id !== store.id)].map(
            ({ id, name }) => (
              <option key={id} value={id}>
                {name}
              </option>
            ),
          )}
        </select>
        <div className="actions">
          <CommandButton
            isPrimary
            label="Place delivery"
            runCommand={() => placeOrder('delivery')}
          />
          <CommandButton
            isPrimary
            label="Place pickup"
            runCommand={() => placeOrder('pickup')}
          />
        </div>
      </div>
      <div>
        <h2>Store time</h2>
        <p className="figure">
          {now && formatTime(now)}{' '}
          <small>{now && `${formatWeekday(now)}, ${formatDate(now)}`}</small>
        </p>
        <div className="actions">
          {Object.entries(CLOCK_STEP_SECONDS).map(([label, advanceSeconds]) => (
            <CommandButton
              key={label}
              label={`+${label}`}
              runCommand={async () => {
                await sendAsMarketplace('POST', '/dev/clock', {
                  advanceSeconds,
                });
                return `The clock moved ${label} ahead`;
              }}
            />
          ))}
        </div>
      </div>
      <div>
        <h2>Balance</h2>
        <p className="figure">{formatMoney(balanceMinor)}</p>
        <div className="actions">
          <CommandButton
            label="Pay out"
            isDisabled={balanceMinor <= 0}
            runCommand={payOutBalance}
          />
        </div>
      </div>
    </section>
  );
}
