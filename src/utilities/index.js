export * from './driving';
export * from './formats';
export * from './formValues';
export * from './maps';
export * from './numbers';
export * from './search';
export * from './text';
