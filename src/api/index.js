export { ApiError } from './ApiError';
export * from './client';
export * from './serverReads';
export * from './signedInApi';
