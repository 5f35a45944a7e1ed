import type { LinkingOptions } from '@react-navigation/native';
import { DEEP_LINK_PREFIX } from '../config';
import type { AccountRole } from '../shared/api/schema.generated';
import type { StackParamList } from '../shared/routes';

const PUBLIC_PATHS = { Terms: 'terms', Privacy: 'privacy' };

const ACCOUNT_PATHS = {
  ...PUBLIC_PATHS,
  Help: 'help',
  Support: 'help/support',
  ChangePassword: 'help/password',
  AlertSettings: 'help/alerts',
  Order: 'orders/:orderId',
};

const prefixes = [DEEP_LINK_PREFIX];

/** Each role knows only its own paths, so any other link opens that role's first screen. */
export const LINKING: Record<
  AccountRole | 'signedOut',
  LinkingOptions<StackParamList>
> = {
  signedOut: {
    prefixes,
    config: {
      initialRouteName: 'SignIn',
      screens: {
        ...PUBLIC_PATHS,
        SignIn: 'sign-in',
        ForgotPassword: 'forgot-password',
      },
    },
  },
  picker: {
    prefixes,
    config: {
      initialRouteName: 'PickerQueue',
      screens: { ...ACCOUNT_PATHS, PickerQueue: 'queue' },
    },
  },
  retailer: {
    prefixes,
    config: {
      initialRouteName: 'Tabs',
      screens: {
        ...ACCOUNT_PATHS,
        Tabs: {
          screens: {
            Dashboard: 'home',
            Orders: 'orders',
            Store: 'store',
            Inventory: 'inventory',
            Team: 'team',
            Wallet: 'wallet',
          },
        },
        OrderHistory: 'history',
        OrderPicking: 'orders/:orderId/picking',
        Automation: 'store/automation',
        ProductForm: 'inventory/product',
        ProductImport: 'inventory/import',
        ImportRows: {
          path: 'inventory/import/:importId/:outcome',
          parse: { version: Number },
        },
        MemberForm: 'team/member',
        Transactions: 'wallet/transactions',
      },
    },
  },
};
