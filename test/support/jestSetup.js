import { format } from 'node:util';

import { stopWorkers } from '../../server/src/imports/inWorker.js';
import { cleanUp } from './cleanup.js';

const complaints = [];

['warn', 'error'].forEach(level =>
  jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)))
);

afterEach(async () => {
  await cleanUp();
  expect(complaints.splice(0)).toEqual([]);
});

afterAll(stopWorkers);
