export * from './importFields.js';
export * from './limits.js';
