import {fireEvent, render, screen} from '@testing-library/react-native';
import {Button} from './Button';
import {recordTap} from './doubleTap';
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

beforeEach(() => recordTap({timeStamp: -Infinity, nativeEvent: {pageX: 0, pageY: 0}}, ''));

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

describe('a Touchable', () => {
  it('ignores the second tap of a double tap that began on another control', () => {
    const onPress = jest.fn();
    render(<Button label="Save product" onPress={jest.fn()} />);
    tapControl(1000, 0);
    screen.unmount();
    render(<Touchable onPress={onPress} />);

    tapControl(1150, 6);

    expect(onPress).not.toHaveBeenCalled();
  });

  it('accepts both taps of its own double tap', () => {
    const onPress = jest.fn();
    render(<Touchable onPress={onPress} />);
    tapControl(2000, 0);

    tapControl(2150, 6);

    expect(onPress).toHaveBeenCalledTimes(2);
  });
});
