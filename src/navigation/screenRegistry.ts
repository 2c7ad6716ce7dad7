import type {ComponentType} from 'react';
import type {Permission} from '../domain';
import {AuditScreen} from '../screens/audits/AuditScreen';
import {AuditListScreen} from '../screens/audits/list/AuditListScreen';
import {AccessEndedScreen} from '../screens/auth/AccessEndedScreen';
import {AccountLinkScreen} from '../screens/auth/AccountLinkScreen';
import {ForgotPasswordScreen} from '../screens/auth/ForgotPasswordScreen';
import {GetStartedScreen} from '../screens/auth/GetStartedScreen';
import {MagicCodeScreen} from '../screens/auth/MagicCodeScreen';
import {ResetPasswordScreen} from '../screens/auth/ResetPasswordScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {SignUpScreen} from '../screens/auth/SignUpScreen';
import {ProductDetailScreen} from '../screens/catalogue/detail/ProductDetailScreen';
import {ProductFormScreen} from '../screens/catalogue/form/ProductFormScreen';
import {OrdersToMatchScreen} from '../screens/channels/OrdersToMatchScreen';
import {SalesChannelScreen} from '../screens/channels/SalesChannelScreen';
import {SalesChannelsScreen} from '../screens/channels/SalesChannelsScreen';
import {CustomerScreen} from '../screens/customers/detail/CustomerScreen';
import {CustomerListScreen} from '../screens/customers/list/CustomerListScreen';
import {ExportScreen} from '../screens/imports/ExportScreen';
import {ImportScreen} from '../screens/imports/ImportScreen';
import {OrderDetailScreen} from '../screens/orders/detail/OrderDetailScreen';
import {OrderFormScreen} from '../screens/orders/form/OrderFormScreen';
import {SaleCompleteScreen} from '../screens/orders/sale/SaleCompleteScreen';
import {PackScreen} from '../screens/packing/PackScreen';
import {PickListScreen} from '../screens/packing/pickList/PickListScreen';
import {CashScreen} from '../screens/payments/cash/CashScreen';
import {PrintersScreen} from '../screens/printers/PrintersScreen';
import {DayCloseScreen} from '../screens/reports/dayClose/DayCloseScreen';
import {ReportsScreen} from '../screens/reports/overview/ReportsScreen';
import {ReorderListScreen} from '../screens/reports/reorder/ReorderListScreen';
import {ReportOrdersScreen} from '../screens/reports/ReportOrdersScreen';
import {ReturnScreen} from '../screens/returns/ReturnScreen';
import {BusinessProfileScreen} from '../screens/settings/BusinessProfileScreen';
import {ChangePasswordScreen} from '../screens/settings/ChangePasswordScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {ReceiveStockScreen} from '../screens/stock/receive/ReceiveStockScreen';
import {StockAdjustScreen} from '../screens/stock/StockAdjustScreen';
import {SyncScreen} from '../screens/sync/SyncScreen';
import {InviteMemberScreen} from '../screens/team/InviteMemberScreen';
import {MemberScreen} from '../screens/team/MemberScreen';
import {TeamScreen} from '../screens/team/TeamScreen';
import type {ScreenName, ScreenProps} from './routes';

export type ScreenEntry = {
  [Name in ScreenName]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    /** A role without it sees the not-allowed state, and no drawer item for the screen. */
    permission?: Permission;
  };
}[ScreenName];

// Each session status has its own screens. The first of a list is its initial screen.

export const SIGNED_OUT_SCREENS: ScreenEntry[] = [
  {name: 'SignIn', component: SignInScreen},
  {name: 'SignUp', component: SignUpScreen},
  {name: 'MagicCode', component: MagicCodeScreen},
  {name: 'ForgotPassword', component: ForgotPasswordScreen},
  {name: 'ResetPassword', component: ResetPasswordScreen},
  {name: 'AccountLink', component: AccountLinkScreen},
];

const ACCOUNT_SCREENS: ScreenEntry[] = [
  {name: 'Settings', component: SettingsScreen},
  {name: 'ChangePassword', component: ChangePasswordScreen},
  {name: 'AccountLink', component: AccountLinkScreen},
];

export const NO_BUSINESS_SCREENS: ScreenEntry[] = [
  {name: 'GetStarted', component: GetStartedScreen},
  ...ACCOUNT_SCREENS,
];

export const ACCESS_ENDED_SCREENS: ScreenEntry[] = [
  {name: 'AccessEnded', component: AccessEndedScreen},
  ...ACCOUNT_SCREENS,
];

/** Pushed above the drawer and tabs. */
export const MEMBER_SCREENS: ScreenEntry[] = [
  {name: 'OrderDetail', component: OrderDetailScreen},
  {name: 'OrderForm', component: OrderFormScreen, permission: 'orders.edit'},
  {name: 'SaleComplete', component: SaleCompleteScreen},
  {name: 'ProductDetail', component: ProductDetailScreen, permission: 'products.read'},
  {name: 'ProductForm', component: ProductFormScreen, permission: 'products.manage'},
  {name: 'StockAdjust', component: StockAdjustScreen, permission: 'stock.adjust'},
  {name: 'ReceiveStock', component: ReceiveStockScreen, permission: 'stock.adjust'},
  {name: 'Import', component: ImportScreen, permission: 'data.import'},
  {name: 'Export', component: ExportScreen, permission: 'data.export'},
  {name: 'SalesChannels', component: SalesChannelsScreen, permission: 'channels.manage'},
  {name: 'SalesChannel', component: SalesChannelScreen, permission: 'channels.manage'},
  {name: 'OrdersToMatch', component: OrdersToMatchScreen, permission: 'data.import'},
  {name: 'Pack', component: PackScreen, permission: 'orders.pack'},
  {name: 'PickList', component: PickListScreen, permission: 'orders.pack'},
  {name: 'Audits', component: AuditListScreen, permission: 'audits.run'},
  {name: 'Audit', component: AuditScreen, permission: 'audits.run'},
  {name: 'ReturnToStock', component: ReturnScreen, permission: 'orders.return'},
  {name: 'Cash', component: CashScreen, permission: 'cash.read'},
  {name: 'Customers', component: CustomerListScreen, permission: 'customers.read'},
  {name: 'Customer', component: CustomerScreen, permission: 'customers.read'},
  {name: 'Reports', component: ReportsScreen, permission: 'reports.read'},
  {name: 'ReportOrders', component: ReportOrdersScreen, permission: 'orders.read_all'},
  {name: 'DayClose', component: DayCloseScreen, permission: 'reports.read'},
  {name: 'ReorderList', component: ReorderListScreen, permission: 'reports.read'},
  {name: 'Team', component: TeamScreen, permission: 'team.manage'},
  {name: 'InviteMember', component: InviteMemberScreen, permission: 'team.manage'},
  {name: 'Member', component: MemberScreen, permission: 'team.manage'},
  {name: 'BusinessProfile', component: BusinessProfileScreen, permission: 'business.manage'},
  ...ACCOUNT_SCREENS,
  {name: 'Sync', component: SyncScreen},
  {name: 'Printers', component: PrintersScreen},
];
