import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {RowGroup, SectionHeader, SettingsRow} from '../../../components';
import {joinDetails} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectBusiness, selectHasPermission} from '../../../sync';
import {formatTimeZone} from '../../components/account/TimeZoneField';

export function BusinessSection(): ReactElement | null {
  const navigation = useNavigation();
  const business = useAppSelector(selectBusiness);
  const canEdit = useAppSelector(state => selectHasPermission(state, 'business.manage'));
  if (!business) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Business" />
      <RowGroup>
        <SettingsRow
          icon="storefront-outline"
          title="Business profile"
          subtitle={joinDetails(
            business.name,
            business.currency,
            formatTimeZone(business.time_zone),
          )}
          onPress={canEdit ? () => navigation.navigate('BusinessProfile') : undefined}
        />
      </RowGroup>
    </>
  );
}
