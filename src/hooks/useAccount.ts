import { createContext, useContext } from 'react';
import type { Account } from '../shared/api/schema.generated';

export const AccountContext = createContext<Account | null>(null);

/** Returns the account, in a screen that is only reachable after sign-in. */
export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount requires a signed-in account');
  }
  return account;
}
