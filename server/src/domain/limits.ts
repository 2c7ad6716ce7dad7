const BYTES_PER_MB = 1024 * 1024;

export const MAX_NAME_LENGTH = 200;
/** For an address, note or reason. */
export const MAX_TEXT_LENGTH = 2_000;
/** For a SKU, barcode, phone number, shelf location or tracking number. */
export const MAX_CODE_LENGTH = 100;
export const MAX_SIGNATURE_LENGTH = 20_000;
export const MAX_EMAIL_LENGTH = 254;
export const MAIL_CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;

export const MIN_LINE_QTY = 1;
export const MAX_LINE_QTY = 9_999;
export const MAX_ORDER_LINE_COUNT = 1_000;
export const MAX_ORDER_PAYMENT_COUNT = 100;
export const MAX_ORDER_PROOF_COUNT = 10;
export const MAX_ALTERNATE_BARCODE_COUNT = 20;
/** For one stock adjustment, audit count or low-stock threshold. */
export const MAX_STOCK_QTY = 1_000_000;
/** Keeps an audit below the 2 MB that Android can read from one storage value. */
export const MAX_AUDIT_PRODUCT_COUNT = 10_000;
/** For `product_ids` of one audit.count_zero. */
export const MAX_ZERO_COUNT_BATCH_SIZE = 500;
/** For a price, fee, payment or order total. Sums of these stay exact in a JavaScript number. */
export const MAX_AMOUNT_CENTS = 999_999_999_999;

export const MAX_BATCH_CHANGE_COUNT = 500;
export const MAX_BATCH_BYTES = 5 * BYTES_PER_MB;
/** Keeps the URL of GET /changes/applied under 4 KB. */
export const MAX_CHANGE_LOOKUP_COUNT = 100;
export const MAX_PHOTO_BYTES = 10 * BYTES_PER_MB;
export const MAX_PHOTO_PIXEL_COUNT = 25_000_000;
export const MAX_IMPORT_BYTES = 20 * BYTES_PER_MB;
export const MAX_IMPORT_ROW_COUNT = 50_000;

/** How long a closed order or audit stays in a phone's cache. */
export const CLOSED_RECORD_RETENTION_DAYS = 7;
export const DELETION_DELAY_DAYS = 7;

export const MAX_REPORT_DAY_COUNT = 366;
/** The recent days over which the reorder list measures a product's rate of sale. */
export const SALES_RATE_DAY_COUNT = 28;
