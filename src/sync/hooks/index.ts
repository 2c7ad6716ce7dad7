export * from './useErrorToast';
export * from './useOrder';
export * from './usePendingPhoto';
export * from './useQueueChange';
export * from './useRefresh';
