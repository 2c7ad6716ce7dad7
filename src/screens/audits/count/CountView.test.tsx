import {act, screen} from '@testing-library/react-native';
import {scanWithHardware} from '../../../scanning/testing/hardwareScanner';
import {buildAudit, buildProduct} from '../../../testing';
import {fillField, pressButton, pressControl} from '../../../testing/interactions';
import {createRenderSpy} from '../../components/testing/renderSpy';
import {buildAuditCount, coffee, oats, renderAuditScreen} from '../testing/renderAuditScreen';

const audit = buildAudit({counts: [buildAuditCount(coffee, {counted: 3})]});

describe('scanning', () => {
  it("adds one to the product's count", async () => {
    await renderAuditScreen(audit);

    await scanWithHardware(coffee.sku);

    expect(screen.getByText('4 counted')).toBeOnTheScreen();
  });

  it('subtracts one on Undo', async () => {
    await renderAuditScreen(audit);
    await scanWithHardware(coffee.sku);

    await pressButton('Undo');

    expect(screen.getByText('3 items counted')).toBeOnTheScreen();
  });

  it('leaves a product uncounted, not at zero, on Undo of its only scan', async () => {
    await renderAuditScreen();
    await scanWithHardware(coffee.sku);

    await pressButton('Undo');

    expect(screen.getByText('Nothing counted yet')).toBeOnTheScreen();
  });

  it.each([
    ['counted', coffee],
    ['uncounted', oats],
  ])(
    're-renders only the row of the %s product and the totals of a 2,000-product audit',
    async (_state, product) => {
      const {recordRenders} = createRenderSpy();
      const products = [...Array.from({length: 1999}, () => buildProduct()), coffee];
      const counts = products.map(item => buildAuditCount(item, {counted: 1}));
      await renderAuditScreen(buildAudit({counts}), {products: [...products, oats]});

      const renders = await recordRenders(() => scanWithHardware(product.sku));

      expect(renders).toEqual({productIds: [product.id], screenCount: 0});
      expect(screen.getByText('2,001 items counted')).toBeOnTheScreen();
    },
  );
});

describe('typing', () => {
  it('counts a product found by name', async () => {
    const {listQueuedPayloads} = await renderAuditScreen();
    await pressButton('Find product');
    await pressButton(/Oats/);
    await fillField('Counted', '12');

    await pressButton('Save count');

    expect(listQueuedPayloads()).toMatchObject([{product_id: oats.id, delta: 12}]);
  });

  it.each([
    ['Edit', 'Counted', [{type: 'audit.count', delta: 4}]],
    ['Add', 'Found elsewhere', [{type: 'audit.count', delta: 7}]],
    ['Recount', 'On the shelf now', [{type: 'audit.reset_count'}, {type: 'audit.count', delta: 7}]],
  ])('queues the changes for 7 typed under %s', async (mode, label, expected) => {
    const {listQueuedPayloads} = await renderAuditScreen(audit);
    await pressButton(/Coffee/);
    await pressControl('radio', mode);
    await fillField(label, '7');

    await pressButton('Save count');

    expect(listQueuedPayloads()).toMatchObject(expected);
  });

  it('keeps units that another phone added while the sheet was open', async () => {
    const {server} = await renderAuditScreen(audit);
    await pressButton(/Coffee/);
    await fillField('Counted', '4');
    const counts = [buildAuditCount(coffee, {counted: 13})];
    await act(async () => server.publishRecords({audits: [{...audit, counts}]}));

    await pressButton('Save count');

    expect(screen.getByText('14 items counted')).toBeOnTheScreen();
  });

  it.each(['', '-1', '2.5', '1000001'])('rejects the count "%s"', async text => {
    await renderAuditScreen(audit);
    await pressButton(/Coffee/);
    await fillField('Counted', text);

    await pressButton('Save count');

    expect(screen.getByText('Enter a count from 0 to 1,000,000')).toBeOnTheScreen();
  });
});
