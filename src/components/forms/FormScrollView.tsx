import type {ReactElement} from 'react';
import type {ScrollViewProps} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

/** The height of a bottom action bar above the keyboard, plus a line for the field's error. */
const KEYBOARD_CLEARANCE = 112;

/** The `renderScrollComponent` of a List with fields: it keeps the focused one in view. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...props} />;
}
