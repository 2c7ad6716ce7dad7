import {screen} from '@testing-library/react-native';

import {DomainError} from '../../domain';
import type {ImportJob, ImportPreview, ImportReport} from '../../services/generatedApi';
import {pressButton, pressControl} from '../../testing/interactions';
import {renderScreen, type RenderedApp} from '../../testing/renderScreen';

const REPORT: ImportReport = {
  counts: {created: 1, updated: 1, unchanged: 0, waiting: 0, skipped: 1},
  warning_count: 0,
  rows: [
    {
      row_number: 3,
      label: 'Jam',
      outcome: 'skipped',
      detail: 'A new product needs a price.',
      warnings: [],
    },
  ],
};
const PREVIEW: ImportPreview = {
  source: 'sheet',
  channel: 'other',
  columns: [
    {header: 'Title', sample: 'Tea'},
    {header: 'Qty', sample: '4'},
  ],
  fields: [
    {field: 'name', header: 'Title'},
    {field: 'price', header: null},
    {field: 'stock', header: 'Qty'},
  ],
  notices: [],
  problem: null,
  report: REPORT,
};
const JOB: ImportJob = {
  id: 'job-1',
  status: 'running',
  total_count: 3,
  processed_count: 0,
  report: null,
};

async function renderWithFile(preview: Partial<ImportPreview> = {}): Promise<RenderedApp> {
  const app = await renderScreen('Import');
  app.server.respond('POST /imports/products', ({body}) =>
    (body as FormData).get('dry_run') === 'true' ? {...PREVIEW, ...preview} : JOB,
  );
  app.platform.filePicker.setNextFile('products.csv', 'Title,Qty\nTea,4');
  await pressButton('Choose a file');
  return app;
}

function getLastFormValue({server}: RenderedApp, name: string): unknown {
  return (server.listRequests('POST /imports/products').at(-1)?.body as FormData).get(name);
}

describe('ImportScreen', () => {
  it('needs a connection', async () => {
    await renderScreen('Import', {isOnline: false});

    expect(screen.getByRole('button', {name: 'Choose a file'})).toBeDisabled();
  });

  it('is not allowed for sales staff', async () => {
    await renderScreen('Import', {role: 'sales'});

    expect(screen.getByText('Not allowed for your role')).toBeOnTheScreen();
  });

  it("shows the server's reason for an unreadable file", async () => {
    const {server, platform} = await renderScreen('Import');
    server.respond('POST /imports/products', () => {
      throw new DomainError('validation_failed', 'This file is not UTF-8 text.', {
        problem: 'unreadable_file',
      });
    });
    platform.filePicker.setNextFile('products.csv', '');

    await pressButton('Choose a file');

    expect(screen.getByText('This file is not UTF-8 text.')).toBeOnTheScreen();
  });

  it('moves a column from one field to another', async () => {
    const app = await renderWithFile();
    await pressButton('Price: no column');
    await pressControl('radio', /Qty/);

    await pressButton('Continue');

    expect(getLastFormValue(app, 'column_mapping')).toBe(
      '{"name":"Title","price":"Qty","stock":null}',
    );
  });

  it("names a sheet's column that no field uses", async () => {
    await renderWithFile({columns: [...PREVIEW.columns, {header: 'Hinta', sample: '3.20'}]});

    expect(screen.getByText('Hinta')).toBeOnTheScreen();
  });

  it('sends the answer to an ambiguous number', async () => {
    const app = await renderWithFile({problem: {code: 'ambiguous_number', message: 'Choose one.'}});

    await pressControl('radio', /Decimal comma/);

    expect(getLastFormValue(app, 'decimal_separator')).toBe('comma');
  });

  it('previews why a row is skipped', async () => {
    await renderWithFile();

    await pressButton('Continue');

    expect(screen.getByText('A new product needs a price.')).toBeOnTheScreen();
  });

  it('imports with update_stock once the user asks for it', async () => {
    const app = await renderWithFile();
    await pressButton('Continue');
    await pressControl('switch', 'Update stock too');

    await pressButton('Import 2 products');

    expect(getLastFormValue(app, 'dry_run')).toBe('false');
    expect(getLastFormValue(app, 'update_stock')).toBe('true');
  });

  it.each<[Partial<ImportJob>, string]>([
    [{processed_count: 2}, '2 of 3'],
    [{status: 'completed', report: REPORT}, 'Import finished'],
    [{status: 'failed', report: REPORT}, 'Import the rest'],
  ])('shows the state of the job (%#)', async (job, expectedText) => {
    const {server} = await renderWithFile();
    server.respond('GET /imports/:id', {...JOB, ...job});
    await pressButton('Continue');

    await pressButton('Import 2 products');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
