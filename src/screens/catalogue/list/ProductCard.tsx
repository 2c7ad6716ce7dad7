import {memo} from 'react';
import {View} from 'react-native';
import {
  Card,
  Icon,
  Row,
  Stack,
  Text,
  Touchable,
  useIsCompactWidth,
  useTextScale,
} from '../../../components';
import {useFormatter} from '../../../features/business/useFormatter';
import {ProductPhoto} from '../../../features/photos';
import {createStyles, MIN_TOUCH_SIZE, radius, spacing} from '../../../theme';
import {AvailabilitySwitch} from '../components/AvailabilitySwitch';
import {ProductStateTag} from '../components/ProductStateTag';
import {StockTag} from '../components/StockTag';
import type {ProductItemProps} from '../components/productItemProps';

/** Half of the gap between two cards. */
export const CARD_MARGIN = spacing.md / 2;
const CARD_PADDING = 10;
/** From this stock on, "in stock" does not fit beside the switch. */
const LONG_STOCK = 10_000;

export const ProductCard = memo(({product, actions}: ProductItemProps) => {
  const styles = useStyles();
  const {hasLargeText, scaleLineCount} = useTextScale();
  // With large text the grid has one column.
  const isCompact = useIsCompactWidth() && !hasLargeText;
  const {formatMoney} = useFormatter();
  const openMenu = () => actions.openMenu(product);

  return (
    <Card gap="none" style={styles.card} testID="product-item">
      <Touchable
        onPress={() => actions.openDetail(product)}
        onLongPress={openMenu}
        style={styles.summary}>
        <View>
          <ProductPhoto
            productId={product.id}
            name={product.name}
            size={isCompact ? 80 : 100}
            style={styles.photo}
          />
          <Row style={styles.stateTag}>
            <ProductStateTag product={product} />
          </Row>
        </View>
        <Stack gap="xxs" justify="space-between" style={styles.texts}>
          <Text
            variant="captionStrong"
            style={!isCompact && styles.name}
            numberOfLines={scaleLineCount(2)}>
            {product.name}
          </Text>
          <Row gap="xs">
            {!isCompact && (
              <Text variant="small" color="muted" numberOfLines={1} fill>
                {product.sku}
              </Text>
            )}
            <Text variant="bodyStrong" color="link" style={styles.price}>
              {formatMoney(product.price_cents)}
            </Text>
          </Row>
        </Stack>
      </Touchable>
      <Row gap="xs" style={styles.footer}>
        <Row fill>
          <StockTag product={product} isShort={isCompact || product.stock >= LONG_STOCK} />
        </Row>
        <AvailabilitySwitch product={product} />
      </Row>
      <Touchable
        aria-label={`Actions for ${product.name}`}
        onPress={openMenu}
        style={styles.menuTarget}>
        <View style={styles.menuIcon}>
          <Icon name="dots-horizontal" size={18} />
        </View>
      </Touchable>
    </Card>
  );
});

const useStyles = createStyles(({colors}) => ({
  card: {flexGrow: 1, margin: CARD_MARGIN, padding: CARD_PADDING, paddingBottom: spacing.xxs},
  summary: {flexGrow: 1, gap: spacing.sm},
  photo: {width: '100%'},
  stateTag: {position: 'absolute', left: spacing.xs, right: spacing.xs, bottom: spacing.xs},
  texts: {flexGrow: 1, paddingHorizontal: spacing.xxs},
  name: {fontSize: 14},
  price: {flexShrink: 1},
  footer: {minHeight: MIN_TOUCH_SIZE},
  menuTarget: {
    position: 'absolute',
    top: 5,
    right: 5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  menuIcon: {padding: 3, borderRadius: radius.pill, backgroundColor: colors.surface},
}));
