export * from './factories';
export type {FakeRequest} from './fakeRouter';
export * from './fakeTokens';
export * from './flushPromises';
export * from './testStore';
