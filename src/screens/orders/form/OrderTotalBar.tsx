import type {ReactElement, ReactNode} from 'react';
import {Row, Stack, Text, useIsCompactWidth, ValueRow} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import {computeInputTotal, type OrderInput} from '../../../features/orders/orderPayloads';
import {formatUnitCount} from '../../../features/orders/unitCount';

const MAX_INLINE_TOTAL_LENGTH = 7;

interface OrderTotalBarProps {
  input: OrderInput;
  /** The buttons that save the order. */
  children: ReactNode;
}

export function OrderTotalBar({input, children}: OrderTotalBarProps): ReactElement {
  const isCompact = useIsCompactWidth();
  const total = useFormatter().formatMoney(computeInputTotal(input));
  const label = `Total · ${formatUnitCount(input.lines)}`;
  const isStacked = isCompact || total.length > MAX_INLINE_TOTAL_LENGTH;
  return (
    <>
      {isStacked && <ValueRow label={label} value={total} isStrong />}
      <Row gap="md">
        {!isStacked && (
          <Stack accessible gap="none">
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="title">{total}</Text>
          </Stack>
        )}
        <Row fill>{children}</Row>
      </Row>
    </>
  );
}
