import {screen} from '@testing-library/react-native';

import {pressButton} from '../../testing/interactions';
import {renderScreen, type RenderedApp} from '../../testing/renderScreen';

function renderExport(): Promise<RenderedApp> {
  return renderScreen('Export', {
    setUpServer(server) {
      server.respond('GET /exports/:kind', 'Name\r\nCafé\r\n');
      server.respond('GET /exports', {
        exports: [
          {kind: 'products', record_count: 1, part_count: 1},
          {kind: 'orders', record_count: 30_000, part_count: 2},
          {kind: 'stock-movements', record_count: 0, part_count: 0},
        ],
      });
    },
  });
}

describe('ExportScreen', () => {
  it('shares the file with a byte-order mark', async () => {
    const {platform} = await renderExport();

    await pressButton('Share products');

    expect(platform.sharing.sharedFiles).toMatchObject([
      {mimeType: 'text/csv', text: '\uFEFFName\r\nCafé\r\n'},
    ]);
  });

  it('fetches one part of a long history', async () => {
    const {server} = await renderExport();

    await pressButton('Share orders, file 2 of 2');

    expect(server.listRequests('GET /exports/orders')).toMatchObject([{query: {part: '2'}}]);
  });

  it('disables an export without records', async () => {
    await renderExport();

    expect(await screen.findByRole('button', {name: 'Share stock movements'})).toBeDisabled();
  });

  it('offers a retry while offline', async () => {
    await renderScreen('Export', {isOnline: false});

    expect(await screen.findByRole('button', {name: 'Try again'})).toBeOnTheScreen();
  });
});
