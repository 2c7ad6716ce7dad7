import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {
  IconButton,
  List,
  Screen,
  SectionHeader,
  Stack,
  useIsCompactWidth,
} from '../../../components';
import {formatOrderNumber} from '../../../domain';
import {useStops} from '../../../features/delivery/useStops';
import {useDeliveryColumns} from '../../../features/dispatch/useDeliveryColumns';
import {navigateToTab} from '../../../navigation/navigateToTab';
import {useRefresh} from '../../../sync/hooks';
import {DeletionNotice} from '../../settings/components/DeletionNotice';
import {PickUpRow} from '../loading/PickUpRow';
import {OutcomeButtons} from '../outcome/OutcomeButtons';
import {useOutcomeSheet} from '../outcome/useOutcomeSheet';
import {ParcelRow} from '../ParcelRow';
import {DaySummaryCard} from './DaySummaryCard';
import {NextStopCard} from './NextStopCard';
import {NoStopsState} from './NoStopsState';
import {PickUpAllButton} from './PickUpAllButton';
import {listSectionRows, SectionRow} from './SectionRow';
import {StopNumber} from './StopNumber';
import {StopSequenceSheet} from './StopSequenceSheet';

export function DriverHome(): ReactElement {
  const navigation = useNavigation();
  const refresh = useRefresh();
  const columns = useDeliveryColumns();
  const {stops, moveStop} = useStops(columns.out_for_delivery);
  const {openOutcomeSheet, outcomeSheet} = useOutcomeSheet();
  const [isReordering, setIsReordering] = useState(false);
  const [nextStop, ...laterStops] = stops;
  // On a small phone the end of the next stop's card is off screen, so its buttons move to the footer.
  const isCompact = useIsCompactWidth();
  const outcomeButtons = nextStop && (
    <OutcomeButtons order={nextStop} onOutcome={openOutcomeSheet} />
  );
  const pickUpAllButton = columns.assigned.length > 1 && (
    <PickUpAllButton orders={columns.assigned} />
  );

  const rows = listSectionRows([
    {
      title: 'Later stops',
      action: {label: 'Reorder', onPress: () => setIsReordering(true)},
      orders: laterStops,
      renderOrder: (order, index) => (
        <ParcelRow
          order={order}
          leading={<StopNumber value={index + 2} />}
          control={
            <IconButton
              icon="arrow-collapse-up"
              label={`Make ${formatOrderNumber(order)} the next stop`}
              color="link"
              onPress={() => moveStop(order.id, 0)}
            />
          }
        />
      ),
    },
    {
      title: 'To pick up',
      action: {label: 'Scan labels', onPress: () => navigateToTab(navigation, 'Scan')},
      orders: columns.assigned,
      renderOrder: order => <PickUpRow order={order} />,
    },
    {
      title: 'Bring back to the shop',
      orders: columns.failed,
      renderOrder: order => <ParcelRow order={order} hasChevron />,
    },
  ]);

  return (
    <Screen
      title="My deliveries"
      layout="fixed"
      footer={nextStop ? isCompact && outcomeButtons : pickUpAllButton}>
      <List
        data={rows}
        keyExtractor={({section, index}) => `${section.title}/${index}`}
        getItemType={({section}) => section.title}
        renderItem={({item}) => <SectionRow {...item} />}
        ListHeaderComponent={
          <Stack>
            <DeletionNotice />
            <DaySummaryCard columns={columns} />
            {nextStop && <SectionHeader title="Next stop" />}
            {nextStop && (
              <NextStopCard key={nextStop.id} order={nextStop}>
                {!isCompact && outcomeButtons}
              </NextStopCard>
            )}
            {!nextStop && rows.length === 0 && (
              <NoStopsState hasDelivered={columns.delivered.length > 0} />
            )}
          </Stack>
        }
        onRefresh={refresh}
      />
      <StopSequenceSheet
        isOpen={isReordering}
        stops={stops}
        moveStop={moveStop}
        onClose={() => setIsReordering(false)}
      />
      {outcomeSheet}
    </Screen>
  );
}
