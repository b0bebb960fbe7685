import { parseArgs } from 'node:util';

import { buildServer, createServices, createSmtpMail, openPostgresStore } from '@dayround/server';
import { createServer } from 'vite';

import { ensureDatabase, exitWithoutDatabase, runSql, settings } from './backend/database.js';
import { startMailSink } from './backend/mailSink.js';
import { createMemoryStore } from './backend/memoryStore.js';
import { panelRoutes } from './backend/panelRoutes.js';
import { COMPANY, PASSWORD, emailOf } from './sample/company.js';
import { loadSample } from './sample/loadSample.js';
import { createClock } from './standIns/clock.js';
import { hostConfig } from './viteConfig.js';

const HOST = '127.0.0.1';

const FORGET_SAMPLE = `DO $$ DECLARE name text; BEGIN
  FOR name IN SELECT table_name FROM information_schema.columns WHERE column_name = 'company_id' AND table_schema = current_schema() LOOP
    EXECUTE format('DELETE FROM %I WHERE company_id = %L', name, '${COMPANY.id}');
  END LOOP;
END $$`;

const { values: flags } = parseArgs({
  options: { memory: { type: 'boolean' }, reset: { type: 'boolean' } },
});

const openDevStore = async () => {
  await ensureDatabase().catch(exitWithoutDatabase);
  if (flags.reset) await runSql(settings.DATABASE_URL, FORGET_SAMPLE);
  return openPostgresStore(settings.DATABASE_URL);
};

const store = flags.memory ? createMemoryStore() : await openDevStore();
const sink = await startMailSink(({ to, subject, text }) =>
  console.log(`Mail to ${to}: ${subject}\n${text}`)
);
const clock = createClock();
const app = buildServer({
  store,
  clock,
  mail: createSmtpMail(sink.url, emailOf('noreply')),
  logger: { level: 'warn' },
});
app.register(panelRoutes, { clock, mailbox: sink.messages });

const isEmpty = !(await store.find('company', {}, { limit: 1 })).length;
if (isEmpty || flags.reset) await loadSample(createServices({ store, clock }));
await app.listen({ host: HOST, port: settings.PORT });

const serverUrl = `http://${HOST}:${settings.PORT}`;
await (await createServer(hostConfig({ serverUrl, port: settings.APP_PORT }))).listen();

console.log(`App     http://${HOST}:${settings.APP_PORT}`);
console.log(`Server  ${serverUrl}`);
console.log(`Sign in as ${emailOf('rep')} with the password ${PASSWORD}`);
