import type {PrintFormat} from '../printerConfig';

export type BarcodeSymbology = 'code128' | 'ean13' | 'ean8' | 'upca';

export interface Barcode {
  symbology: BarcodeSymbology;
  value: string;
}

/** Wrapped text. Line breaks in `text` are kept, and blank text prints nothing. */
export interface TextBlock {
  type: 'text';
  text: string | null;
  align?: 'left' | 'center';
  isBold?: boolean;
  /** Double width and height. */
  isLarge?: boolean;
  /** Precedes the first line. The following lines are indented by its length. */
  prefix?: string;
}

/** A label at the left and a value, usually an amount, at the right edge. */
export interface PairBlock {
  type: 'pair';
  label: string;
  value: string;
  isBold?: boolean;
  indent?: number;
}

/** Prints the first of `candidates` that the paper can hold, with its value as a caption. */
export interface BarcodeBlock {
  type: 'barcode';
  candidates: Barcode[];
}

export type PrintBlock = TextBlock | PairBlock | BarcodeBlock | {type: 'divider'} | {type: 'blank'};

/** What to print, independent of the paper width and code page. */
export type PrintDocument = PrintBlock[];

export interface TextRow {
  type: 'text';
  /** Contains only characters of the layout's code page, and no outer spaces. */
  text: string;
  /** The offset from the left edge, in columns of normal width. */
  indent: number;
  isBold: boolean;
  isLarge: boolean;
}

export interface BarcodeRow extends Barcode {
  type: 'barcode';
  moduleWidthDots: number;
  heightDots: number;
}

export type PrintRow = TextRow | BarcodeRow;

/** A document fitted to one printer. The bytes and the preview are both derived from it. */
export interface PrintLayout {
  format: PrintFormat;
  rows: PrintRow[];
  /** Characters that the code page lacks, which print as `?` or without their accent. */
  missingCharacters: string[];
  hasOmittedBarcode: boolean;
}
