import {Linking} from 'react-native';
import type {Links} from '../links';

export const links: Links = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({url}) => listener(url));
    return () => subscription.remove();
  },
  // Unlike `canOpenURL`, `openURL` needs no scheme declarations in the manifest or Info.plist.
  openUrl: url =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
};
