export * from './DatabaseReducer';
export * from './SyncReducer';
