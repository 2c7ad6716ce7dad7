import type {IconName} from '../components';
import type {ScreenName} from './routes';

export interface DrawerItem {
  label: string;
  icon: IconName;
  screen: ScreenName;
}

/** In display order, after Home. A role sees the items whose screens it may open. */
export const DRAWER_ITEMS: DrawerItem[] = [
  {label: 'Pick list', icon: 'format-list-checks', screen: 'PickList'},
  {label: 'Receive stock', icon: 'dolly', screen: 'ReceiveStock'},
  {label: 'Stock audits', icon: 'clipboard-check-outline', screen: 'Audits'},
  {label: 'Cash in hand', icon: 'cash', screen: 'Cash'},
  {label: 'Customers', icon: 'account-heart-outline', screen: 'Customers'},
  {label: 'Reports', icon: 'chart-line', screen: 'Reports'},
  {label: 'Sales channels', icon: 'storefront-outline', screen: 'SalesChannels'},
  {label: 'Import', icon: 'tray-arrow-down', screen: 'Import'},
  {label: 'Export', icon: 'tray-arrow-up', screen: 'Export'},
  {label: 'Team', icon: 'account-group-outline', screen: 'Team'},
  {label: 'Printers', icon: 'printer-outline', screen: 'Printers'},
  {label: 'Settings', icon: 'cog-outline', screen: 'Settings'},
];
