export * from './live';
export * from './schedule';
export * from './syncRunner';
