export * from './driving';
export * from './formValues';
export * from './formats';
export * from './maps';
export * from './nextTurn';
export * from './numbers';
export * from './search';
export * from './text';
