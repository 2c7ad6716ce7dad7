import type {FakePlatform} from '../dev/fakes/createFakePlatform';
import {createSerialQueue} from '../src/platform/serialQueue';
import type {Clock} from '../src/services/clock';
import type {CloseSocket, Transport} from '../src/services/transport';
import type {AppStore} from '../src/store';
import {createAppStore} from '../src/store/createAppStore';
import type {Random} from './random';

/** One run of the real app store. Once killed, it reaches no timer, storage or network. */
export interface AppProcess {
  store: AppStore;
  isRunning(): boolean;
  kill(): void;
  /** Kills the process just before or just after one of its next storage writes. */
  killAtWrite(): void;
  cancelKill(): void;
}

interface Device {
  platform: FakePlatform;
  transport: Transport;
  clock: Clock;
  random: Random;
}

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

export function startAppProcess({platform, transport, clock, random}: Device): AppProcess {
  const runInOrder = createSerialQueue();
  let isRunning = true;
  let remainingKillPointCount = Infinity;
  let closeSocket: CloseSocket = () => undefined;

  function kill(): void {
    isRunning = false;
    closeSocket();
  }

  /** A killed process neither sends a request nor receives the response to an earlier one. */
  function suspendIfKilled(): Promise<never> | undefined {
    return isRunning ? undefined : createPendingPromise();
  }

  async function passKillPoint(): Promise<void> {
    remainingKillPointCount -= 1;
    if (remainingKillPointCount === 0) {
      kill();
      await createPendingPromise();
    }
  }

  const startTimer: Clock['startTimer'] = (callback, delayMs) =>
    clock.startTimer(() => isRunning && callback(), delayMs);

  // Storage takes time, so that responses, events and taps interleave with it.
  function runStorageCall<Result>(call: () => Promise<Result>): Promise<Result> {
    return runInOrder(async () => {
      await new Promise<void>(resolve => startTimer(resolve, random.getInteger(1, 60)));
      return call();
    });
  }

  function runWrite(write: () => Promise<void>): Promise<void> {
    return runStorageCall(() => passKillPoint().then(write).then(passKillPoint));
  }

  const {storage, tokenStorage} = platform;
  const processPlatform = {
    ...platform,
    storage: {
      getAllKeys: () => runStorageCall(storage.getAllKeys),
      getMany: (keys: string[]) => runStorageCall(() => storage.getMany(keys)),
      setMany: (entries: Record<string, string>) => runWrite(() => storage.setMany(entries)),
      removeMany: (keys: string[]) => runWrite(() => storage.removeMany(keys)),
    },
    tokenStorage: {
      read: () => runStorageCall(tokenStorage.read),
      write: (value: string) => runWrite(() => tokenStorage.write(value)),
      clear: () => runWrite(tokenStorage.clear),
    },
  };
  const processTransport: Transport = {
    fetch: (url, init) => suspendIfKilled() ?? transport.fetch(url, init).finally(suspendIfKilled),
    openSocket(...socketArguments) {
      closeSocket = isRunning ? transport.openSocket(...socketArguments) : () => undefined;
      return closeSocket;
    },
  };

  return {
    store: createAppStore(processPlatform, {
      transport: processTransport,
      clock: {...clock, startTimer},
    }),
    isRunning: () => isRunning,
    kill,
    cancelKill() {
      remainingKillPointCount = Infinity;
    },
    killAtWrite() {
      remainingKillPointCount = random.getInteger(1, 12);
    },
  };
}
