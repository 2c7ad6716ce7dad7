import {fireEvent, render, screen} from '@testing-library/react-native';
import {Button} from './Button';
import {Touchable} from './Touchable';

function tapControl(timeStamp: number, pageX: number): void {
  fireEvent.press(screen.getByRole('button'), {timeStamp, nativeEvent: {pageX, pageY: 700}});
}

/** Taps a control at time 0 and x 0, replaces it with a Button, and returns that Button's handler. */
function renderReplacementButton(): jest.Mock {
  const onPress = jest.fn();
  render(<Touchable onPress={jest.fn()} />);
  tapControl(0, 0);
  screen.unmount();
  render(<Button label="Start packing" onPress={onPress} />);
  return onPress;
}

describe('a button that replaces the tapped control', () => {
  it('ignores the second tap of a double tap', () => {
    const onPress = renderReplacementButton();

    tapControl(150, 6);

    expect(onPress).not.toHaveBeenCalled();
  });

  it('accepts a tap after the double-tap interval', () => {
    const onPress = renderReplacementButton();

    tapControl(300, 6);

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('accepts an immediate tap at another position', () => {
    const onPress = renderReplacementButton();

    tapControl(150, 44);

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
