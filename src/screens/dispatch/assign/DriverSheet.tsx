import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar, Banner, Button, EmptyState, RadioRow, RowGroup, Sheet} from '../../../components';
import type {Member, Order} from '../../../domain';
import {usePermission} from '../../../features/business/usePermission';
import {selectDriverLoads, type DriverLoad} from '../../../features/dispatch/dispatchSelectors';
import {useOfflineReason} from '../../../features/requests/useOfflineReason';
import {formatNumber, joinDetails} from '../../../formatting';
import {getErrorText} from '../../../services/errorText';
import {useAppSelector} from '../../../store';

interface DriverSheetProps {
  title: string;
  orders: Order[];
  onAssign: (driver: Member) => Promise<void>;
  onClose: () => void;
}

function describeLoad({assignedCount, outCount}: DriverLoad): string {
  const load = joinDetails(
    assignedCount > 0 && `${formatNumber(assignedCount)} to load`,
    outCount > 0 && `${formatNumber(outCount)} on the road`,
  );
  return load || 'Free';
}

export function DriverSheet({title, orders, onAssign, onClose}: DriverSheetProps): ReactElement {
  const loads = useAppSelector(selectDriverLoads);
  const offlineReason = useOfflineReason();
  const [driverId, setDriverId] = useState<string>();

  const hasEveryOrder = ({id}: Member) =>
    orders.every(order => order.status === 'assigned' && order.driver_member_id === id);
  const candidates = loads.map(load => load.driver).filter(member => !hasEveryOrder(member));
  const driver =
    candidates.length === 1 ? candidates[0] : candidates.find(({id}) => id === driverId);

  if (loads.length === 0) {
    return (
      <Sheet isOpen title={title} onClose={onClose}>
        <NoDriversState />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={driver ? `Assign to ${driver.name}` : 'Assign'}
          disabledReason={offlineReason ?? (driver ? null : 'Choose a driver')}
          onPress={() => driver && onAssign(driver)}
        />
      }>
      {offlineReason !== null && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={getErrorText({code: 'assign_needs_connection'})}
        />
      )}
      <View role="radiogroup" aria-label="Driver">
        <RowGroup>
          {loads.map(load => (
            <RadioRow
              key={load.driver.id}
              title={load.driver.name}
              subtitle={joinDetails(
                hasEveryOrder(load.driver) && 'Current driver',
                describeLoad(load),
              )}
              leading={<Avatar name={load.driver.name} />}
              isChecked={load.driver === driver}
              isDisabled={hasEveryOrder(load.driver)}
              onPress={() => setDriverId(load.driver.id)}
            />
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}

function NoDriversState(): ReactElement {
  const navigation = useNavigation();
  const canInvite = usePermission('team.manage');
  const inviteAction = {
    label: 'Invite a driver',
    onPress: () => navigation.navigate('InviteMember'),
  };
  return (
    <EmptyState
      icon="truck-outline"
      title="No drivers yet"
      message={
        canInvite
          ? 'Invite someone to your team with the Driver role.'
          : 'Ask your Admin to invite someone with the Driver role.'
      }
      action={canInvite ? inviteAction : undefined}
    />
  );
}
