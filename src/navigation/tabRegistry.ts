import type {ComponentType} from 'react';
import type {IconName} from '../components';
import type {Permission} from '../domain';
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
export const TABS: TabEntry[] = [];
