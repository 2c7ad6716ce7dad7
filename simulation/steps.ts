import {isActiveDriver, isAssignable, MS_PER_DAY, ROLES} from '../src/domain';
import {selectSessionStatus, signIn, signOut} from '../src/features/session';
import {isApiError} from '../src/services/apiError';
import {
  applyChangesAgain,
  assignOrders,
  canDiscard,
  discardChanges,
  getSubjectId,
  queueChange,
  retryChanges,
  savePhoto,
  selectFailedChanges,
  selectMembers,
  selectOrders,
  selectSyncStatus,
  syncNow,
} from '../src/sync';
import {generateChange} from './changeGenerators';
import type {Phone} from './phone';
import type {Random} from './random';
import type {TestShop} from './testShop';

interface StepContext {
  phone: Phone;
  shop: TestShop;
  random: Random;
}

/** Not awaited: it finishes as virtual time passes, or never if the app is killed. */
type Step = (context: StepContext) => unknown;

const MAX_PROPOSAL_COUNT = 12;
const ONE_PIXEL_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWP4//8/AAX+Av5Y8msOAAAAAElFTkSuQmCC';

/** A refusal is what a user would see. Anything else is a defect, and ends the run. */
function ignoreRefusal(error: unknown): false {
  if (!isApiError(error)) {
    throw error;
  }
  return false;
}

async function queueRandomChanges({phone, random}: StepContext): Promise<void> {
  const {store} = phone.app;
  let remainingCount = random.getInteger(1, 3);
  for (let index = 0; index < MAX_PROPOSAL_COUNT && remainingCount > 0; index += 1) {
    const input = generateChange(store.getState(), random);
    if (input && (await store.dispatch(queueChange(input)).then(() => true, ignoreRefusal))) {
      remainingCount -= 1;
    }
  }
}

async function takePhoto({phone}: StepContext): Promise<void> {
  phone.photoUrls.push(await phone.app.store.dispatch(savePhoto(ONE_PIXEL_PNG_BASE64)));
}

async function assignDriver({phone, random}: StepContext): Promise<void> {
  const {store} = phone.app;
  const order = random.pickItem(selectOrders(store.getState()).filter(isAssignable));
  const driver = random.pickItem(selectMembers(store.getState()).filter(isActiveDriver));
  if (order && driver) {
    await store.dispatch(assignOrders([order.id], driver.id));
  }
}

async function resolveFailure({phone, random}: StepContext): Promise<void> {
  const {store} = phone.app;
  const failed = selectFailedChanges(store.getState());
  const subjectId = random.pickItem(failed.map(({payload}) => getSubjectId(payload)));
  const changes = failed.filter(({payload}) => getSubjectId(payload) === subjectId);
  const ids = changes.map(({id}) => id);
  if (random.getBoolean(0.75)) {
    await store.dispatch(retryChanges(ids));
    await store.dispatch(applyChangesAgain(ids));
    return;
  }
  for (const {id, outcome} of changes.filter(canDiscard)) {
    Object.assign(phone.journal.get(id) ?? {}, {discardedAs: outcome.status});
  }
  await store.dispatch(discardChanges(ids));
}

function changeRole({phone, shop, random}: StepContext): void {
  const body = {role: random.pickItem([phone.name, ...ROLES]), replacement_driver_id: null};
  const url = `/members/${shop.members[phone.name].memberId}`;
  if (phone.name !== 'admin') {
    phone.link.scheduler.pauseUntil(
      shop.members.admin.api.sendRequest({url, method: 'PATCH', body}),
    );
  }
}

async function revokeSession({phone, shop}: StepContext): Promise<void> {
  const {refresh_token} = JSON.parse((await phone.platform.tokenStorage.read()) ?? '{}');
  if (refresh_token) {
    phone.link.scheduler.pauseUntil(shop.members.admin.api.post('/auth/logout', {refresh_token}));
  }
}

function fillStorage({phone: {platform, link}, random}: StepContext): void {
  platform.storage.setFailure(random.pickItem(['full', 'write']));
  link.scheduler.startTimer(() => platform.storage.setFailure(null), random.getInteger(100, 8_000));
}

function changeLinkMode({phone, random}: StepContext): void {
  phone.link.mode = random.pickItem(['flaky', 'writes_failing']);
}

function skewClock({phone, random}: StepContext): void {
  phone.clockSkewMs = random.getInteger(-MS_PER_DAY, MS_PER_DAY);
}

const WEIGHTED_STEPS: [weight: number, step: Step][] = [
  [60, queueRandomChanges],
  [2, takePhoto],
  [8, assignDriver],
  [8, resolveFailure],
  [2, ({phone}) => phone.app.store.dispatch(syncNow())],
  [10, ({phone, random}) => phone.platform.network.setConnected(random.getBoolean(0.5))],
  [5, changeLinkMode],
  [6, ({phone}) => phone.app.killAtWrite()],
  [2, skewClock],
  [3, ({phone}) => phone.link.expireTokens()],
  [3, changeRole],
  [2, fillStorage],
  [1, revokeSession],
  [1, ({phone, shop}) => phone.link.scheduler.pauseUntil(shop.replaceEpoch())],
  [1, ({phone}) => phone.app.store.dispatch(signOut())],
];

const STEPS = WEIGHTED_STEPS.flatMap(([weight, step]) => new Array<Step>(weight).fill(step));

/** Reopens a killed app or signs in again. Returns whether the app was already usable. */
export function recoverApp(phone: Phone, shop: TestShop): boolean {
  const {store, isRunning} = phone.app;
  const status = selectSessionStatus(store.getState());
  if (!isRunning() || selectSyncStatus(store.getState()).loadState === 'failed') {
    phone.restartApp();
    return false;
  }
  if (status === 'expired' || status === 'signed_out') {
    phone.link.scheduler.pauseUntil(
      shop.createSession(phone.name).then(tokens => {
        // Signing in needs virtual time to pass, so it must not extend the pause.
        void store.dispatch(signIn(tokens));
      }),
    );
  }
  return selectSyncStatus(store.getState()).loadState === 'loaded';
}

export async function runRandomStep(context: StepContext): Promise<void> {
  try {
    if (recoverApp(context.phone, context.shop)) {
      await context.random.pickItem(STEPS)?.(context);
    }
  } catch (error) {
    ignoreRefusal(error);
  }
}
