import { useEffect, useState } from 'react';
import type {
  OrderFeedEntry,
  OrderFeedPage,
} from '../../../src/shared/api/schema.generated';
import { POLLING, sendAsMarketplace } from './simulatorApi';

/** Follows the marketplace's feed, and returns the latest entry of each order. It is undefined until the feed is caught up. */
export function useOrderFeed(): OrderFeedEntry[] | undefined {
  const [entries, setEntries] = useState<OrderFeedEntry[]>();

  useEffect(() => {
    const entriesByOrderId = new Map<string, OrderFeedEntry>();
    const parameters = new URLSearchParams({ limit: '100' });
    let timer: ReturnType<typeof setTimeout>;
    let isStopped = false;

    async function readFeed(): Promise<void> {
      // A failed read is retried. The workbench reports an unreachable API elsewhere.
      const page = await sendAsMarketplace<OrderFeedPage>(
        'GET',
        `/marketplace/order-changes?${parameters}`,
      ).catch(() => undefined);
      if (isStopped) {
        return;
      }
      if (page) {
        page.items.forEach(entry => entriesByOrderId.set(entry.orderId, entry));
        parameters.set('cursor', page.nextCursor);
        if (!page.hasMore) {
          setEntries([...entriesByOrderId.values()]);
        }
      }
      timer = setTimeout(readFeed, page?.hasMore ? 0 : POLLING.pollingInterval);
    }

    readFeed();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, []);

  return entries;
}
