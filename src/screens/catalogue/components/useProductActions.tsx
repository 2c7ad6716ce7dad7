import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactNode} from 'react';
import {MenuSheet, useToast, type MenuItem} from '../../../components';
import type {Product} from '../../../domain';
import {usePermission} from '../../../features/business/usePermission';
import {ProductLabelSheet} from '../../../printing';
import {useAppSelector} from '../../../store';
import {selectProductById} from '../../../sync';
import {useQueueChange} from '../../../sync/hooks';
import {RestockSheet} from '../../stock/RestockSheet';

type SheetName = 'menu' | 'restock' | 'labels';

/** In menu order. An action that the role may not take is absent. */
interface ProductMenuItems {
  restock?: MenuItem;
  adjust?: MenuItem;
  print: MenuItem;
  edit?: MenuItem;
  toggleArchived?: MenuItem;
}

export interface ProductActions {
  openDetail: (product: Product) => void;
  openMenu: (product: Product) => void;
  getMenuItems: (product: Product) => ProductMenuItems;
}

/** `actions` is stable, so it can be passed to memoised rows. Render `sheets` once in the screen. */
export function useProductActions(): {actions: ProductActions; sheets: ReactNode} {
  const navigation = useNavigation();
  const queueChange = useQueueChange();
  const showToast = useToast();
  const canManage = usePermission('products.manage');
  const canAdjust = usePermission('stock.adjust');
  const [sheet, setSheet] = useState<{name: SheetName; productId: string}>();
  const product = useAppSelector(state => sheet && selectProductById(state, sheet.productId));

  const actions = useMemo((): ProductActions => {
    const setArchived = async (productId: string, is_archived: boolean) => {
      if (await queueChange({type: 'product.update', product_id: productId, is_archived})) {
        const action = {label: 'Undo', onPress: () => setArchived(productId, !is_archived)};
        showToast(is_archived ? 'Product archived' : 'Product restored', {tone: 'success', action});
      }
    };
    return {
      openDetail: ({id}) => navigation.navigate('ProductDetail', {productId: id}),
      openMenu: ({id}) => setSheet({name: 'menu', productId: id}),
      getMenuItems: ({id: productId, is_archived}) => ({
        ...(canAdjust && {
          restock: {
            label: 'Restock',
            icon: 'package-variant-closed-plus',
            onPress: () => setSheet({name: 'restock', productId}),
          },
          adjust: {
            label: 'Adjust stock',
            icon: 'plus-minus-variant',
            onPress: () => navigation.navigate('StockAdjust', {productId}),
          },
        }),
        print: {
          label: 'Print labels',
          icon: 'printer-outline',
          onPress: () => setSheet({name: 'labels', productId}),
        },
        ...(canManage && {
          edit: {
            label: 'Edit',
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('ProductForm', {productId}),
          },
          toggleArchived: {
            label: is_archived ? 'Restore' : 'Archive',
            icon: is_archived ? 'archive-arrow-up-outline' : 'archive-arrow-down-outline',
            onPress: () => setArchived(productId, !is_archived),
          },
        }),
      }),
    };
  }, [navigation, queueChange, showToast, canManage, canAdjust]);

  const getSheetProps = (name: SheetName) => ({
    isOpen: sheet?.name === name,
    onClose: () => setSheet(undefined),
  });
  const sheets = product && (
    <>
      <MenuSheet
        {...getSheetProps('menu')}
        title={product.name}
        items={Object.values(actions.getMenuItems(product))}
      />
      <RestockSheet {...getSheetProps('restock')} product={product} />
      <ProductLabelSheet {...getSheetProps('labels')} products={[product]} />
    </>
  );

  return {actions, sheets};
}
