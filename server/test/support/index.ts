export * from './apiClient.ts';
export * from './changes.ts';
export * from './records.ts';
export * from './sockets.ts';
export * from './testBusiness.ts';
export * from './testServer.ts';
