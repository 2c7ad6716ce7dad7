export * from './apiClient.ts';
export * from './testBusiness.ts';
export * from './testServer.ts';
