import {useState, type ReactElement} from 'react';

import {Button, Card, CardSeparator, List, Row, Stack, Tag, Text} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import {formatCount, joinDetails} from '../../../formatting';
import type {UnmatchedProduct} from '../../../services/generatedApi';
import {MatchSheet} from './MatchSheet';
import type {MatchActions} from './useMatchActions';

interface UnmatchedProductListProps {
  products: UnmatchedProduct[];
  header: ReactElement;
  actions: MatchActions;
  onRefresh: () => unknown;
}

export function UnmatchedProductList({
  products,
  header,
  actions,
  onRefresh,
}: UnmatchedProductListProps): ReactElement {
  const {formatMoney} = useFormatter();
  const [selected, setSelected] = useState<UnmatchedProduct>();
  return (
    <>
      <List
        data={products}
        keyExtractor={product => product.match_key}
        onRefresh={onRefresh}
        ListHeaderComponent={header}
        ItemSeparatorComponent={CardSeparator}
        renderItem={({item}) => (
          <Card>
            <Row align="flex-start">
              <Stack gap="xxs" fill>
                <Text variant="subheading">{item.name}</Text>
                <Text variant="caption" color="muted">
                  {joinDetails(item.sku ?? 'No SKU', formatMoney(item.price_cents))}
                </Text>
              </Stack>
              <Tag label={formatCount(item.order_count, 'order')} tone="warning" />
            </Row>
            <Row key={item.match_key} wrap>
              <Button
                label="Create new"
                accessibilityLabel={`Create new: ${item.name}`}
                variant="secondary"
                size="small"
                fill
                onPress={() => actions.createProducts(item.match_key)}
              />
              <Button
                label="Pick product"
                accessibilityLabel={`Pick product: ${item.name}`}
                variant="secondary"
                size="small"
                fill
                onPress={() => setSelected(item)}
              />
            </Row>
          </Card>
        )}
      />
      {selected && (
        <MatchSheet unmatched={selected} actions={actions} onClose={() => setSelected(undefined)} />
      )}
    </>
  );
}
