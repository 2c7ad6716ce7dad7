import './browser/phone.css';
import './browser/textInputState';

import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {applyLaunchOptions} from './browser/applyLaunchOptions';
import {createBrowserPlatform} from './browser/createBrowserPlatform';
import {createSwitchableTransport} from './fakes/switchableTransport';

const platform = createBrowserPlatform();
globalThis.previewPlatform = platform;
await applyLaunchOptions(platform);

createRoot(document.getElementById('root')!).render(
  <App platform={platform} transport={createSwitchableTransport(platform.network)} />,
);
