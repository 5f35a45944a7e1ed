import { accounts, accountsErrors } from './accounts';
import { alerts } from './alerts';
import { catalog, catalogErrors } from './catalog';
import { common, commonErrors } from './common';
import { dashboard } from './dashboard';
import { help, helpErrors } from './help';
import { inventory, inventoryErrors } from './inventory';
import { legal } from './legal';
import { orders, ordersErrors } from './orders';
import { picking, pickingErrors } from './picking';
import { signIn, signInErrors } from './signIn';
import { store, storeErrors } from './store';
import { team, teamErrors } from './team';
import { wallet, walletErrors } from './wallet';

export const es = {
  accounts,
  alerts,
  catalog,
  common,
  dashboard,
  help,
  inventory,
  legal,
  orders,
  picking,
  signIn,
  store,
  team,
  wallet,
  // Keyed by the API's error codes, of requests and of fields alike.
  errors: {
    ...accountsErrors,
    ...catalogErrors,
    ...commonErrors,
    ...helpErrors,
    ...inventoryErrors,
    ...ordersErrors,
    ...pickingErrors,
    ...signInErrors,
    ...storeErrors,
    ...teamErrors,
    ...walletErrors,
  },
};
