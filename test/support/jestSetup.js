import { format } from 'node:util';

import { cleanUp } from './cleanup.js';

const complaints = [];

['warn', 'error'].forEach(level =>
  jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)))
);

afterEach(async () => {
  await cleanUp();
  expect(complaints.splice(0)).toEqual([]);
});
