export * from './migrations';
export * from './pagedStorage';
