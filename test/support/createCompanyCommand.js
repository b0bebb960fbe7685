import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';

import { emailOf } from '../../dev/sample/company.js';

const COMMAND = createRequire(import.meta.url).resolve(
  '@dayround/server/src/accounts/createCompanyCommand.js'
);

/** Runs the server's create-company command, and resolves to its `exitCode` and `output`. */
export const runCreateCompany = (env, flags) =>
  new Promise(resolve => {
    const args = Object.entries(flags).flatMap(([flag, value]) => [`--${flag}`, value]);
    const options = { cwd: dirname(COMMAND), env: { MAIL_FROM: emailOf('noreply'), ...env } };
    execFile(process.execPath, [COMMAND, ...args], options, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: stdout + stderr })
    );
  });
