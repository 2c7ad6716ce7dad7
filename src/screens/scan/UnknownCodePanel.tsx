import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Button, IconTile, Row, Stack, Text} from '../../components';
import {MAX_CODE_LENGTH} from '../../domain';
import {usePermission} from '../../features/business/usePermission';
import {useAppSelector} from '../../store';
import {selectProductByCode} from '../../sync';
import {LinkBarcodeSheet} from '../components/products/LinkBarcodeSheet';
import {LookupHeading} from './LookupHeading';
import {ProductPanel} from './ProductPanel';

interface UnknownCodePanelProps {
  barcode: string;
  onClose: () => void;
}

/** Renders ProductPanel as soon as `barcode` is linked or its product is created. */
export function UnknownCodePanel({barcode, onClose}: UnknownCodePanelProps): ReactElement {
  const product = useAppSelector(state => selectProductByCode(state, barcode));
  if (product) {
    return <ProductPanel productId={product.id} onClose={onClose} />;
  }
  return (
    <Stack>
      <LookupHeading
        leading={<IconTile icon="alert-circle-outline" tone="danger" size={48} />}
        title="Unknown code"
        detail={barcode}
        onClose={onClose}
      />
      <UnknownCodeActions barcode={barcode} />
    </Stack>
  );
}

function UnknownCodeActions({barcode}: {barcode: string}): ReactElement {
  const navigation = useNavigation();
  const canCreate = usePermission('products.manage');
  const canLink = usePermission('products.link_barcode');
  const [isLinking, setIsLinking] = useState(false);

  if (barcode.length > MAX_CODE_LENGTH) {
    return <Text color="muted">A product's code has at most {MAX_CODE_LENGTH} characters.</Text>;
  }
  if (!canLink) {
    return <Text color="muted">A manager or warehouse staff can link it to a product.</Text>;
  }
  return (
    <Row wrap>
      {canCreate && (
        <Button
          label="Create product"
          variant="secondary"
          size="small"
          fill
          onPress={() => navigation.navigate('ProductForm', {barcode})}
        />
      )}
      <Button label="Link to product" size="small" fill onPress={() => setIsLinking(true)} />
      {isLinking && <LinkBarcodeSheet barcode={barcode} onClose={() => setIsLinking(false)} />}
    </Row>
  );
}
