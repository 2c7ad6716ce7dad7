import {useNavigation} from '@react-navigation/native';
import type {MenuItem} from '../../../components';
import {usePermissionCheck} from '../../../features/business/usePermission';

type ActionName = 'addProduct' | 'receiveStock' | 'importProducts' | 'exportRecords';

/** Most important first. An action that the role may not take is absent. */
export function useCatalogueActions(): Partial<Record<ActionName, MenuItem>> {
  const navigation = useNavigation();
  const isPermitted = usePermissionCheck();
  return {
    ...(isPermitted('products.manage') && {
      addProduct: {
        label: 'Add product',
        icon: 'plus',
        onPress: () => navigation.navigate('ProductForm'),
      },
    }),
    ...(isPermitted('stock.adjust') && {
      receiveStock: {
        label: 'Receive stock',
        icon: 'dolly',
        onPress: () => navigation.navigate('ReceiveStock'),
      },
    }),
    ...(isPermitted('data.import') && {
      importProducts: {
        label: 'Import products',
        icon: 'tray-arrow-down',
        onPress: () => navigation.navigate('Import', {kind: 'products'}),
      },
    }),
    ...(isPermitted('data.export') && {
      exportRecords: {
        label: 'Export',
        icon: 'tray-arrow-up',
        onPress: () => navigation.navigate('Export'),
      },
    }),
  };
}
