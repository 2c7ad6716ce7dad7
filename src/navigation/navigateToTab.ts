import {StackActions, type NavigationAction} from '@react-navigation/native';
import type {TabParamList} from './routes';

/** Opens a tab from any screen, closing the screens above the tabs. */
export function navigateToTab<Name extends keyof TabParamList>(
  navigation: {dispatch: (action: NavigationAction) => void},
  name: Name,
  params?: TabParamList[Name],
): void {
  navigation.dispatch(StackActions.popTo('Main', {screen: 'Tabs', params: {screen: name, params}}));
}
