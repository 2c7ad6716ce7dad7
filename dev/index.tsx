import './browser/phone.css';
import './browser/textInputFocus';

import {createRoot} from 'react-dom/client';
import {App} from '../src/App';
import {createSwitchableTransport} from '../src/testing/switchableTransport';
import {applyLaunchOptions} from './browser/applyLaunchOptions';
import {createBrowserPlatform} from './browser/createBrowserPlatform';

const platform = createBrowserPlatform();
globalThis.previewPlatform = platform;
await applyLaunchOptions(platform);

createRoot(document.getElementById('root')!).render(
  <App platform={platform} transport={createSwitchableTransport(platform.network)} />,
);
