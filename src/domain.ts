// The app's only import from server/: both sides run the same business rules.
export * from '../server/src/domain/index.ts';
