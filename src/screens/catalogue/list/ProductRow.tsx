import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {
  Card,
  IconButton,
  Row,
  Stack,
  Text,
  Touchable,
  useIsCompactWidth,
  useTextScale,
} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import {ProductPhoto} from '../../../features/photos';
import {spacing} from '../../../theme';
import {AvailabilitySwitch} from '../components/AvailabilitySwitch';
import {ProductStateTag} from '../components/ProductStateTag';
import {StockTag} from '../components/StockTag';
import type {ProductItemProps} from '../components/productItemProps';
import {SwipeActions} from './SwipeActions';

export const ProductRow = memo(({product, actions}: ProductItemProps) => {
  const isCompact = useIsCompactWidth();
  const {scaleLineCount} = useTextScale();
  const {formatMoney} = useFormatter();
  const {restock, toggleArchived} = actions.getMenuItems(product);

  return (
    <SwipeActions
      itemId={product.id}
      items={[restock, toggleArchived].filter(item => item !== undefined)}>
      {isRevealed => (
        <Card gap="none" style={styles.card} testID="product-item">
          <Touchable
            disabled={isRevealed}
            onPress={() => actions.openDetail(product)}
            style={styles.summary}>
            {!isCompact && <ProductPhoto productId={product.id} name={product.name} size={56} />}
            <Stack gap="xxs" fill>
              <Text variant="bodyStrong" numberOfLines={scaleLineCount(2)}>
                {product.name}
              </Text>
              <Text variant="caption" color="muted" numberOfLines={scaleLineCount(1)}>
                <Text variant="captionStrong" color="link">
                  {formatMoney(product.price_cents)}
                </Text>
                {` · ${product.sku}`}
              </Text>
              <Row gap="xs" wrap>
                <StockTag product={product} />
                <ProductStateTag product={product} />
              </Row>
            </Stack>
          </Touchable>
          <AvailabilitySwitch product={product} />
          <IconButton
            icon="dots-vertical"
            label={`Actions for ${product.name}`}
            onPress={() => actions.openMenu(product)}
          />
        </Card>
      )}
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: 0},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
});
