import type {ReactElement} from 'react';

import {Button, Card, IconTile, Row, Stack, Text} from '../../../components';
import {useOfflineReason} from '../../../features/requests/useOfflineReason';
import {formatCount} from '../../../formatting';
import type {ExportSummary} from '../../../services/generatedApi';

const APPEARANCE = {
  products: {
    noun: 'product',
    contents: 'Your whole catalogue, with prices, barcodes and stock',
    icon: 'tag-outline',
    tone: 'primary',
  },
  orders: {
    noun: 'order',
    contents: 'Customers, items, totals and payments',
    icon: 'receipt-text-outline',
    tone: 'info',
  },
  'stock-movements': {
    noun: 'stock movement',
    contents: 'Every sale, delivery and correction',
    icon: 'swap-vertical',
    tone: 'teal',
  },
} as const;

interface ExportCardProps {
  summary: ExportSummary;
  onShare: (part?: number) => Promise<void>;
}

export function ExportCard({
  summary: {kind, record_count, part_count},
  onShare,
}: ExportCardProps): ReactElement {
  const offlineReason = useOfflineReason();
  const {noun, contents, icon, tone} = APPEARANCE[kind];
  const parts = Array.from({length: part_count}, (_, index) => index + 1);
  const buttonProps = {
    icon: 'share-variant-outline',
    variant: 'secondary',
    disabledReason: record_count === 0 ? 'Nothing to export' : offlineReason,
  } as const;

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={48} />
        <Stack gap="xxs" fill>
          <Text variant="subheading">{formatCount(record_count, noun)}</Text>
          <Text variant="caption" color="muted">
            {contents}
          </Text>
        </Stack>
      </Row>
      {part_count > 1 ? (
        <Row wrap>
          {parts.map(part => (
            <Button
              key={part}
              {...buttonProps}
              fill
              label={`File ${part} of ${part_count}`}
              accessibilityLabel={`Share ${noun}s, file ${part} of ${part_count}`}
              onPress={() => onShare(part)}
            />
          ))}
        </Row>
      ) : (
        <Button {...buttonProps} label={`Share ${noun}s`} onPress={() => onShare()} />
      )}
    </Card>
  );
}
