import type {Order, OrderStatus, PaymentMethod} from '../../domain';
import type {Tone} from '../../theme';
import type {IconName} from '../Icon';

export const STATUS_APPEARANCE: Record<OrderStatus, {tone: Tone; icon: IconName}> = {
  new: {tone: 'info', icon: 'star-four-points-outline'},
  confirmed: {tone: 'primary', icon: 'check'},
  packing: {tone: 'warning', icon: 'package-variant'},
  packed: {tone: 'teal', icon: 'package-variant-closed'},
  assigned: {tone: 'purple', icon: 'account-arrow-right-outline'},
  out_for_delivery: {tone: 'orange', icon: 'truck-fast-outline'},
  delivered: {tone: 'success', icon: 'check-all'},
  failed: {tone: 'danger', icon: 'alert-circle-outline'},
  cancelled: {tone: 'neutral', icon: 'close'},
};

export const CHANNEL_ICONS: Record<Order['channel'], IconName> = {
  in_store: 'storefront-outline',
  phone: 'phone-outline',
  web: 'web',
  marketplace: 'shopping-outline',
  other: 'dots-horizontal-circle-outline',
};

export const FULFILMENT_ICONS: Record<Order['fulfilment_method'], IconName> = {
  delivery: 'truck-outline',
  collection: 'hand-extended-outline',
  carrier: 'cube-send',
};

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash',
  card: 'credit-card-outline',
  transfer: 'bank-outline',
  online: 'web',
};
