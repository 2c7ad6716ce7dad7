import {useState, type ReactElement} from 'react';

import {Button, ConfirmSheet} from '../../../components';
import {useOfflineReason} from '../../../features/requests/useOfflineReason';
import {formatCount} from '../../../formatting';
import type {MatchActions} from './useMatchActions';

export function CreateAllButton({
  productCount,
  actions,
}: {
  productCount: number;
  actions: MatchActions;
}): ReactElement {
  const offlineReason = useOfflineReason();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Create all as new products"
        icon="playlist-plus"
        disabledReason={offlineReason}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={`Create ${formatCount(productCount, 'product')}?`}
        message="Each takes its name, SKU and price from the orders, with stock tracking off. Match any that you already sell first."
        confirmLabel="Create products"
        onConfirm={async () => setIsConfirming(!(await actions.createProducts()))}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
