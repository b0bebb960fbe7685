import { parseArgs } from 'node:util';

import { createSmtpMail } from '../mail/smtpMail.js';
import { createServices } from '../services.js';
import { readSettings } from '../settings.js';
import { openPostgresStore } from '../store/postgresStore.js';
import { createCompany } from './createCompany.js';
import { sendInvitations } from './invitations.js';

const FLAGS = ['name', 'time-zone', 'admin-name', 'admin-email'];

const USAGE = `Usage: npm run create-company -- --name "Acme Pharma" --time-zone Europe/Lisbon \\
         --admin-name "Ana Sousa" --admin-email ana@example.com`;

const readFlags = () => {
  try {
    const options = Object.fromEntries(FLAGS.map(flag => [flag, { type: 'string' }]));
    const { values } = parseArgs({ options });
    const missing = FLAGS.find(flag => !values[flag]?.trim());
    if (missing) throw new Error(`--${missing} is required`);
    return FLAGS.map(flag => values[flag].trim());
  } catch ({ message }) {
    throw new Error(`${message}\n${USAGE}`);
  }
};

const run = async () => {
  const [name, timeZone, adminName, email] = readFlags();
  const settings = readSettings();
  const mail = createSmtpMail(settings.SMTP_URL, settings.MAIL_FROM);
  const store = await openPostgresStore(settings.DATABASE_URL);
  const services = createServices({ store, mail, log: console, publicUrl: settings.PUBLIC_URL });
  try {
    const admin = await createCompany(services, {
      company: { name, timeZone },
      admin: { name: adminName, email },
    });
    if (await sendInvitations(services, admin.companyId, [admin.id]))
      return `Created ${name}, and mailed an invitation to ${admin.email}.`;
    throw new Error(
      `Created ${name}, but the invitation could not be mailed. Check SMTP_URL; ` +
        `${admin.email} can then get a code through "Forgot password" in the app.`
    );
  } finally {
    await store.close();
  }
};

try {
  process.stdout.write(`${await run()}\n`);
} catch (error) {
  process.stderr.write(`${error.message || error.code}\n`);
  process.exitCode = 1;
}
