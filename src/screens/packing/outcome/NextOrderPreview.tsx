import type {ReactElement} from 'react';
import {IconTile, ListRow, RowGroup, SectionHeader} from '../../../components';
import {selectNextOrderToPack} from '../../../features/packing/packingSelectors';
import {useAppSelector} from '../../../store';
import {OrderSubtitle} from '../OrderSubtitle';

export function NextOrderPreview(): ReactElement {
  const order = useAppSelector(selectNextOrderToPack);
  return (
    <>
      <SectionHeader title="Next to pack" />
      <RowGroup>
        {order ? (
          <ListRow
            title={order.customer_name}
            subtitle={<OrderSubtitle order={order} />}
            leading={<IconTile icon="package-variant" />}
          />
        ) : (
          <ListRow
            title="All caught up"
            subtitle="No other order is waiting to be packed."
            leading={<IconTile icon="check-all" tone="success" />}
          />
        )}
      </RowGroup>
    </>
  );
}
