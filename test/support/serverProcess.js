import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';

import { startMailSink } from '../../dev/backend/mailSink.js';
import { emailOf } from '../../dev/sample/company.js';
import { afterTest } from './cleanup.js';

const MAIN = createRequire(import.meta.url).resolve('@dayround/server/src/main.js');
const LISTENING = /listening at (http:\/\/127\.0\.0\.1:\d+)"/;

const startSink = async () => {
  const sink = await startMailSink();
  afterTest(sink.close);
  return sink;
};

/**
 * Runs the production server as a process of its own on a free loopback port, and kills it after
 * the test. It mails to `smtpUrl`, or else to a sink whose messages are in `mailbox`. `settings`
 * are further environment variables. Rejects with the server's output if it does not start.
 */
export const startServerProcess = async ({ databaseUrl, smtpUrl, settings, nodeFlags = [] }) => {
  const sink = smtpUrl ? null : await startSink();
  const child = spawn(process.execPath, [...nodeFlags, MAIN], {
    // Neither the developer's .env nor their environment reaches it.
    cwd: dirname(MAIN),
    env: {
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: 0,
      SMTP_URL: smtpUrl ?? sink.url,
      MAIL_FROM: emailOf('noreply'),
      ...settings,
    },
  });
  const ended = once(child, 'close').then(([code]) => code);
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  afterTest(() => stop('SIGKILL'));

  let output = '';
  [child.stdout, child.stderr].forEach(stream =>
    stream.setEncoding('utf8').on('data', text => {
      output += text;
    })
  );
  while (!LISTENING.test(output)) {
    const isRunning = await Promise.race([once(child.stdout, 'data'), ended.then(() => false)]);
    if (!isRunning) throw new Error(`The server ended with code ${await ended}:\n${output}`);
  }

  return {
    url: LISTENING.exec(output)[1],
    pid: child.pid,
    mailbox: sink?.messages,
    /** All that it has logged so far. */
    output: () => output,
    /** Sends a signal, and resolves to the exit code. */
    stop,
  };
};
