// Headers are compared without case, accents, spaces, punctuation or a bracketed suffix.
// A field takes its first alias that the file has. "source:alias" applies to that source only,
// and "alias*" matches by prefix.

export const COLUMN_ALIASES = {
  products: {
    name: 'name|title|item name|product name|product title|product|item|nombre|nom|nome|artikelname|bezeichnung|description',
    sku: 'sku|variant sku|product sku|stock code|product code|item code|item number|ref|artikelnummer|code',
    price:
      'selling price|sell price|price|variant price|regular price|retail price|unit price|default price|precio|prix|preis|preco',
    sale_price: 'sale price',
    sale_starts_at: 'date sale price starts',
    sale_ends_at: 'date sale price ends',
    stock:
      'stock|variant inventory qty|inventory quantity|current quantity*|stock quantity|stock qty|stock level|stock on hand|quantity in stock|qty in stock|quantity on hand|qty on hand|on hand|quantity|qty|in stock|en inventario|en stock|em estoque|bestand',
    barcode:
      'barcode|variant barcode|barcode number|barcode no|gtin upc ean or isbn|gtin|ean|ean13|upc|isbn|codigo de barras|code barres',
    category: 'category|categories|product type|shopify:type|categoria|categorie|kategorie',
    low_stock_threshold:
      'low stock threshold|low stock|low stock amount|stock alert count*|reorder level|reorder point|existencias bajas|stock faible|estoque baixo',
    shelf_location: 'shelf location|shelf|bin location|bin',
    is_stock_tracked: 'track stock|seguir el inventario',
    inventory_tracker: 'variant inventory tracker|inventory tracker',
    available: 'available|available for sale',
    is_archived: 'archived',
    alternate_barcodes: 'other barcodes',
    handle: 'handle|url handle',
    option_1: 'option1 value|variation name|variant name|variant',
    option_2: 'option2 value|sheet:size',
    option_3: 'option3 value|sheet:colour|sheet:color',
    row_type: 'woocommerce:type',
    parent_sku: 'woocommerce:parent',
  },
  orders: {
    order_number:
      'shopify:name|order number|order id|order no|order ref|order reference|order|invoice no|invoice number|invoice',
    product_name: 'lineitem name|item name|product name|product|item|description',
    sku: 'lineitem sku|sku|product sku|stock code|product code|item code',
    qty: 'lineitem quantity|quantity|qty|units',
    unit_price: 'lineitem price|unit price|item price|item cost|price',
    created_at: 'created at|sale date|order date|invoice date|date',
    customer_name:
      'shipping name|ship name|customer name|customer|client|recipient|sheet:name|first name|customer id',
    last_name: 'last name|surname',
    billing_name: 'billing name|buyer',
    phone: 'shipping phone|customer phone|phone|phone number|telephone|tel|mobile|contact number',
    billing_phone: 'billing phone',
    address:
      'shipping street|ship address1|shipping address1|delivery address|shipping address|address|address1|address line 1|street',
    address_2: 'ship address2|address2|address line 2',
    city: 'shipping city|ship city|city|town',
    region: 'shipping province|ship state|county|province',
    postcode: 'shipping zip|ship zipcode|postcode|postal code|zip|zip code',
    country: 'shipping country|ship country|country',
    note: 'notes|note|customer note|order notes|comments',
    variation: 'variations|variation|variant|sheet:size',
    due_date: 'due date|delivery date|due',
    channel: 'channel|sales channel',
    shipping_method: 'fulfilment method|shipping method|delivery method',
    delivery_fee:
      'shipping|order shipping|delivery fee|delivery charge|delivery cost|shipping cost|shipping total|postage',
    discount: 'discount amount|discount',
    tax: 'taxes|order sales tax|tax|vat',
    grand_total: 'grand total|order total|total',
    currency: 'currency',
    payment_status: 'financial status|payment status|paid|paid?',
    payment_method: 'payment method',
    paid_at: 'date paid|sheet:paid at',
    status: 'fulfillment status|fulfilment status|order status|status',
    shipped_at: 'date shipped|date posted',
    cancelled_at: 'cancelled at|canceled at',
    packrun_order_id: 'packrun order id',
  },
} as const;

/** A file comes from the first source whose headers it all has; any other file is a plain sheet. */
export const SOURCE_SIGNATURES = [
  {source: 'shopify', headers: ['handle', 'title']},
  {source: 'shopify', headers: ['url handle', 'title']},
  {source: 'shopify', headers: ['lineitem quantity', 'lineitem name']},
  {source: 'woocommerce', headers: ['type', 'regular price']},
  {source: 'square', headers: ['item name', 'variation name']},
  {source: 'loyverse', headers: ['track stock', 'in stock']},
  {source: 'etsy', headers: ['sale date', 'ship name']},
  {source: 'packrun', headers: ['other barcodes', 'track stock']},
  {source: 'packrun', headers: ['packrun order id']},
] as const;

export const IMPORT_KINDS = ['products', 'orders'] as const;
export const IMPORT_SOURCES = [
  'shopify',
  'woocommerce',
  'square',
  'loyverse',
  'etsy',
  'packrun',
  'sheet',
] as const;

export type ImportKind = (typeof IMPORT_KINDS)[number];
export type ImportSource = (typeof IMPORT_SOURCES)[number];
export type ProductField = keyof typeof COLUMN_ALIASES.products;
export type OrderField = keyof typeof COLUMN_ALIASES.orders;
export type ImportField = ProductField | OrderField;

export function listFields(kind: ImportKind): ImportField[] {
  return Object.keys(COLUMN_ALIASES[kind]) as ImportField[];
}
