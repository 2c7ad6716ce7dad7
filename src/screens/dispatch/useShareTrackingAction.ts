import {formatOrderNumber, isTrackingExpired, type Order} from '../../domain';
import {useOfflineReason} from '../../features/requests/useOfflineReason';
import {usePlatform} from '../../platform';
import {useCreateTrackingLinkMutation} from '../../services/generatedApi';
import {useAppSelector} from '../../store';
import {selectBusiness} from '../../sync';
import {useErrorToast} from '../../sync/hooks';
import type {OrderAction} from '../components/orders/orderAction';

export function useShareTrackingAction(order: Order): OrderAction | null {
  const {sharing} = usePlatform();
  const business = useAppSelector(selectBusiness);
  const offlineReason = useOfflineReason();
  const showError = useErrorToast();
  const [createTrackingLink] = useCreateTrackingLinkMutation();
  if (!business || isTrackingExpired(order, Date.now())) {
    return null;
  }

  const shareLink = async () => {
    try {
      const {url} = await createTrackingLink({id: order.id}).unwrap();
      await sharing.shareText(
        `Follow your order ${formatOrderNumber(order)} from ${business.name}: ${url}`,
      );
    } catch (error) {
      showError(error, shareLink);
    }
  };

  return {
    label: 'Share tracking link',
    icon: 'share-variant-outline',
    placement: 'menu',
    disabledReason:
      offlineReason ?? (order.number === null ? 'Available once the order has synced' : null),
    onPress: shareLink,
  };
}
