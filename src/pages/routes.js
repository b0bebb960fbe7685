/** Every screen's name. The comments give its params. */
export const ROUTES = {
  SIGN_IN: 'signIn',
  SIGN_IN_CODE: 'signInCode', // email, serverUrl
  CHANGE_PASSWORD: 'changePassword',
  SYNC: 'sync',

  TABS: 'tabs',
  TODAY: 'today',
  PHYSICIANS: 'physicians',
  DASHBOARD: 'dashboard',
  NEWS: 'news',
  MESSAGES: 'messages',
  ADMIN: 'admin',

  VISIT: 'visit', // visitId
  PHYSICIAN: 'physician', // physicianId
  PHYSICIAN_FORM: 'physicianForm', // physicianId?
  SHARE_FORM: 'shareForm', // physicianId, and entryId to edit one or productId? for a new one
  CYCLE_PLAN: 'cyclePlan', // repId?, cycleId?
  ROUTE: 'route', // day?
  ORDERS: 'orders', // status?
  ORDER: 'order', // orderId
  ORDER_FORM: 'orderForm', // orderId, or for a new one physicianId? and visitId?
  REP_DAY: 'repDay', // repId
  FLAGGED_VISITS: 'flaggedVisits', // visitId?
  THREAD: 'thread', // userId for one-to-one, or managerId for a team
  IMPORT: 'import', // type?
  EXPORT: 'export', // cycleId?, repId?, productId?
  EXPLANATION: 'explanation', // the query of GET /figures/explanation
  POST_FORM: 'postForm',
  PHOTO: 'photo', // postId, photoIds, index
  SETUP_LIST: 'setupList', // kind, a key of SETUP_KINDS
  SETUP_FORM: 'setupForm', // kind, id?
  TARGETS: 'targets',
  TARGET_FORM: 'targetForm', // cycleId, target?
  HANDOVER: 'handover', // repId
};
