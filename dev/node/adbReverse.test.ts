import {createPortReverser} from './adbReverse';

function createTestReverser(deviceLines: string[]) {
  const commands: string[] = [];
  const reversePorts = createPortReverser(
    (...adbArguments) => {
      if (adbArguments[0] === 'devices') {
        return ['List of devices attached', ...deviceLines, ''].join('\r\n');
      }
      commands.push(adbArguments.join(' '));
      return '';
    },
    [4000],
  );
  return {commands, reversePorts};
}

it('forwards the port from every ready device', () => {
  const {commands, reversePorts} = createTestReverser([
    'emulator-5554\tdevice',
    'R58M1\tdevice',
    'R58M2\tunauthorized',
  ]);

  reversePorts();

  expect(commands).toEqual([
    '-s emulator-5554 reverse tcp:4000 tcp:4000',
    '-s R58M1 reverse tcp:4000 tcp:4000',
  ]);
});

it('forwards the port once from an emulator that boots later', () => {
  const deviceLines = ['emulator-5554\toffline'];
  const {commands, reversePorts} = createTestReverser(deviceLines);
  reversePorts();
  deviceLines[0] = 'emulator-5554\tdevice';
  reversePorts();

  reversePorts();

  expect(commands).toEqual(['-s emulator-5554 reverse tcp:4000 tcp:4000']);
});
