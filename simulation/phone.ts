import {createFakePlatform, type FakePlatform} from '../dev/fakes/createFakePlatform';
import type {Role} from '../src/domain';
import {createSwitchableTransport} from '../src/testing/switchableTransport';
import {startAppProcess, type AppProcess} from './appProcess';
import {watchDisplay} from './checks/watchDisplay';
import {createFaultyFetch} from './faultyFetch';
import {createFaultySocketOpener} from './faultySocket';
import {recordChanges, type Journal} from './journal';
import {createLink, type Link} from './link';
import type {Random} from './random';
import type {Scheduler} from './scheduler';

export interface Phone {
  /** The role that its member starts with. */
  name: Role;
  platform: FakePlatform;
  link: Link;
  journal: Journal;
  /** The photos that the app accepted. */
  photoUrls: string[];
  /** The orders that showed one change twice at some moment. */
  doubledOrderIds: string[];
  clockSkewMs: number;
  app: AppProcess;
  restartApp(): void;
}

export function createPhone(
  name: Role,
  serverUrl: string,
  scheduler: Scheduler,
  random: Random,
): Phone {
  const platform = createFakePlatform();
  platform.appInfo = {...platform.appInfo, defaultServerUrl: serverUrl};
  const link = createLink(scheduler, random);
  const journal: Journal = new Map();
  const doubledOrderIds: string[] = [];
  const transport = createSwitchableTransport(platform.network, {
    fetch: createFaultyFetch(link),
    openSocket: createFaultySocketOpener(link),
  });
  const clock = {
    getTime: () => scheduler.getTime() + phone.clockSkewMs,
    startTimer: scheduler.startTimer,
    getJitter: random.getFraction,
  };

  function startApp(): AppProcess {
    const app = startAppProcess({platform, transport, clock, random});
    recordChanges(app.store, journal);
    watchDisplay(app.store, id => doubledOrderIds.push(id));
    return app;
  }

  const phone: Phone = {
    name,
    platform,
    link,
    journal,
    photoUrls: [],
    doubledOrderIds,
    clockSkewMs: 0,
    app: startApp(),
    restartApp() {
      phone.app.kill();
      phone.app = startApp();
    },
  };
  return phone;
}
