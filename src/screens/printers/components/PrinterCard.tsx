import type {ReactElement} from 'react';
import {
  Card,
  IconTile,
  Row,
  SegmentedControl,
  Stack,
  Tag,
  Text,
  type Option,
} from '../../../components';
import {
  COLUMN_COUNTS,
  type PaperWidthMm,
  type PrinterConfig,
} from '../../../printing/printerConfig';
import {updatePrintFormat} from '../../../printing/printerSettingsSlice';
import {useAppDispatch} from '../../../store';

const PAPER_WIDTH_OPTIONS: Option<PaperWidthMm>[] = [
  {value: 58, label: '58 mm paper'},
  {value: 80, label: '80 mm paper'},
];

export function PrinterCard({printer}: {printer: PrinterConfig}): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Card gap="lg">
      <Row gap="md">
        <IconTile icon="printer-pos-outline" tone="success" size={48} />
        <Stack gap="xxs" fill>
          <Text variant="subheading">{printer.name}</Text>
          <Text
            variant="caption"
            color="muted">{`${COLUMN_COUNTS[printer.width_mm]} columns`}</Text>
        </Stack>
        <Tag label="Paired" tone="success" icon="check" />
      </Row>
      <SegmentedControl
        label="Paper width"
        options={PAPER_WIDTH_OPTIONS}
        value={printer.width_mm}
        onChange={width => dispatch(updatePrintFormat({width_mm: width}))}
      />
    </Card>
  );
}
