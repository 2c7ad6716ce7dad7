import type {Product} from './records.ts';

const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;
// An optional symbology identifier or group separator, then application identifier 01.
// eslint-disable-next-line no-control-regex
const GS1_ELEMENT_PATTERN = /^(?:\]?C1|\][deQ]\d|\u001d)?\(?01\)?(\d{14})/;
const GS1_DIGITAL_LINK_PATTERN = /^https?:\/\/.+?\/01\/(\d{14})/;

export function computeGtinCheckDigit(digits: string): number {
  let sum = 0;
  for (let index = 0; index < digits.length; index += 1) {
    const weight = (digits.length - index) % 2 === 1 ? 3 : 1;
    sum += Number(digits[index]) * weight;
  }
  return (10 - (sum % 10)) % 10;
}

function parseGtin(code: string): string | undefined {
  const isValid =
    GTIN_PATTERN.test(code) && computeGtinCheckDigit(code.slice(0, -1)) === Number(code.slice(-1));
  return isValid ? code.padStart(14, '0') : undefined;
}

function parseGs1(code: string): string | undefined {
  const digits = (GS1_ELEMENT_PATTERN.exec(code) ?? GS1_DIGITAL_LINK_PATTERN.exec(code))?.[1];
  return digits && parseGtin(digits);
}

/** Restores the zeros that UPC-E suppresses. The last of the six digits says where they were. */
function expandUpcEDigits(digits: string): string {
  const mode = digits.charAt(5);
  if (mode <= '2') {
    return `${digits.slice(0, 2)}${mode}0000${digits.slice(2, 5)}`;
  }
  if (mode <= '4') {
    return `${digits.slice(0, Number(mode))}00000${digits.slice(Number(mode), 5)}`;
  }
  return `${digits.slice(0, 5)}0000${mode}`;
}

function parseUpcE(code: string): string | undefined {
  if (!/^[01]\d{7}$/.test(code)) {
    return undefined;
  }
  return parseGtin(code.charAt(0) + expandUpcEDigits(code.slice(1, 7)) + code.charAt(7));
}

/** Returns the key by which barcodes are compared: the GTIN-14 if valid, else the trimmed text. */
export function normalizeBarcode(barcode: string): string {
  const code = barcode.trim();
  return parseGtin(code) ?? parseUpcE(code) ?? parseGs1(code) ?? code;
}

/**
 * Returns the keys to look up for a scanned or typed code, most likely first. Eight digits can be
 * valid as both EAN-8 and UPC-E; `format` is the camera's name for the symbology, when known.
 */
export function getBarcodeLookupKeys(code: string, format?: string): string[] {
  const key = normalizeBarcode(code);
  const upcEKey = parseUpcE(code.trim());
  if (upcEKey === undefined || upcEKey === key || format === 'ean-8') {
    return [key];
  }
  return format === 'upc-e' ? [upcEKey, key] : [key, upcEKey];
}

/** Returns the text to save on a product for a scanned code, without GS1 batch or serial fields. */
export function extractProductBarcode(code: string): string {
  return parseGs1(code.trim()) ?? code.trim();
}

export function normalizeSku(sku: string): string {
  return sku.trim().toLowerCase();
}

export function listBarcodes(product: Pick<Product, 'barcode' | 'alternate_barcodes'>): string[] {
  return product.barcode
    ? [product.barcode, ...product.alternate_barcodes]
    : product.alternate_barcodes;
}
