import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {SettingsRow} from '../../../components';
import {usePermission} from '../../../features/business/usePermission';

export function FailingConnectionRow({id, name}: {id: string; name: string}): ReactElement {
  const navigation = useNavigation();
  const canManage = usePermission('channels.manage');
  const openConnection = () => navigation.navigate('SalesChannel', {connectionId: id});
  return (
    <SettingsRow
      icon="link-variant-off"
      tone="danger"
      title={`${name} can't send orders`}
      subtitle={canManage ? 'It is using the wrong secret.' : 'Ask an Admin to check its secret.'}
      onPress={canManage ? openConnection : undefined}
    />
  );
}
