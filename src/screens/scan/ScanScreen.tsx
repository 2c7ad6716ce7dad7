import type {ReactElement} from 'react';
import {StaffScan} from './StaffScan';

export function ScanScreen(): ReactElement {
  return <StaffScan />;
}
