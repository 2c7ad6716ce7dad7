import type {ReactElement} from 'react';
import {Button, Card, IconTile, Row, Stack, Text} from '../../../components';
import {formatCount} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectProductById} from '../../../sync';
import {useStartAudit} from '../../audits/useStartAudit';

interface MissingProductsCardProps {
  productIds: string[];
  onCountStarted: () => void;
}

export function MissingProductsCard({
  productIds,
  onCountStarted,
}: MissingProductsCardProps): ReactElement {
  const startAudit = useStartAudit();
  const firstProduct = useAppSelector(state => selectProductById(state, productIds[0]));
  const subject =
    firstProduct && productIds.length === 1
      ? firstProduct.name
      : formatCount(productIds.length, 'product');

  const startCount = async () => {
    if (await startAudit(productIds)) {
      onCountStarted();
    }
  };

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="alert-outline" tone="warning" />
        <Stack gap="xxs" fill>
          <Text variant="bodyStrong">Stock may be wrong</Text>
          <Text variant="caption" color="muted">
            You ran short of {subject}.
          </Text>
        </Stack>
      </Row>
      <Button label="Count now" variant="secondary" size="small" onPress={startCount} />
    </Card>
  );
}
