// `react-native run-android` forwards only Metro's port, and may boot the emulator itself. This
// forwards the other development ports while it builds, so they are open before the app starts.
import {execFileSync, fork} from 'node:child_process';
import path from 'node:path';
import {describeError} from '../../server/src/commandLine.ts';
import {createPortReverser} from './adbReverse';
import {DEV_PORTS} from './addresses';

const DEVICE_POLL_INTERVAL_MS = 1000;

const {ANDROID_HOME} = process.env;
const adbPath = ANDROID_HOME ? path.join(ANDROID_HOME, 'platform-tools', 'adb') : 'adb';
const reversePorts = createPortReverser(
  (...adbArguments) => execFileSync(adbPath, adbArguments, {encoding: 'utf8'}),
  [DEV_PORTS.server, DEV_PORTS.preview, DEV_PORTS.inbox],
);

try {
  reversePorts();
} catch (error) {
  console.error(`Cannot run ${adbPath}: ${describeError(error)}. See docs/building.md.`);
  process.exit(1);
}

setInterval(() => {
  try {
    reversePorts();
  } catch (error) {
    console.warn(`adb reverse failed and will be retried: ${describeError(error)}`);
  }
}, DEVICE_POLL_INTERVAL_MS);

const build = fork('node_modules/react-native/cli.js', ['run-android', ...process.argv.slice(2)], {
  execArgv: [],
});
build.on('exit', exitCode => process.exit(exitCode ?? 1));
