import once from 'lodash/once.js';

import { buildServer } from './buildServer.js';
import { createLog } from './log.js';
import { createSmtpMail } from './mail/smtpMail.js';
import { keepPruning } from './pruning.js';
import { readSettings } from './settings.js';
import { openPostgresStore } from './store/postgresStore.js';

const GRACE_MS = 20000;
const IDLE_CHECK_MS = 100;

const log = createLog();

const abort = (words, err) => {
  log.fatal({ err }, words);
  process.exit(1);
};

// The field can sync without mail, so its absence does not stop the server.
const mailFor = ({ SMTP_URL, MAIL_FROM }) => {
  if (SMTP_URL) return createSmtpMail(SMTP_URL, MAIL_FROM);
  const words = 'SMTP_URL is not set, so no invitation or code can be mailed';
  log.warn(words);
  return { send: () => Promise.reject(Object.assign(new Error(words), { code: 'NO_SMTP_URL' })) };
};

const shutDown = async app => {
  log.info('Finishing the requests under way');
  setTimeout(() => abort('Some work did not finish in time'), GRACE_MS).unref();
  // Node closes only the connections that are idle now, and would wait for the rest to time out.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS).unref();
  await app.close();
  await app.services.store.close();
};

const start = async () => {
  const settings = readSettings({ needsMail: false });
  const app = buildServer({
    mail: mailFor(settings),
    store: await openPostgresStore(settings.DATABASE_URL, log),
    publicUrl: settings.PUBLIC_URL,
    minAppVersion: settings.MIN_APP_VERSION,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    trustProxy: settings.TRUSTED_PROXIES,
    loggerInstance: log,
  });
  keepPruning(app);
  const stop = once(() => shutDown(app));
  ['SIGINT', 'SIGTERM'].forEach(signal => process.on(signal, stop));
  await app.listen({ host: settings.HOST, port: settings.PORT });
  // Set last, so that the address is logged at any level.
  app.log.level = settings.LOG_LEVEL;
};

// Node itself would print the whole error, with whatever data it quotes.
process.on('uncaughtException', error => abort('The server crashed', error));

await start().catch(error => abort(`The server cannot start. ${error.message || error.code}`));
