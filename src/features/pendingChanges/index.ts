export * from './describeChange';
export * from './groupChanges';
export * from './listChangeDetails';
