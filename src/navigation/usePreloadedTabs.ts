import { startTransition, useEffect, useState } from 'react';
import type { TabParamList } from '../shared/routes';

// Inventory is left out, because loading a large catalogue blocks the thread for long enough to delay a new order.
const PRELOADED_TABS: (keyof TabParamList)[] = [
  'Orders',
  'Store',
  'Team',
  'Wallet',
  'Dashboard',
];
const PRELOAD_INTERVAL_MS = 500;

/** Returns the tabs to mount ahead of their first visit. They are added one by one, in renders that a press or a new order interrupts. */
export function usePreloadedTabs(): (keyof TabParamList)[] {
  const [tabCount, setTabCount] = useState(0);
  useEffect(() => {
    if (tabCount === PRELOADED_TABS.length) {
      return;
    }
    const timer = setTimeout(
      () => startTransition(() => setTabCount(tabCount + 1)),
      PRELOAD_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [tabCount]);
  return PRELOADED_TABS.slice(0, tabCount);
}
