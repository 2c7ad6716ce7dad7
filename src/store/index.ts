// createAppStore is imported from its own file: it imports every slice, which import these hooks.
export * from './hooks';
export type * from './types';
