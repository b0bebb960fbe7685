import { hash } from 'node:crypto';

/** SHA-256 of some strings, for secrets that are stored and for keys of a fixed length. */
export const digest = (...parts) => hash('sha256', parts.join('\n'), 'base64url');
