import {COLUMN_COUNTS, type PrintFormat} from '../printerConfig';
import {fitBarcode} from './fitBarcode';
import {sanitizeText} from './sanitizeText';
import type {
  BarcodeBlock,
  PairBlock,
  PrintBlock,
  PrintDocument,
  PrintLayout,
  PrintRow,
  TextBlock,
  TextRow,
} from './types';
import {wrapText} from './wrapText';

interface LayoutContext {
  columnCount: number;
  sanitize: (text: string) => string;
}

function createTextRow(line: string, {isBold = false, isLarge = false} = {}): TextRow {
  const indent = line.length - line.trimStart().length;
  return {type: 'text', text: line.trim(), indent, isBold, isLarge};
}

function layoutText(block: TextBlock, {columnCount, sanitize}: LayoutContext): TextRow[] {
  const scale = block.isLarge ? 2 : 1;
  const prefix = sanitize(block.prefix ?? '');
  const lines = wrapText(sanitize(block.text ?? ''), columnCount / scale - prefix.length);
  return lines.map((line, index) => {
    const text = (index === 0 ? prefix : ' '.repeat(prefix.length)) + line;
    const margin =
      block.align === 'center' ? Math.floor((columnCount - text.length * scale) / 2) : 0;
    return createTextRow(' '.repeat(margin) + text, block);
  });
}

function layoutPair(block: PairBlock, {columnCount, sanitize}: LayoutContext): TextRow[] {
  const margin = ' '.repeat(block.indent ?? 0);
  const labelLines = wrapText(sanitize(block.label), columnCount - margin.length).map(
    line => margin + line,
  );
  const valueLines = wrapText(sanitize(block.value), columnCount);
  const lastLabelLine = labelLines.at(-1) ?? '';
  const value = valueLines.join(' ');
  const lines =
    lastLabelLine.length + value.length < columnCount
      ? [...labelLines.slice(0, -1), lastLabelLine.padEnd(columnCount - value.length) + value]
      : [...labelLines, ...valueLines.map(line => line.padStart(columnCount))];
  return lines.map(line => createTextRow(line, block));
}

function layoutBarcode({candidates}: BarcodeBlock, context: LayoutContext): PrintRow[] {
  const row = candidates.map(barcode => fitBarcode(barcode, context.columnCount)).find(Boolean);
  return row ? [row, ...layoutText({type: 'text', text: row.value, align: 'center'}, context)] : [];
}

function layoutBlock(block: PrintBlock, context: LayoutContext): PrintRow[] {
  switch (block.type) {
    case 'text':
      return layoutText(block, context);
    case 'pair':
      return layoutPair(block, context);
    case 'barcode':
      return layoutBarcode(block, context);
    case 'divider':
      return [createTextRow('-'.repeat(context.columnCount))];
    case 'blank':
      return [createTextRow('')];
  }
}

/** Sanitises, wraps and aligns `blocks` for one paper width and code page. */
export function layoutDocument(blocks: PrintDocument, format: PrintFormat): PrintLayout {
  const missingCharacters = new Set<string>();
  const context: LayoutContext = {
    columnCount: COLUMN_COUNTS[format.width_mm],
    sanitize(input) {
      const result = sanitizeText(input, format.code_page);
      result.missingCharacters.forEach(character => missingCharacters.add(character));
      return result.text;
    },
  };
  const rows = blocks.flatMap(block => layoutBlock(block, context));
  const isBarcode = (item: PrintBlock | PrintRow): boolean => item.type === 'barcode';
  return {
    format,
    rows,
    missingCharacters: [...missingCharacters],
    hasOmittedBarcode: rows.filter(isBarcode).length < blocks.filter(isBarcode).length,
  };
}
