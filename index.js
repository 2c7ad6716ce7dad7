// The polyfills must load before any module that uses them.
import './src/platform/native/polyfills';
import {AppRegistry, LogBox} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativePlatform} from './src/platform/native/createNativePlatform';
import {IosDateDialogHost} from './src/platform/native/IosDateDialog';

// Deprecation warnings raised inside @gorhom/bottom-sheet and the drawer navigator, respectively.
LogBox.ignoreLogs([
  '[Reanimated] Dependencies should only be used on the web',
  'InteractionManager has been deprecated',
]);

const nativePlatform = createNativePlatform();

function Root() {
  return (
    <>
      <App platform={nativePlatform} />
      <IosDateDialogHost />
    </>
  );
}

AppRegistry.registerComponent(appName, () => Root);
