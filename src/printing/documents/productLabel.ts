import {listBarcodes, normalizeBarcode, type Product} from '../../domain';
import type {Barcode, BarcodeSymbology, PrintDocument} from '../layout/types';
import {formatPrintedMoney} from './orderBlocks';

const SYMBOLOGIES_BY_GTIN_LENGTH: Partial<Record<number, BarcodeSymbology>> = {
  8: 'ean8',
  12: 'upca',
  13: 'ean13',
};

function convertToBarcode(code: string): Barcode {
  // A GTIN-14 with a leading zero identifies the same product as the EAN-13 without it.
  const value = code.replace(/^0(?=\d{13}$)/, '');
  const symbology = SYMBOLOGIES_BY_GTIN_LENGTH[value.length];
  const isValidGtin = normalizeBarcode(value) === value.padStart(14, '0');
  return symbology && isValidGtin ? {symbology, value} : {symbology: 'code128', value: code};
}

export function createProductLabel(product: Product, currency: string): PrintDocument {
  // A scanned SKU finds its product in any letter case, so it is the last candidate.
  const skuBarcode: Barcode = {symbology: 'code128', value: product.sku.toUpperCase()};
  return [
    {type: 'text', text: product.name, align: 'center', isBold: true},
    {
      type: 'text',
      text: formatPrintedMoney(product.price_cents, currency),
      align: 'center',
      isBold: true,
      isLarge: true,
    },
    {type: 'blank'},
    {type: 'barcode', candidates: [...listBarcodes(product).map(convertToBarcode), skuBarcode]},
    {type: 'text', text: `SKU ${product.sku}`, align: 'center'},
  ];
}
