export * from './factories';
export type {ChangeAnswer} from './fakeChanges';
export {buildHttpError, type FakeRequest} from './fakeRouter';
export type {FakeServer} from './fakeServer';
export * from './fakeTokens';
export * from './flushPromises';
export * from './testStore';
