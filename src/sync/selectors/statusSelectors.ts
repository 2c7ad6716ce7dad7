import {hasPermission, type Member, type Permission, type Role} from '../../domain';
import type {ConnectionState, SyncStatus} from '../state/statusSlice';
import type {StateWithSync} from '../state/syncReducer';
import {selectMemberById} from './recordSelectors';

export function selectSyncStatus(state: StateWithSync): SyncStatus {
  return state.sync.status;
}

export function selectConnection(state: StateWithSync): ConnectionState {
  return state.sync.status.connection;
}

/** True during the first connection attempt too, so that no screen starts with a false warning. */
export function selectIsOnline(state: StateWithSync): boolean {
  return selectConnection(state) !== 'offline';
}

export function selectCurrentMember(state: StateWithSync): Member | undefined {
  return selectMemberById(state, state.sync.status.owner?.member_id);
}

/** Without a session this is `driver`, the role with the fewest permissions. */
export function selectCurrentRole(state: StateWithSync): Role {
  return selectCurrentMember(state)?.role ?? state.sync.status.owner?.role ?? 'driver';
}

export function selectHasPermission(state: StateWithSync, permission: Permission): boolean {
  return hasPermission(selectCurrentRole(state), permission);
}
