import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ImportRowsQuery } from './redux/catalogApi';

export const RETAILER_ORDER_TABS = [
  'pending',
  'active',
  'dispatched',
  'cancelled',
] as const;

export type RetailerOrderTab = (typeof RETAILER_ORDER_TABS)[number];

/** The order that a list screen shows in its detail pane. */
export type OrderSelectionParams = { orderId?: string };

export type TabParamList = {
  Dashboard: undefined;
  Orders: ({ tab?: RetailerOrderTab } & OrderSelectionParams) | undefined;
  Store: undefined;
  Inventory: undefined;
  Team: undefined;
  Wallet: undefined;
};

/** Every stack route. Each role's navigator registers only its own. */
export type StackParamList = {
  SignIn: undefined;
  ForgotPassword: { email?: string } | undefined;
  Terms: undefined;
  Privacy: undefined;

  Help: undefined;
  Support: undefined;
  ChangePassword: undefined;
  AlertSettings: undefined;
  Order: { orderId: string };

  PickerQueue: OrderSelectionParams | undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  OrderHistory: OrderSelectionParams | undefined;
  OrderPicking: { orderId: string };
  Automation: undefined;
  ProductForm: { productId?: string; barcode?: string } | undefined;
  ProductImport: undefined;
  ImportRows: ImportRowsQuery;
  MemberForm: { memberId?: string } | undefined;
  Transactions: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = StackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    StackScreenProps<StackParamList>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
