/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUSES = {
  validation_failed: 400,
  wrong_password: 400,
  invalid_code: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  forbidden: 403,
  wrong_recipient: 403,
  membership_required: 403,
  membership_ended: 403,
  business_deleted: 403,
  business_creation_disabled: 403,
  not_found: 404,
  already_exists: 409,
  version_conflict: 409,
  invalid_transition: 409,
  insufficient_stock: 409,
  product_unavailable: 409,
  packing_incomplete: 409,
  quantity_exceeded: 409,
  amount_exceeded: 409,
  address_required: 409,
  duplicate_sku: 409,
  duplicate_barcode: 409,
  audit_closed: 409,
  dependency_failed: 409,
  email_taken: 409,
  already_member: 409,
  last_admin: 409,
  driver_has_open_orders: 409,
  currency_locked: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;
export type ErrorDetails = Record<string, unknown>;

/** An expected refusal. `message` is for programmers; the app derives user text from `code`. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails | undefined;

  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.details = details;
  }
}
