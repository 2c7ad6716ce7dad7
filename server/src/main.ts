import {exitWithError} from './commandLine.ts';
import {loadConfig} from './config.ts';
import {startServer} from './startServer.ts';

try {
  const server = await startServer(loadConfig(process.env));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.stop().catch(exitWithError));
  }
} catch (error) {
  exitWithError(error);
}
