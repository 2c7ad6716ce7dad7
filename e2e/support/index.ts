export {getDaysAgo} from './dates';
export {expect} from '@playwright/test';
export * from './fixtures';
export * from './phone';
export * from './scenes';
export * from './testBusiness';
