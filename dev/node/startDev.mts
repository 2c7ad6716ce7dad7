import {concurrently} from 'concurrently';
import {createServer} from 'vite';
import {createDatabaseIfMissing, getLocalDatabaseUrl} from '../../server/scripts/localDatabase.ts';
import {describeError, exitWithError} from '../../server/src/commandLine.ts';
import {migrateDatabase} from '../../server/src/database/migrator.ts';
import {DEMO_ACCOUNTS, DEMO_PASSWORD} from '../demo/demoAccounts';
import {PREVIEW_BASE_PATH} from '../previewPlatform';
import {addDemoDataIfEmpty} from './addDemoData.mts';
import {buildLocalUrl, DEV_PORTS, LOOPBACK_HOST, METRO_PORT} from './addresses';
import {buildServerEnvironment} from './services';
import {startInbox} from './startInbox.mts';
import {createViteConfig} from './viteConfig.mts';

const databaseUrl = getLocalDatabaseUrl();
const serverEnvironment = buildServerEnvironment(DEV_PORTS, databaseUrl);

try {
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  await startInbox(DEV_PORTS);
  const previewServer = await createServer(createViteConfig(DEV_PORTS, true));
  await previewServer.listen();
} catch (error) {
  exitWithError(error);
}

const {commands, result} = concurrently([
  {
    name: 'server',
    command: 'tsx watch --clear-screen=false src/main.ts',
    cwd: 'server',
    env: serverEnvironment,
  },
  {
    name: 'metro',
    command: `react-native start --host ${LOOPBACK_HOST} --port ${METRO_PORT} --no-interactive`,
  },
]);

// The preview and the inbox run in this process, which ends when both commands have ended.
result.then(
  () => process.exit(),
  () => process.exit(1),
);

try {
  await addDemoDataIfEmpty(databaseUrl);
  console.log(`
  Preview     ${buildLocalUrl(DEV_PORTS.preview)}${PREVIEW_BASE_PATH}
  Server      ${buildLocalUrl(DEV_PORTS.server)}
  Mail inbox  ${buildLocalUrl(DEV_PORTS.inbox)}
  Metro       ${buildLocalUrl(METRO_PORT)}
  Demo login  ${DEMO_ACCOUNTS.admin.email} / ${DEMO_PASSWORD}
`);
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
  commands.forEach(command => command.kill());
}
