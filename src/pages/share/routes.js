export const SHARE_FORM = 'shareForm'; // physicianId, and entryId to edit one
