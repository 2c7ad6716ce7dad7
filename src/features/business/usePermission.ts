import {hasPermission, type Permission} from '../../domain';
import {useAppSelector} from '../../store';
import {selectCurrentRole} from '../../sync';

/** Returns a test of the current role. Every role passes for an undefined permission. */
export function usePermissionCheck(): (permission: Permission | undefined) => boolean {
  const role = useAppSelector(selectCurrentRole);
  return permission => permission === undefined || hasPermission(role, permission);
}

export function usePermission(permission: Permission): boolean {
  return usePermissionCheck()(permission);
}
