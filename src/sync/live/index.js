import { followNudges } from './nudges';

/** Further jobs that run for as long as a user is signed in, as `keepSyncing` does. */
export const LIVE_JOBS = [followNudges];
