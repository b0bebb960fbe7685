import { build } from 'vite';

import { hostConfig } from '../../dev/viteConfig.js';

export default async () => {
  await build({ ...hostConfig(), logLevel: 'error' });
};
