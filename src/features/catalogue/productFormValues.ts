import {formatPlainAmount, type Product} from '../../domain';

/** Numbers are held as typed. */
export interface ProductFormValues {
  name: string;
  sku: string;
  /** The main barcode, which may be empty, followed by the alternate ones. */
  barcodes: string[];
  price: string;
  stock: string;
  low_stock_threshold: string;
  category: string;
  shelf_location: string;
  available: boolean;
  is_stock_tracked: boolean;
  photo_url: string | null;
  /** A picked photo that replaces `photo_url` when the form is saved. */
  photoBase64: string | null;
}

export function buildNewProductValues(barcode = ''): ProductFormValues {
  return {
    name: '',
    sku: '',
    barcodes: [barcode],
    price: '',
    stock: '',
    low_stock_threshold: '',
    category: '',
    shelf_location: '',
    available: true,
    is_stock_tracked: true,
    photo_url: null,
    photoBase64: null,
  };
}

export function buildProductValues(product: Product, currency: string): ProductFormValues {
  return {
    name: product.name,
    sku: product.sku,
    barcodes: [product.barcode ?? '', ...product.alternate_barcodes],
    price: formatPlainAmount(product.price_cents, currency),
    stock: String(product.stock),
    low_stock_threshold: String(product.low_stock_threshold),
    category: product.category ?? '',
    shelf_location: product.shelf_location ?? '',
    available: product.available,
    is_stock_tracked: product.is_stock_tracked,
    photo_url: product.photo_url,
    photoBase64: null,
  };
}
