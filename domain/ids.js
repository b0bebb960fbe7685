import { v4, v5, v7 } from 'uuid';

const NAMESPACE = '7c1f6b0e-52d4-4b8a-9a3e-d41f0c6e8b27';

export const newId = () => v4();

/** Sorts after every id that this function has returned before. */
export const newOrderedId = () => v7();

/** The same id for the same parts on every device. */
export const derivedId = (...parts) => v5(JSON.stringify(parts), NAMESPACE);

export const isDerivedId = id => id[14] === '5';
