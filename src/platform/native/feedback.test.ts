import {nativeModules} from './testing/nativeModules';
import {createFeedback} from './feedback';

const {RNHapticFeedback, RNSound} = nativeModules;

function getFirstCallOrder(mock: jest.Mock): number {
  return mock.mock.invocationCallOrder[0] ?? NaN;
}

test('sets the audio category before it preloads the tones', () => {
  createFeedback();

  expect(getFirstCallOrder(RNSound.setCategory)).toBeLessThan(getFirstCallOrder(RNSound.prepare));
});

test('plays the bundled file of the requested kind', () => {
  createFeedback().playSound('error');

  const [playerKey] = RNSound.play.mock.lastCall;
  const prepareCall = RNSound.prepare.mock.calls.find(([, key]) => key === playerKey);
  expect(prepareCall?.[0]).toBe('/bundle/tone_error.wav');
});

test('stops a tone before it plays it', () => {
  createFeedback().playSound('success');

  expect(getFirstCallOrder(RNSound.stop)).toBeLessThan(getFirstCallOrder(RNSound.play));
});

test('triggers a haptic with the vibration fallback', () => {
  createFeedback().triggerHaptic('error');

  expect(RNHapticFeedback.trigger).toHaveBeenCalledWith(
    'notificationError',
    expect.objectContaining({enableVibrateFallback: true}),
  );
});
