import type {RootState} from '../../store';
import {selectSessionStatus, type SessionStatus} from '../session';

const SIGNED_IN_STATUSES: SessionStatus[] = ['no_business', 'access_ended', 'active'];

export function selectIsSignedIn(state: RootState): boolean {
  return SIGNED_IN_STATUSES.includes(selectSessionStatus(state));
}
