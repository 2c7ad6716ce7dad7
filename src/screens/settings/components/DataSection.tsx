import type {ReactElement} from 'react';
import {RowGroup, SectionHeader} from '../../../components';
import {useAppSelector} from '../../../store';
import {selectBusiness, selectHasPermission} from '../../../sync';
import {DeleteAccountSheet} from './DeleteAccountSheet';
import {LeaveBusinessSheet} from './LeaveBusinessSheet';
import {RequestDeletionSheet} from './RequestDeletionSheet';
import {SheetRow} from './SheetRow';
import {WithdrawDeletionSheet} from './WithdrawDeletionSheet';

export function DataSection(): ReactElement {
  const business = useAppSelector(selectBusiness);
  const canManageBusiness = useAppSelector(state => selectHasPermission(state, 'business.manage'));
  return (
    <>
      <SectionHeader title="Data and privacy" />
      <RowGroup>
        {business && (
          <SheetRow
            icon="exit-run"
            tone="danger"
            title="Leave this business"
            sheet={LeaveBusinessSheet}
          />
        )}
        <SheetRow
          icon="account-remove-outline"
          tone="danger"
          title="Delete my account"
          sheet={DeleteAccountSheet}
        />
        {business && canManageBusiness && !business.deletion_requested_at && (
          <SheetRow
            icon="delete-forever-outline"
            tone="danger"
            title="Request data deletion"
            subtitle="Deletes the business for everyone"
            sheet={RequestDeletionSheet}
          />
        )}
        {canManageBusiness && Boolean(business?.deletion_requested_at) && (
          <SheetRow
            icon="delete-restore"
            tone="success"
            title="Withdraw deletion request"
            sheet={WithdrawDeletionSheet}
          />
        )}
      </RowGroup>
    </>
  );
}
