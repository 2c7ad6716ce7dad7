import {build, preview} from 'vite';
import {E2E_PORTS} from '../../dev/node/addresses';
import {buildServerEnvironment} from '../../dev/node/services';
import {startInbox} from '../../dev/node/startInbox.mts';
import {createViteConfig} from '../../dev/node/viteConfig.mts';
import {getLocalDatabaseUrl, resetDatabase} from '../../server/scripts/localDatabase.ts';
import {exitWithError} from '../../server/src/commandLine.ts';
import {loadConfig} from '../../server/src/config.ts';
import {startServer} from '../../server/src/startServer.ts';

const databaseUrl = getLocalDatabaseUrl('_e2e');
const viteConfig = createViteConfig(E2E_PORTS, process.env.NODE_ENV === 'development');

await resetDatabase(databaseUrl).catch(exitWithError);
await Promise.all([
  startInbox(E2E_PORTS),
  startServer(loadConfig(buildServerEnvironment(E2E_PORTS, databaseUrl))),
  build(viteConfig),
]);
// Playwright waits for the preview, so it starts last.
await preview(viteConfig);
