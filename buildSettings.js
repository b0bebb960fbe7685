const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { parseEnv } = require('node:util');

const { version } = require('./app.json');

const envFile = join(__dirname, '.env');

/** What Gradle, Xcode and Metro build with: the environment over `.env`, and the app's version. */
module.exports = {
  ...(existsSync(envFile) && parseEnv(readFileSync(envFile, 'utf8'))),
  ...process.env,
  APP_VERSION: version,
  // The stores want a number that rises with every release: 1.2.3 is 1002003.
  APP_BUILD: String(version.split('.').reduce((build, part) => build * 1000 + Number(part), 0)),
};
