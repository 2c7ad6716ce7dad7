export * from './ErrorBoundary';
export * from './SyncBadge';
export * from './SyncGate';
export * from './SyncNotices';
