import { retryFailedReads } from './failedReads';
import { alertOnMessages } from './messageAlerts';
import { followNudges } from './nudges';
import { uploadPhotos } from './photoUploads';
import { alertOnSyncResults } from './syncAlerts';

export { syncInBackground } from './background';

/** Further jobs that run for as long as a user is signed in, as `keepSyncing` does. */
export const LIVE_JOBS = [
  followNudges,
  uploadPhotos,
  alertOnMessages,
  alertOnSyncResults,
  retryFailedReads,
];
