import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Card,
  Divider,
  Row,
  Sheet,
  Stack,
  Text,
  Touchable,
  useIsCompactWidth,
} from '../../../components';
import type {Product} from '../../../domain';
import {Photo, ProductPhoto} from '../../../features/photos';
import {joinDetails} from '../../../formatting';
import {ProductFigures} from '../../components/products/ProductFigures';
import {ProductStateTag} from '../components/ProductStateTag';

export function ProductSummaryCard({product}: {product: Product}): ReactElement {
  const isCompact = useIsCompactWidth();
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const tile = (
    <ProductPhoto productId={product.id} name={product.name} size={isCompact ? 64 : 88} />
  );

  return (
    <Card testID="product-summary">
      <Row gap="lg">
        {product.photo_url ? (
          <Touchable aria-label="View photo" onPress={() => setIsPhotoOpen(true)}>
            {tile}
          </Touchable>
        ) : (
          tile
        )}
        <Stack gap="xs" align="flex-start" fill>
          <Text role="heading" variant={isCompact ? 'subheading' : 'heading'} style={styles.text}>
            {product.name}
          </Text>
          <Text variant="caption" color="muted" selectable style={styles.text}>
            {joinDetails(product.sku, product.category)}
          </Text>
          <ProductStateTag product={product} />
        </Stack>
      </Row>
      <Divider />
      <ProductFigures product={product} />
      {product.photo_url && (
        <Sheet isOpen={isPhotoOpen} title={product.name} onClose={() => setIsPhotoOpen(false)}>
          <Photo
            url={product.photo_url}
            label={`Photo of ${product.name}`}
            size="full"
            style={styles.photo}
          />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({text: {maxWidth: '100%'}, photo: {aspectRatio: 1}});
