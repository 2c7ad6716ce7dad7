import type {Product} from '../../../domain';
import type {ProductActions} from './useProductActions';

export interface ProductItemProps {
  product: Product;
  actions: ProductActions;
}
