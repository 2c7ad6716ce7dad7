import {
  MAX_ALTERNATE_BARCODE_COUNT,
  MAX_AUDIT_PRODUCT_COUNT,
  MAX_ORDER_LINE_COUNT,
  MAX_ORDER_PAYMENT_COUNT,
  MAX_ORDER_PROOF_COUNT,
  MAX_STOCK_QTY,
  type BlockedProduct,
  type ErrorCode,
  type OrderStatus,
} from '../domain';
import {formatCount, formatNumber, STATUS_LABELS} from '../formatting';
import {convertToApiError} from './apiError';

type ClientErrorCode =
  | 'network_error'
  | 'timeout'
  | 'unexpected_response'
  | 'assign_needs_connection'
  | 'storage_failed'
  | 'attempts_exhausted'
  | 'photo_upload_failed';

interface KnownDetails {
  field?: string;
  status?: OrderStatus;
  product_name?: string;
  packed_qty?: number;
  remaining_attempt_count?: number;
  retry_after_seconds?: number;
  products?: BlockedProduct[];
}

type ErrorText = string | ((details: KnownDetails) => string);

const DEFAULT_TEXT = 'Something went wrong. Try again.';

const TEXTS_BY_INVALID_FIELD: Record<string, string> = {
  alternate_barcodes: `A product can have up to ${MAX_ALTERNATE_BARCODE_COUNT} extra barcodes`,
  counted: `Enter a count from 0 to ${formatNumber(MAX_STOCK_QTY)}`,
  counts: `An audit can cover up to ${formatNumber(MAX_AUDIT_PRODUCT_COUNT)} products`,
  discount_cents: 'The discount is more than the order is worth',
  driver_member_id: 'That person is no longer a driver',
  email: 'Enter a valid e-mail address',
  lines: `Choose from 1 to ${formatNumber(MAX_ORDER_LINE_COUNT)} items`,
  payments: `An order can have up to ${MAX_ORDER_PAYMENT_COUNT} payments`,
  proofs: `An order can have up to ${MAX_ORDER_PROOF_COUNT} proofs of delivery`,
  reason: 'Give a reason',
  time_zone: 'Choose your time zone',
  total_cents: 'The order total is too large',
};

const TEXTS_BY_MISSING_FIELD: Record<string, string> = {
  audit_id: "This audit can't be found",
  driver_member_id: "This driver can't be found",
  line_id: 'This item is no longer on the order',
  order_id: "This order isn't available to you",
  product_id: "A product can't be found",
};

const TEXTS_BY_FAILED_DEPENDENCY: Record<string, string> = {
  attempts: "Your earlier change here wasn't sent. Open Sync and tap Retry first.",
  counts: 'A count in this audit needs attention. Open Sync to sort it out first.',
};

function nameProducts({products = []}: KnownDetails): string {
  const name = products[0]?.name ?? 'an item';
  return products.length > 1 ? `${name} and ${formatNumber(products.length - 1)} more` : name;
}

function describeInvalidCode({remaining_attempt_count}: KnownDetails): string {
  if (remaining_attempt_count === undefined) {
    return 'This link has expired or was already used. Ask for a new one.';
  }
  return remaining_attempt_count > 0
    ? 'That code is wrong or has expired'
    : 'Too many wrong codes. Open the link in the e-mail instead.';
}

const TEXTS_BY_CODE: Partial<Record<ErrorCode, ErrorText>> & Record<ClientErrorCode, ErrorText> = {
  network_error: "Can't reach server",
  timeout: 'The server took too long to answer',
  unexpected_response: "Can't reach server",
  assign_needs_connection: 'Assigning a driver needs connection',
  storage_failed: "Couldn't save on this phone. Free up some space and try again.",
  attempts_exhausted: "A change couldn't be sent",
  photo_upload_failed: "A photo couldn't be sent",

  validation_failed: ({field = ''}) =>
    TEXTS_BY_INVALID_FIELD[field] ?? 'Check the details and try again',
  wrong_password: 'That password is wrong',
  unauthenticated: 'Your session has ended. Sign in again.',
  invalid_credentials: 'Wrong e-mail or password',
  invalid_code: describeInvalidCode,
  forbidden: 'Not allowed for your role',
  wrong_recipient: 'This link was sent to another e-mail address',
  membership_required: 'Create or join a business first',
  membership_ended: 'You are no longer a member of this business',
  business_deleted: 'This business has been deleted',
  business_creation_disabled:
    "This server isn't taking new businesses. Ask your Admin for an invite.",
  not_found: ({field = ''}) => TEXTS_BY_MISSING_FIELD[field] ?? "That can't be found",
  already_exists: 'That has been saved already',
  version_conflict: 'Order changed on another device',
  invalid_transition: ({status}) =>
    status
      ? `Not possible now: the order's status is ${STATUS_LABELS[status]}`
      : 'Not possible for this order now',
  insufficient_stock: details => `Not enough stock of ${nameProducts(details)}`,
  product_unavailable: details => `Marked unavailable: ${nameProducts(details)}`,
  packing_incomplete: 'Some items still need scanning',
  quantity_exceeded: ({product_name = 'this item', packed_qty}) =>
    packed_qty === undefined
      ? `That is more ${product_name} than the order has`
      : `${formatNumber(packed_qty)} of ${product_name} already packed. Undo those scans first.`,
  amount_exceeded: 'That is more than the amount that was taken',
  address_required: 'Add an address before assigning a driver',
  duplicate_sku: ({product_name = 'Another product'}) => `${product_name} already has this SKU`,
  duplicate_barcode: ({product_name = 'Another product'}) =>
    `${product_name} already has this barcode`,
  audit_closed: 'This audit has already been closed',
  dependency_failed: ({field = ''}) =>
    TEXTS_BY_FAILED_DEPENDENCY[field] ?? "An earlier change that this one needs wasn't saved",
  email_taken: 'There is already an account with this e-mail address',
  already_member: ({field}) =>
    field === 'email'
      ? 'This person is already on your team'
      : 'You are already a member of a business',
  last_admin: 'Make someone else an Admin first',
  driver_has_open_orders: "Choose who takes this driver's open orders first",
  currency_locked: "The currency can't change once there are products",
  payload_too_large: 'That is too large to send',
  rate_limited: ({retry_after_seconds = 60}) =>
    `Too many tries. Try again in ${formatCount(Math.ceil(retry_after_seconds / 60), 'minute')}.`,
  internal_error: 'The server had a problem. Try again.',
  service_unavailable: 'The server is unavailable. Try again shortly.',
};

/** Returns the user text for anything thrown, or for the `error` of a query or mutation. */
export function getErrorText(error: unknown): string {
  const {code, message, details = {}} = convertToApiError(error);
  // The server supplies the user text of an import error, because it quotes the file.
  if (details.problem) {
    return message;
  }
  const text = TEXTS_BY_CODE[code as keyof typeof TEXTS_BY_CODE] ?? DEFAULT_TEXT;
  return typeof text === 'string' ? text : text(details);
}
