import type {ReactNode} from 'react';
import type {MenuItem} from '../../../components';

export interface OrderAction extends MenuItem {
  /** The bar shows the first `primary` and the first `secondary` action; the menu has the rest. */
  placement: 'primary' | 'secondary' | 'menu';
  /** A sheet that the action opens. It stays mounted for as long as the action is offered. */
  sheet?: ReactNode;
}
