import {useState, type ReactElement} from 'react';
import {Chip, ChipGroup, Icon, IconButton, Row, Text, Touchable} from '../../../components';
import type {Product} from '../../../domain';
import {getProductSearchText} from '../../../features/catalogue/productSearch';
import {addProductUnit} from '../../../features/orders/form/draftLines';
import {selectPopularProducts} from '../../../features/orders/form/productSuggestions';
import {useSearchIndexing} from '../../../features/search/useSearchIndexing';
import {useAppSelector} from '../../../store';
import {selectProducts} from '../../../sync';
import {createStyles, radius} from '../../../theme';
import {ProductPickerSheet} from './ProductPickerSheet';
import {ProductScannerSheet} from './ProductScannerSheet';
import type {OrderEditorState} from './useOrderEditor';

export function AddProductControls({
  lines,
  setLines,
}: Pick<OrderEditorState, 'lines' | 'setLines'>): ReactElement {
  const styles = useStyles();
  const popularProducts = useAppSelector(selectPopularProducts);
  const [openSheet, setOpenSheet] = useState<'picker' | 'scanner' | null>(null);

  useSearchIndexing(useAppSelector(selectProducts), getProductSearchText);

  const addProduct = (product: Product) => setLines(current => addProductUnit(current, product));
  const sheetProps = {lines, onAdd: addProduct, onClose: () => setOpenSheet(null)};

  return (
    <>
      <Row>
        <Touchable onPress={() => setOpenSheet('picker')} style={styles.searchButton}>
          <Icon name="magnify" color="muted" />
          <Text color="muted">Add a product</Text>
        </Touchable>
        <IconButton
          icon="barcode-scan"
          label="Scan products"
          variant="outlined"
          onPress={() => setOpenSheet('scanner')}
        />
      </Row>
      {lines.length === 0 && popularProducts.length > 0 && (
        <ChipGroup>
          {popularProducts.map(product => (
            <Chip
              key={product.id}
              label={product.name}
              aria-label={`Add ${product.name}`}
              icon="plus"
              onPress={() => addProduct(product)}
            />
          ))}
        </ChipGroup>
      )}
      {openSheet === 'picker' && <ProductPickerSheet {...sheetProps} />}
      {openSheet === 'scanner' && <ProductScannerSheet {...sheetProps} />}
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  searchButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
