import {describe, expect, it} from 'vitest';
import {createProduct, createTestBusiness, pullChanges, setUpTestServer} from '../support/index.ts';

const server = await setUpTestServer();

describe('PATCH /business', () => {
  it('syncs the changed fields to a driver and keeps the others', async () => {
    const {admin, driver} = await createTestBusiness(server, {tax_number: 'GB123', phone: '0100'});
    const {cursor} = await pullChanges(driver);

    await admin.api.patch('/business').send({time_zone: 'Asia/Kolkata', phone: ''}).expect(200);

    expect((await pullChanges(driver, cursor)).business).toMatchObject({
      time_zone: 'Asia/Kolkata',
      phone: null,
      tax_number: 'GB123',
    });
  });

  it('changes the currency while there is no product', async () => {
    const {admin} = await createTestBusiness(server);

    const response = await admin.api.patch('/business').send({currency: 'JPY'});

    expect(response.body.business.currency).toBe('JPY');
  });

  it('returns currency_locked once a product exists', async () => {
    const business = await createTestBusiness(server);
    await createProduct(business);

    const response = await business.admin.api.patch('/business').send({currency: 'JPY'});

    expect(response.body.error.code).toBe('currency_locked');
  });
});
