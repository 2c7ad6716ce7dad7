import {loadConfig} from '../../server/src/config.ts';
import {startServer} from '../../server/src/startServer.ts';
import {createDemoShop} from '../demo/demoShop';
import {DEV_PORTS} from './addresses';
import {connectServices} from './services';

/** Creates the demo shop through a short-lived server, unless the database already has a user. */
export async function addDemoDataIfEmpty(serverEnvironment: Record<string, string>): Promise<void> {
  const server = await startServer(loadConfig(serverEnvironment));
  try {
    const users = await server.context.database.selectFrom('users').select('id').limit(1).execute();
    if (users.length === 0) {
      console.log('Creating the demo shop');
      await createDemoShop(connectServices(DEV_PORTS));
    }
  } finally {
    await server.stop();
  }
}
