import type {ReactElement} from 'react';
import {useAppSelector} from '../../store';
import {selectCurrentRole} from '../../sync';
import {DriverScan} from '../driver/loading/DriverScan';
import {StaffScan} from './StaffScan';

export function ScanScreen(): ReactElement {
  return useAppSelector(selectCurrentRole) === 'driver' ? <DriverScan /> : <StaffScan />;
}
