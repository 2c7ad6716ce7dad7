import type {ReactElement} from 'react';
import {StaffHome} from './StaffHome';

export function HomeScreen(): ReactElement {
  return <StaffHome />;
}
