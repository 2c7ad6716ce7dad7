import type {ReactElement} from 'react';
import {
  Button,
  GroupedRow,
  IconButton,
  List,
  ListRow,
  Row,
  Sheet,
  type SheetControlProps,
} from '../../../components';
import {formatOrderNumber} from '../../../domain';
import type {Stops} from '../../../features/delivery/useStops';
import {formatOrderName} from '../../../formatting';
import {StopNumber} from './StopNumber';

export function StopSequenceSheet({
  stops,
  moveStop,
  ...sheetProps
}: Stops & SheetControlProps): ReactElement {
  const lastIndex = stops.length - 1;
  return (
    <Sheet
      {...sheetProps}
      title="Order of stops"
      layout="fixed"
      footer={<Button label="Done" onPress={sheetProps.onClose} />}>
      <List
        data={stops}
        keyExtractor={order => order.id}
        renderItem={({item: order, index}) => (
          <GroupedRow isFirst={index === 0} isLast={index === lastIndex}>
            <ListRow
              title={order.address ?? ''}
              subtitle={formatOrderName(order)}
              leading={<StopNumber value={index + 1} />}
              control={
                <Row gap="none">
                  <IconButton
                    icon="arrow-up"
                    label={`Move ${formatOrderNumber(order)} earlier`}
                    color="link"
                    isDisabled={index === 0}
                    onPress={() => moveStop(order.id, index - 1)}
                  />
                  <IconButton
                    icon="arrow-down"
                    label={`Move ${formatOrderNumber(order)} later`}
                    color="link"
                    isDisabled={index === lastIndex}
                    onPress={() => moveStop(order.id, index + 1)}
                  />
                </Row>
              }
            />
          </GroupedRow>
        )}
      />
    </Sheet>
  );
}
