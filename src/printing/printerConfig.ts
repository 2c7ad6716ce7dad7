import type {PrinterTransportType} from '../platform/printer';

export type PaperWidthMm = 58 | 80;

export const COLUMN_COUNTS: Record<PaperWidthMm, number> = {58: 32, 80: 48};

/** The width of one character of ESC/POS font A. */
export const COLUMN_WIDTH_DOTS = 12;

/** `ESC t` numbers on which the Epson, Xprinter, POS-5890 and POS-8360 tables agree. */
export const CODE_PAGE_NUMBERS = {
  cp437: 0,
  cp850: 2,
  windows1252: 16,
  cp866: 17,
  cp852: 18,
  cp858: 19,
};

export type CodePage = keyof typeof CODE_PAGE_NUMBERS;

export const CODE_PAGE_NAMES: Record<CodePage, string> = {
  cp437: 'CP437',
  cp850: 'CP850',
  windows1252: 'Windows-1252',
  cp866: 'CP866',
  cp852: 'CP852',
  cp858: 'CP858',
};

export interface PrintFormat {
  width_mm: PaperWidthMm;
  code_page: CodePage;
  has_cutter: boolean;
}

export interface PrinterConfig extends PrintFormat {
  device_id: string;
  name: string;
  transport: PrinterTransportType;
}

/** Prints correctly on every printer: narrow lines, a universal code page and no cut command. */
export const DEFAULT_PRINT_FORMAT: PrintFormat = {
  width_mm: 58,
  code_page: 'cp850',
  has_cutter: false,
};
