import type {IconName} from '../../components';
import type {ImportKind} from '../../features/imports/importRequests';
import type {ImportField, ImportOutcome, ImportPreview} from '../../services/generatedApi';
import type {Tone} from '../../theme';

export const ITEM_NOUNS: Record<ImportKind, string> = {products: 'product', orders: 'order'};

export const SOURCE_LABELS: Record<ImportPreview['source'], string> = {
  shopify: 'Shopify export',
  woocommerce: 'WooCommerce export',
  square: 'Square export',
  loyverse: 'Loyverse export',
  etsy: 'Etsy export',
  packrun: 'Packrun export',
  sheet: 'Spreadsheet',
};

export const OUTCOME_APPEARANCE: Record<
  ImportOutcome,
  {label: string; icon: IconName; tone: Tone}
> = {
  created: {label: 'New', icon: 'plus', tone: 'success'},
  updated: {label: 'Changed', icon: 'pencil-outline', tone: 'info'},
  waiting: {label: 'To match', icon: 'link-variant', tone: 'warning'},
  unchanged: {label: 'Same', icon: 'equal', tone: 'neutral'},
  skipped: {label: 'Skipped', icon: 'minus-circle-outline', tone: 'danger'},
};

export const FIELD_LABELS: Record<ImportField, string> = {
  name: 'Name',
  sku: 'SKU',
  price: 'Price',
  sale_price: 'Sale price',
  sale_starts_at: 'Sale starts',
  sale_ends_at: 'Sale ends',
  stock: 'Stock',
  barcode: 'Barcode',
  category: 'Category',
  low_stock_threshold: 'Low-stock level',
  shelf_location: 'Shelf',
  is_stock_tracked: 'Track stock',
  inventory_tracker: 'Inventory tracker',
  available: 'Available',
  is_archived: 'Archived',
  alternate_barcodes: 'Other barcodes',
  handle: 'Variant group',
  option_1: 'Option 1',
  option_2: 'Option 2',
  option_3: 'Option 3',
  row_type: 'Row type',
  parent_sku: 'Parent SKU',
  order_number: 'Order number',
  product_name: 'Product name',
  qty: 'Quantity',
  unit_price: 'Unit price',
  created_at: 'Order date',
  customer_name: 'Customer',
  last_name: 'Last name',
  billing_name: 'Billing name',
  phone: 'Phone',
  billing_phone: 'Billing phone',
  address: 'Address',
  address_2: 'Address line 2',
  city: 'Town or city',
  region: 'County or state',
  postcode: 'Postcode',
  country: 'Country',
  note: 'Note',
  variation: 'Product options',
  due_date: 'Due date',
  channel: 'Channel',
  shipping_method: 'Delivery method',
  delivery_fee: 'Delivery fee',
  discount: 'Discount',
  tax: 'Tax',
  grand_total: 'Order total',
  currency: 'Currency',
  payment_status: 'Payment status',
  payment_method: 'Payment method',
  paid_at: 'Date paid',
  status: 'Order status',
  shipped_at: 'Date sent',
  cancelled_at: 'Date cancelled',
  packrun_order_id: 'Packrun order ID',
};
