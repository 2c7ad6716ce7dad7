import type {IconName} from '../components';
import type {Permission} from '../domain';
import type {ScreenName} from './routes';
import {MEMBER_SCREENS} from './screenRegistry';

interface DrawerItem {
  label: string;
  icon: IconName;
  screen: ScreenName;
}

interface DrawerGroup {
  title: string;
  items: DrawerItem[];
}

const DRAWER_GROUPS: DrawerGroup[] = [
  {
    title: 'Stockroom',
    items: [
      {label: 'Pick list', icon: 'format-list-checks', screen: 'PickList'},
      {label: 'Receive stock', icon: 'dolly', screen: 'ReceiveStock'},
      {label: 'Stock audits', icon: 'clipboard-check-outline', screen: 'Audits'},
    ],
  },
  {
    title: 'Business',
    items: [
      {label: 'Reports', icon: 'chart-line', screen: 'Reports'},
      {label: 'Customers', icon: 'account-heart-outline', screen: 'Customers'},
      {label: 'Cash in hand', icon: 'cash', screen: 'Cash'},
    ],
  },
  {
    title: 'Data',
    items: [
      {label: 'Sales channels', icon: 'storefront-outline', screen: 'SalesChannels'},
      {label: 'Import', icon: 'tray-arrow-down', screen: 'Import'},
      {label: 'Export', icon: 'tray-arrow-up', screen: 'Export'},
    ],
  },
  {
    title: 'Set-up',
    items: [
      {label: 'Team', icon: 'account-group-outline', screen: 'Team'},
      {label: 'Printers', icon: 'printer-outline', screen: 'Printers'},
      {label: 'Settings', icon: 'cog-outline', screen: 'Settings'},
    ],
  },
];

/** Lists the items whose screens the role may open, in display order, without empty groups. */
export function listDrawerGroups(
  isPermitted: (permission: Permission | undefined) => boolean,
): DrawerGroup[] {
  const canOpenItem = ({screen}: DrawerItem) =>
    MEMBER_SCREENS.some(({name, permission}) => name === screen && isPermitted(permission));
  const groups = DRAWER_GROUPS.map(({title, items}) => ({title, items: items.filter(canOpenItem)}));
  return groups.filter(({items}) => items.length > 0);
}
