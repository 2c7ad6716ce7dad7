import {TextInput} from 'react-native';

/** Reports the page itself while the dev panel has focus, so that the app does not take it back. */
function currentlyFocusedInput(): Element | null {
  return document.hasFocus() ? document.querySelector(':is(input, textarea):focus') : document.body;
}

// react-native-web lacks this function, which the hardware scanner input calls.
Object.assign(TextInput.State, {currentlyFocusedInput});

// On a phone, focusing that input does not scroll the sheet that holds it.
HTMLTextAreaElement.prototype.focus = function focusWithoutScrolling() {
  HTMLElement.prototype.focus.call(this, {preventScroll: true});
};
