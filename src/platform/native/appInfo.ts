import {defaultServerUrl, version} from '../../../app.json';
import type {AppInfo} from '../appInfo';

// The iOS simulator shares the host's loopback interface, and `npm run android` forwards the port.
const DEVELOPMENT_SERVER_URL = 'http://127.0.0.1:4000';

export function createAppInfo(): AppInfo {
  return {
    version,
    defaultServerUrl: __DEV__ ? DEVELOPMENT_SERVER_URL : defaultServerUrl,
    allowsCleartext: __DEV__,
  };
}
