export * from './FirstSyncPage';
export * from './SignInPage';
export * from './StorageFailedPage';
export * from './UnlockPage';
