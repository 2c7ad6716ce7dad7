import {useMemo, type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Text} from '../../components';
import {createStyles, radius, spacing} from '../../theme';
import {layoutDocument} from '../layout/layoutDocument';
import type {PrintDocument} from '../layout/types';
import {COLUMN_COUNTS, type PaperWidthMm, type PrintFormat} from '../printerConfig';
import {LayoutWarnings} from './LayoutWarnings';
import {Paper} from './Paper';

// The preview is not virtualised, so it is bounded. The warnings cover every document in full.
const MAX_PREVIEW_DOCUMENT_COUNT = 3;
const MAX_PREVIEW_ROW_COUNT = 100;

const MAX_PAPER_WIDTHS: Record<PaperWidthMm, number> = {58: 260, 80: 360};
const HORIZONTAL_INSET = 2 * (spacing.lg + spacing.sm);

interface PrintPreviewProps {
  documents: PrintDocument[];
  format: PrintFormat;
}

export function PrintPreview({documents, format}: PrintPreviewProps): ReactElement {
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  // Copies share one document object, and are shown once.
  const layouts = useMemo(
    () => [...new Set(documents)].map(blocks => layoutDocument(blocks, format)),
    [documents, format],
  );
  const isTruncated =
    layouts.length > MAX_PREVIEW_DOCUMENT_COUNT ||
    layouts.some(layout => layout.rows.length > MAX_PREVIEW_ROW_COUNT);

  return (
    <>
      <LayoutWarnings layouts={layouts} />
      <View testID="print-preview" style={styles.preview}>
        {layouts.slice(0, MAX_PREVIEW_DOCUMENT_COUNT).map((layout, index) => (
          <Paper
            key={index}
            rows={layout.rows.slice(0, MAX_PREVIEW_ROW_COUNT)}
            columnCount={COLUMN_COUNTS[format.width_mm]}
            width={Math.min(MAX_PAPER_WIDTHS[format.width_mm], windowWidth - HORIZONTAL_INSET)}
          />
        ))}
        {isTruncated && (
          <Text variant="caption" color="neutral" align="center">
            The preview ends here. Everything will be printed.
          </Text>
        )}
      </View>
    </>
  );
}

const useStyles = createStyles(({tones}) => ({
  preview: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: tones.neutral.tint,
  },
}));
