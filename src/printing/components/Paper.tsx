import type {ReactElement} from 'react';
import {Platform, StyleSheet, Text, View} from 'react-native';
import type {PrintRow, TextRow} from '../layout/types';
import {COLUMN_WIDTH_DOTS} from '../printerConfig';
import {BarcodeGraphic} from './BarcodeGraphic';

// Thermal paper looks the same in both themes.
const PAPER_COLOR = '#FFFFFF';
const INK_COLOR = '#000000';

const MARGIN_COLUMN_COUNT = 2;
/** The advance width of a glyph in the system's monospaced font, relative to the font size. */
const GLYPH_WIDTH_RATIO = 0.6;
const LINE_HEIGHT_RATIO = 1.35;

function PaperLine({row, columnWidth}: {row: TextRow; columnWidth: number}): ReactElement {
  const fontSize = ((row.isLarge ? 2 : 1) * columnWidth) / GLYPH_WIDTH_RATIO;
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  // The right margin stays available to the text, so font size rounding never wraps a full line.
  const marginLeft = (MARGIN_COLUMN_COUNT + row.indent) * columnWidth;
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.line,
        row.isBold && styles.bold,
        {fontSize, lineHeight, minHeight: lineHeight, marginLeft},
      ]}>
      {row.text}
    </Text>
  );
}

interface PaperProps {
  rows: readonly PrintRow[];
  columnCount: number;
  width: number;
}

/** Draws `rows` to scale, as a thermal printer prints them. */
export function Paper({rows, columnCount, width}: PaperProps): ReactElement {
  const columnWidth = width / (columnCount + 2 * MARGIN_COLUMN_COUNT);
  return (
    <View style={[styles.paper, {width, paddingVertical: MARGIN_COLUMN_COUNT * columnWidth}]}>
      {rows.map((row, index) =>
        row.type === 'text' ? (
          <PaperLine key={index} row={row} columnWidth={columnWidth} />
        ) : (
          <BarcodeGraphic
            key={index}
            row={row}
            pointsPerDot={columnWidth / COLUMN_WIDTH_DOTS}
            color={INK_COLOR}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {backgroundColor: PAPER_COLOR, boxShadow: '0 1px 4px rgba(15, 23, 42, 0.2)'},
  line: {color: INK_COLOR, fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'})},
  bold: {fontWeight: '700'},
});
