import Joi from 'joi';
import type {ReactElement} from 'react';
import {Card, SectionHeader} from '../../components';
import type {Role} from '../../domain';
import {emailSchema} from '../../features/account/fieldSchemas';
import {useSendInviteMutation} from '../../features/team/inviteApi';
import {useRefresh} from '../../sync/hooks';
import {EmailField} from '../components/account/AccountFields';
import {RequestFormScreen} from '../components/forms/RequestFormScreen';
import {RolePicker} from './components/RolePicker';

const schema = Joi.object({email: emailSchema});
const INITIAL_VALUES: {email: string; role: Role} = {email: '', role: 'sales'};

export function InviteMemberScreen(): ReactElement {
  const refresh = useRefresh();
  const [sendInvite] = useSendInviteMutation();
  return (
    <RequestFormScreen
      title="Invite"
      submitLabel="Send invite"
      successMessage="Invite sent"
      initialValues={INITIAL_VALUES}
      schema={schema}
      fieldsByErrorCode={{already_member: 'email'}}
      sendRequest={body => sendInvite({body}).unwrap().then(refresh)}>
      {form => (
        <>
          <Card>
            <EmailField
              autoComplete="off"
              placeholder="colleague@example.com"
              hint="They'll get a link and a code to join."
              returnKeyType="done"
            />
          </Card>
          <SectionHeader title="Role" />
          <RolePicker
            value={form.values.role}
            onChange={role => form.setFieldValue('role', role)}
          />
        </>
      )}
    </RequestFormScreen>
  );
}
