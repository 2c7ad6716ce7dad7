import type {ComponentType} from 'react';
import type {Permission} from '../domain';
import {OrderDetailScreen} from '../screens/orders/detail/OrderDetailScreen';
import {OrderFormScreen} from '../screens/orders/form/OrderFormScreen';
import {SaleCompleteScreen} from '../screens/orders/sale/SaleCompleteScreen';
import {PrintersScreen} from '../screens/printers/PrintersScreen';
import {SyncScreen} from '../screens/sync/SyncScreen';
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

export const SIGNED_OUT_SCREENS: ScreenEntry[] = [];

export const NO_BUSINESS_SCREENS: ScreenEntry[] = [];

export const ACCESS_ENDED_SCREENS: ScreenEntry[] = [];

/** Pushed above the drawer and tabs. */
export const MEMBER_SCREENS: ScreenEntry[] = [
  {name: 'OrderDetail', component: OrderDetailScreen},
  {name: 'OrderForm', component: OrderFormScreen, permission: 'orders.edit'},
  {name: 'SaleComplete', component: SaleCompleteScreen},
  {name: 'Sync', component: SyncScreen},
  {name: 'Printers', component: PrintersScreen},
];
