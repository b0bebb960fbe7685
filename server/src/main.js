import { buildServer } from './buildServer.js';
import { createSmtpMail } from './mail/smtpMail.js';
import { readSettings } from './settings.js';
import { openPostgresStore } from './store/postgresStore.js';

const settings = readSettings();
const store = await openPostgresStore(settings.DATABASE_URL);
const mail = createSmtpMail(settings.SMTP_URL, settings.MAIL_FROM);
const app = buildServer({ store, mail, minAppVersion: settings.MIN_APP_VERSION, logger: true });

['SIGINT', 'SIGTERM'].forEach(signal => process.once(signal, () => app.close().then(store.close)));
await app.listen({ host: settings.HOST, port: settings.PORT });
