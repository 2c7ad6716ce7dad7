import type {ReactElement} from 'react';
import {useAppSelector} from '../../store';
import {selectCurrentRole} from '../../sync';
import {DriverHome} from '../driver/home/DriverHome';
import {StaffHome} from './StaffHome';

export function HomeScreen(): ReactElement {
  return useAppSelector(selectCurrentRole) === 'driver' ? <DriverHome /> : <StaffHome />;
}
