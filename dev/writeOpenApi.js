import { writeFile } from 'node:fs/promises';

import { format, resolveConfig } from 'prettier';

import { OPEN_API_FILE, describeApi } from './backend/openApi.js';

const style = { ...(await resolveConfig(OPEN_API_FILE)), parser: 'json' };
await writeFile(OPEN_API_FILE, await format(JSON.stringify(await describeApi()), style));
