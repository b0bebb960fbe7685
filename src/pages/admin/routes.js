/** The Admin tab's own screens. The comments give their params. */
export const ADMIN_ROUTES = {
  LIST: 'setupList', // kind, a key of SETUP_KINDS
  FORM: 'setupForm', // kind, id?
  TARGETS: 'targets',
  TARGET_FORM: 'targetForm', // cycleId, target?
  HANDOVER: 'handover', // repId
};
