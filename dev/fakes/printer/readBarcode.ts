import type {Barcode, BarcodeSymbology} from '../../../src/printing/layout/types';
import {formatByte, type ByteReader} from './ByteReader';

interface MeasuredBarcode extends Barcode {
  /** Includes both quiet zones. */
  moduleCount: number;
}

interface RetailSystem {
  symbology: BarcodeSymbology;
  pattern: RegExp;
  moduleCount: number;
}

const CODE128_SYSTEM = 0x49;
const RETAIL_SYSTEMS: Partial<Record<number, RetailSystem>> = {
  0: {symbology: 'upca', pattern: /^\d{12}$/, moduleCount: 9 + 95 + 9},
  2: {symbology: 'ean13', pattern: /^\d{13}$/, moduleCount: 11 + 95 + 7},
  3: {symbology: 'ean8', pattern: /^\d{8}$/, moduleCount: 7 + 67 + 7},
};

function readCode128(reader: ByteReader): MeasuredBarcode {
  const data = reader.readLengthPrefixedString();
  if (!/^\{B[0-9A-Z-]+$/.test(data)) {
    throw new Error(`invalid code128 data ${JSON.stringify(data)}`);
  }
  const value = data.slice(2);
  // Start, data and check symbols have 11 modules, the stop symbol 13, and each quiet zone 10.
  return {symbology: 'code128', value, moduleCount: 11 * (value.length + 2) + 13 + 2 * 10};
}

/** Reads the parameters of `GS k`. */
export function readBarcode(reader: ByteReader): MeasuredBarcode {
  const systemNumber = reader.readByte();
  if (systemNumber === CODE128_SYSTEM) {
    return readCode128(reader);
  }
  const system = RETAIL_SYSTEMS[systemNumber];
  if (!system) {
    throw new Error(`unknown barcode system ${formatByte(systemNumber)}`);
  }
  const value = reader.readNullTerminatedString();
  if (!system.pattern.test(value)) {
    throw new Error(`invalid ${system.symbology} data ${JSON.stringify(value)}`);
  }
  return {symbology: system.symbology, value, moduleCount: system.moduleCount};
}
