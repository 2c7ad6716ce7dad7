import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {RowGroup, SectionHeader, SettingsRow} from '../../../components';
import {SignOutSheet} from '../../components/account/SignOutSheet';
import {ChangeNameSheet} from './ChangeNameSheet';
import {SheetRow} from './SheetRow';
import {SignOutEverywhereSheet} from './SignOutEverywhereSheet';

export function AccountSection(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="My account" />
      <RowGroup>
        <SheetRow icon="account-edit-outline" title="Name" sheet={ChangeNameSheet} />
        <SettingsRow
          icon="lock-outline"
          title="Password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SheetRow icon="logout" tone="neutral" title="Sign out" sheet={SignOutSheet} />
        <SheetRow
          icon="cellphone-remove"
          tone="neutral"
          title="Sign out everywhere"
          sheet={SignOutEverywhereSheet}
        />
      </RowGroup>
    </>
  );
}
