import type {ReactElement} from 'react';
import {NotAllowedState, Screen} from '../components';
import type {Permission} from '../domain';
import {usePermissionCheck} from '../features/business/usePermission';

interface PermissionGateProps {
  permission: Permission | undefined;
  children: ReactElement;
}

/** Also replaces a screen that is already open when the member's role changes. */
export function PermissionGate({permission, children}: PermissionGateProps): ReactElement {
  const isPermitted = usePermissionCheck();
  if (isPermitted(permission)) {
    return children;
  }
  return (
    <Screen title="Not allowed">
      <NotAllowedState />
    </Screen>
  );
}
