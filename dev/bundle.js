import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const NEVER_SHIPPED = /^(dev|test|server|bench)[\\/]/;

for (const platform of ['android', 'ios']) {
  const bundle = `build/${platform}/main.jsbundle`;
  mkdirSync(`build/${platform}`, { recursive: true });
  const options = {
    platform,
    dev: false,
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': `${bundle}.map`,
    'assets-dest': `build/${platform}`,
  };
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...flags], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const strays = JSON.parse(readFileSync(`${bundle}.map`)).sources.filter(source =>
    NEVER_SHIPPED.test(relative('.', source))
  );
  if (strays.length) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  console.log(`${bundle}: ${(statSync(bundle).size / 1e6).toFixed(1)} MB`);
}
