import {screen} from '@testing-library/react-native';

import type {ChannelConnection} from '../../services/generatedApi';
import {fillField, pressButton} from '../../testing/interactions';
import {renderScreen, type RenderedApp} from '../../testing/renderScreen';

const TIMESTAMP = '2025-03-01T09:00:00.000Z';
const CONNECTION: ChannelConnection = {
  id: 'connection-1',
  kind: 'woocommerce',
  name: 'Online shop',
  url: 'https://packrun.example.com/webhooks/woocommerce/connection-1',
  signature_failed_at: null,
  revoked_at: null,
  created_at: TIMESTAMP,
  deliveries: [],
};

describe('SalesChannelsScreen', () => {
  async function openNewConnection(): Promise<void> {
    await renderScreen('SalesChannels', {
      setUpServer(server) {
        server.respond('GET /channel-connections', {connections: []});
        server.respond('POST /channel-connections', {connection: CONNECTION, secret: 'abc123'});
      },
    });
    await pressButton('Connect a store');
  }

  it('is not allowed for a manager', async () => {
    await renderScreen('SalesChannels', {role: 'manager'});

    expect(screen.getByText('Not allowed for your role')).toBeOnTheScreen();
  });

  it('requires a store name', async () => {
    await openNewConnection();

    await pressButton('Create connection');

    expect(await screen.findByText('Enter a name for this store')).toBeOnTheScreen();
  });

  it("shows a new connection's secret", async () => {
    await openNewConnection();
    await fillField('Store name', 'Online shop');

    await pressButton('Create connection');

    expect(await screen.findByText('abc123')).toBeOnTheScreen();
  });
});

describe('SalesChannelScreen', () => {
  function renderConnection(fields: Partial<ChannelConnection> = {}): Promise<RenderedApp> {
    return renderScreen('SalesChannel', {
      params: {connectionId: CONNECTION.id},
      setUpServer(server) {
        server.respond('GET /channel-connections', {connections: [{...CONNECTION, ...fields}]});
        server.respond('DELETE /channel-connections/:id', {});
      },
    });
  }

  it('lists a delivery that was not accepted', async () => {
    await renderConnection({
      deliveries: [
        {
          id: 'delivery-1',
          outcome: 'failed',
          detail: null,
          external_number: '727',
          order_id: null,
          received_at: TIMESTAMP,
        },
      ],
    });

    expect(await screen.findByText('Store order 727 · Not accepted')).toBeOnTheScreen();
  });

  it('warns when the store signs with the wrong secret', async () => {
    await renderConnection({signature_failed_at: TIMESTAMP});

    expect(await screen.findByText('Orders are being turned away')).toBeOnTheScreen();
  });

  it('revokes the connection after a confirmation', async () => {
    const {server} = await renderConnection();
    await pressButton('Revoke');

    await pressButton('Revoke connection');

    expect(server.listRequests('DELETE /channel-connections/connection-1')).toHaveLength(1);
  });
});
