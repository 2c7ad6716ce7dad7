import type {ComponentType} from 'react';
import type {IconName} from '../components';
import type {Permission} from '../domain';
import {CatalogueScreen} from '../screens/catalogue/list/CatalogueScreen';
import {DispatchScreen} from '../screens/dispatch/DispatchScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {OrderListScreen} from '../screens/orders/list/OrderListScreen';
import {ScanScreen} from '../screens/scan/ScanScreen';
import type {TabParamList, TabScreenProps} from './routes';

export type TabEntry = {
  [Name in keyof TabParamList]: {
    name: Name;
    component: ComponentType<TabScreenProps<Name>>;
    icon: IconName;
    activeIcon: IconName;
    /** A role without it has no such tab. */
    permission?: Permission;
  };
}[keyof TabParamList];

/** In display order: Home, Orders, Scan, Catalogue, Dispatch. */
export const TABS: TabEntry[] = [
  {name: 'Home', component: HomeScreen, icon: 'home-outline', activeIcon: 'home'},
  {
    name: 'Orders',
    component: OrderListScreen,
    icon: 'receipt-text-outline',
    activeIcon: 'receipt-text',
  },
  {name: 'Scan', component: ScanScreen, icon: 'barcode-scan', activeIcon: 'barcode-scan'},
  {
    name: 'Catalogue',
    component: CatalogueScreen,
    icon: 'tag-outline',
    activeIcon: 'tag',
    permission: 'products.read',
  },
  {
    name: 'Dispatch',
    component: DispatchScreen,
    icon: 'truck-outline',
    activeIcon: 'truck',
    permission: 'orders.assign',
  },
];
