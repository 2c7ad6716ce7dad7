import {createPool} from '../../server/src/database/pool.ts';
import {createApiClient} from '../api/apiClient';
import {waitForValue} from '../api/polling';
import {createDemoShop} from '../demo/demoShop';
import {DEV_PORTS} from './addresses';
import {connectServices} from './services';

async function isDatabaseEmpty(databaseUrl: string): Promise<boolean> {
  const pool = createPool(databaseUrl, 1);
  const {rowCount} = await pool.query('select from users limit 1').finally(() => pool.end());
  return rowCount === 0;
}

/** Waits for the server, then creates the demo shop unless the database already has a user. */
export async function addDemoDataIfEmpty(databaseUrl: string): Promise<void> {
  const services = connectServices(DEV_PORTS);
  const api = createApiClient(services.serverUrl);
  await waitForValue(services.serverUrl, () => api.get('/health').catch(() => undefined));
  if (await isDatabaseEmpty(databaseUrl)) {
    console.log('Creating the demo shop');
    await createDemoShop(services);
  }
}
