import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {GroupedRow, IconTile, List, ListRow, RowGroup, Screen} from '../../../components';
import {loadScannedParcel} from '../../../features/delivery/loadScannedParcel';
import {useDeliveryColumns} from '../../../features/dispatch/useDeliveryColumns';
import {navigateToTab} from '../../../navigation/navigateToTab';
import {ScannerPanel, useScanResult, type Scan} from '../../../scanning';
import {useAppDispatch} from '../../../store';
import {useRefresh} from '../../../sync/hooks';
import {ProgressHeader} from '../../components/ProgressHeader';
import {PickUpRow} from './PickUpRow';

export function DriverScan(): ReactElement {
  const refresh = useRefresh();
  const {assigned: waitingOrders, out_for_delivery: loadedOrders} = useDeliveryColumns();
  const parcelCount = waitingOrders.length + loadedOrders.length;
  return (
    <Screen title="Scan labels" layout="fixed">
      <ParcelScanner />
      {parcelCount > 0 && (
        <ProgressHeader
          title="Your parcels"
          value={loadedOrders.length}
          max={parcelCount}
          suffix="loaded"
        />
      )}
      <List
        data={waitingOrders}
        renderItem={({item: order, index}) => (
          <GroupedRow isFirst={index === 0} isLast={index === waitingOrders.length - 1}>
            <PickUpRow order={order} />
          </GroupedRow>
        )}
        ListEmptyComponent={<NothingToLoad hasStops={parcelCount > 0} />}
        contentContainerStyle={parcelCount > 0 && styles.belowProgress}
        onRefresh={refresh}
      />
    </Screen>
  );
}

function ParcelScanner(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {result, showResult} = useScanResult();

  const handleScan = async (scan: Scan) => {
    const {loadedOrderId: orderId, ...scanResult} = await dispatch(loadScannedParcel(scan));
    const action = orderId
      ? {label: 'Open', onPress: () => navigation.navigate('OrderDetail', {orderId})}
      : undefined;
    showResult({...scanResult, action});
  };

  return (
    <ScannerPanel
      hint="Scan each label as you load it"
      entryLabel="Order number"
      result={result}
      onScan={handleScan}
    />
  );
}

function NothingToLoad({hasStops}: {hasStops: boolean}): ReactElement {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {hasStops ? (
        <ListRow
          title="Ready to go"
          subtitle="See your next stop"
          leading={<IconTile icon="truck-check-outline" tone="success" />}
          hasChevron
          onPress={() => navigateToTab(navigation, 'Home')}
        />
      ) : (
        <ListRow
          title="Nothing to load"
          subtitle="Parcels appear here when they are assigned to you."
          leading={<IconTile icon="package-variant-closed" />}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({belowProgress: {paddingTop: 0}});
