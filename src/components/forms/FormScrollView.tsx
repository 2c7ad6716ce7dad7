import {useContext, type ReactElement} from 'react';
import type {ScrollViewProps} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {KeyboardClearanceContext} from '../layout/KeyboardClearanceContext';

/** The `renderScrollComponent` of a List with fields: it keeps the focused one in view. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const keyboardClearance = useContext(KeyboardClearanceContext);
  return <KeyboardAwareScrollView bottomOffset={keyboardClearance} {...props} />;
}
