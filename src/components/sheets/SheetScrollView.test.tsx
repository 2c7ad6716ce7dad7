import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView, TextInput, type HostInstance} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import {SheetScrollView} from './SheetScrollView';

function renderWithFocusedField(top: number, height: number): void {
  const field: Pick<HostInstance, 'measureLayout'> = {
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 300, height),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field as HostInstance);
  render(<SheetScrollView>{null}</SheetScrollView>);
}

function resizeViewport(height: number): void {
  fireEvent(screen.root, 'layout', {nativeEvent: {layout: {height}}});
}

afterEach(() => jest.clearAllMocks());

test('scrolls to the focused field when the keyboard shortens the viewport', () => {
  jest.mocked(KeyboardController.isVisible).mockReturnValue(true);
  renderWithFocusedField(400, 48);

  resizeViewport(300);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({y: 180, animated: false});
});

test('keeps its scroll offset when resized without a keyboard', () => {
  jest.mocked(KeyboardController.isVisible).mockReturnValue(false);
  renderWithFocusedField(400, 48);

  resizeViewport(300);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
