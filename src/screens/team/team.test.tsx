import {act, screen, waitFor} from '@testing-library/react-native';
import {buildMember, buildOrder, flushPromises, TEST_MEMBER_ID} from '../../testing';
import {fillField, pressButton, pressControl} from '../../testing/interactions';
import {renderScreen} from '../../testing/renderScreen';

const driver = buildMember({name: 'Van driver', role: 'driver'});
const courier = buildMember({name: 'Bike courier', role: 'driver'});
const invitee = buildMember({email: 'packer@example.com', role: 'warehouse', status: 'invited'});
const members = [driver, courier, invitee];

describe('Team', () => {
  test('counts invites and members, without those who were removed', async () => {
    await renderScreen('Team', {members: [...members, buildMember({status: 'removed'})]});

    expect(screen.getByText('Invited · 1')).toBeOnTheScreen();
    expect(screen.getByText('Members · 3')).toBeOnTheScreen();
  });

  test('marks an expired invite', async () => {
    await renderScreen('Team', {
      members,
      setUpServer: server => server.respond('GET /invites/expired', {member_ids: [invitee.id]}),
    });

    expect(await screen.findByText('Expired')).toBeOnTheScreen();
  });

  test('is not available to a manager', async () => {
    await renderScreen('Team', {role: 'manager', members});

    expect(screen.getByText('Not allowed for your role')).toBeOnTheScreen();
  });
});

describe('Invite', () => {
  test('sends the address and the chosen role', async () => {
    const {server} = await renderScreen('InviteMember');
    server.respond('POST /invites', {member: invitee});
    await fillField('E-mail', invitee.email);
    await pressControl('radio', /Warehouse/);

    await pressButton('Send invite');

    expect(server.listRequests('POST /invites')).toMatchObject([
      {body: {email: invitee.email, role: 'warehouse'}},
    ]);
  });

  test('reports that it needs a connection', async () => {
    await renderScreen('InviteMember', {isOnline: false});

    expect(screen.getByRole('button', {name: 'Send invite', disabled: true})).toHaveTextContent(
      /Needs connection/,
    );
  });
});

describe('Member', () => {
  test('changes the role after confirmation', async () => {
    const {server} = await renderScreen('Member', {params: {memberId: driver.id}, members});
    await pressControl('radio', /Manager/);

    await pressButton('Change role');

    expect(server.listRequests(`PATCH /members/${driver.id}`)).toMatchObject([
      {body: {role: 'manager'}},
    ]);
  });

  test("asks where a driver's open orders go before removal", async () => {
    const orders = [buildOrder({status: 'assigned', driver_member_id: driver.id})];
    const {server} = await renderScreen('Member', {params: {memberId: driver.id}, members, orders});
    await pressButton('Remove from team');
    expect(screen.getByRole('button', {name: 'Remove'})).toBeDisabled();
    await pressControl('radio', /Bike courier/);

    await pressButton('Remove');

    expect(server.listRequests(`POST /members/${driver.id}/remove`)).toMatchObject([
      {body: {replacement_driver_id: courier.id}},
    ]);
  });

  test('clears the expiry warning when the invite is resent', async () => {
    const {server} = await renderScreen('Member', {
      params: {memberId: invitee.id},
      members,
      setUpServer: ({respond}) => respond('GET /invites/expired', {member_ids: [invitee.id]}),
    });
    await screen.findByText(/invite has expired/);
    server.respond('POST /invites', {member: invitee});
    server.respond('GET /invites/expired', {member_ids: []});

    await pressButton('Resend invite');

    await waitFor(() => expect(screen.queryByText(/invite has expired/)).not.toBeOnTheScreen());
  });

  test('leaves Team open when a removal completes after the user went back', async () => {
    const {server, navigation} = await renderScreen('Team', {members});
    let sendResponse = (_body: object): void => undefined;
    server.respond(
      'POST /members/:id/remove',
      () => new Promise(resolve => (sendResponse = resolve)),
    );
    await pressButton(/Van driver/);
    await pressButton('Remove from team');
    await pressButton('Remove');
    act(() => navigation.goBack());

    sendResponse({member: driver});
    await act(flushPromises);

    expect(navigation.getCurrentRoute()?.name).toBe('Team');
  });

  test('offers the last Admin no other role', async () => {
    await renderScreen('Member', {params: {memberId: TEST_MEMBER_ID}});

    expect(screen.getByRole('radio', {name: /Manager/})).toBeDisabled();
  });

  test('keeps the sheet open with the reason when revoking fails', async () => {
    const {server} = await renderScreen('Member', {params: {memberId: invitee.id}, members});
    server.respondWithError('DELETE /invites/:id', 'service_unavailable');
    await pressButton('Revoke');

    await pressButton('Revoke invite');

    expect(screen.getByRole('alert')).toHaveTextContent(/server is unavailable/);
  });
});
