export { createCompany } from './accounts/createCompany.js';
export { setPassword } from './accounts/setPassword.js';
export { hashPassword } from './auth/passwords.js';
export { buildServer } from './buildServer.js';
export { createSmtpMail } from './mail/smtpMail.js';
export { createServices } from './services.js';
export { openPostgresStore } from './store/postgresStore.js';
export { applyChanges } from './sync/push.js';
