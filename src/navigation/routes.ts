import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {CompositeScreenProps, NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {AccountLink} from '../features/account/accountLink';
import type {CustomerContact} from '../features/customers/cachedCustomers';
import type {ImportKind} from '../features/imports/importRequests';
import type {OrderFilter} from '../features/orders/orderFilter';
import type {HistoryQuery} from '../features/orders/orderHistory';
import type {OrderPrefill} from '../features/orders/form/orderPrefill';

export type TabParamList = {
  Home: undefined;
  Orders: {filter: OrderFilter} | undefined;
  Scan: undefined;
  Catalogue: {filter: 'low_stock'} | undefined;
  Dispatch: undefined;
};

export type DrawerParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type RootStackParamList = {
  SignIn: {email: string} | undefined;
  SignUp: {email: string};
  MagicCode: {email: string};
  ForgotPassword: {email: string};
  ResetPassword: {email: string};
  AccountLink: {link: AccountLink};
  GetStarted: undefined;
  AccessEnded: undefined;
  Main: NavigatorScreenParams<DrawerParamList> | undefined;
  OrderDetail: {orderId: string};
  OrderForm: {orderId?: string; prefill?: OrderPrefill} | undefined;
  SaleComplete: {orderId: string; changeCents: number};
  ProductDetail: {productId: string};
  ProductForm: {productId?: string; barcode?: string} | undefined;
  StockAdjust: {productId: string};
  ReceiveStock: undefined;
  Import: {kind: ImportKind} | undefined;
  Export: undefined;
  SalesChannels: undefined;
  SalesChannel: {connectionId: string};
  OrdersToMatch: undefined;
  Team: undefined;
  InviteMember: undefined;
  Member: {memberId: string};
  Settings: undefined;
  BusinessProfile: undefined;
  ChangePassword: undefined;
  Pack: {orderId: string};
  PickList: undefined;
  Audits: undefined;
  Audit: {auditId: string; productIdsToCount?: string[]};
  ReturnToStock: {orderId: string};
  Cash: undefined;
  Customers: undefined;
  Customer: {contact: CustomerContact};
  Reports: {dayCount: number} | undefined;
  ReportOrders: {heading: string; caption: string; query: HistoryQuery};
  DayClose: undefined;
  ReorderList: undefined;
  Sync: undefined;
  Printers: {hasWaitingJob: boolean} | undefined;
};

export type ScreenName = keyof RootStackParamList;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Main'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
