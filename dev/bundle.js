import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { parseEnv } from 'node:util';

import _ from 'lodash';

import settings from '../buildSettings.js';

const NEVER_SHIPPED = /^(dev|test|server|bench)[\\/]/;
const APP_SETTINGS = ['APP_SERVER_URL', 'APP_SENTRY_DSN'];
// A shorter value, such as a port, would be found in any bundle by chance.
const SHORTEST_SECRET = 12;
const HERMES_FOLDER = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
  linux: process.arch === 'x64' && 'linux64-bin',
}[process.platform];

const read = file => readFileSync(file, 'utf8');
const megabytes = file => `${(statSync(file).size / 1e6).toFixed(1)} MB`;

const privateNames = ['.env.example', '.env']
  .filter(existsSync)
  .flatMap(file => Object.keys(parseEnv(read(file).replace(/^# (?=\w+=)/gm, ''))))
  .filter(name => !APP_SETTINGS.includes(name));

// Metro runs with these set, so that a leak shows on a machine with no secrets too.
const decoys = Object.fromEntries(privateNames.map(name => [name, `decoy-for-${name}`]));

const run = (command, args) =>
  execFileSync(command, args, {
    env: { ...process.env, ...decoys },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const leakedSettings = code => {
  const isSecret = value =>
    value?.length >= SHORTEST_SECRET && !APP_SETTINGS.some(name => settings[name]?.includes(value));
  return privateNames.filter(name =>
    [decoys[name], settings[name]].some(value => isSecret(value) && code.includes(value))
  );
};

const largestParts = (code, sources) => {
  // The source map lists a few preludes, and then the modules in the bundle's order.
  const modules = code.split(/^__d\(/m).slice(1);
  const paths = sources.slice(-modules.length);
  const packageOf = path =>
    /.*node_modules.(@[\w.-]+|victory|[\w.-]+)/.exec(path)?.[1] ?? 'Dayround';
  return _(modules)
    .map(({ length }, index) => ({ length, name: packageOf(paths[index]) }))
    .groupBy('name')
    .map((parts, name) => ({ name, share: _.sumBy(parts, 'length') / code.length }))
    .orderBy('share', 'desc')
    .take(10)
    .map(({ name, share }) => `${name} ${Math.round(share * 100)}%`)
    .join(', ');
};

for (const platform of ['android', 'ios']) {
  const bundle = `build/${platform}/main.jsbundle`;
  const bytecode = `build/${platform}/main.hbc`;
  mkdirSync(`build/${platform}`, { recursive: true });
  const options = {
    platform,
    dev: false,
    // As in Gradle and Xcode, which leave that to Hermes.
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': `${bundle}.map`,
    'assets-dest': `build/${platform}`,
  };
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  run(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...flags]);

  const code = read(bundle);
  const { sources } = JSON.parse(read(`${bundle}.map`));
  const strays = [
    ...sources.filter(source => NEVER_SHIPPED.test(relative('.', source))),
    ...leakedSettings(code),
  ];
  if (strays.length) throw new Error(`The ${platform} bundle holds ${_.uniq(strays).join(', ')}`);
  console.log(`${bundle}: ${megabytes(bundle)} (${largestParts(code, sources)})`);

  if (HERMES_FOLDER) {
    const hermes = `node_modules/hermes-compiler/hermesc/${HERMES_FOLDER}/hermesc`;
    run(hermes, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecode, bundle]);
    console.log(`${bytecode}: ${megabytes(bytecode)}`);
  } else {
    console.log(`${bytecode}: not made, as Hermes has no compiler for this machine`);
  }
}
