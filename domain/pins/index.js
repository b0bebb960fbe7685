export * from './flagCause.js';
export * from './pinMoves.js';
