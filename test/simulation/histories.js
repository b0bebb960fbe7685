import { DAY_MS } from '@dayround/domain';
import fc from 'fast-check';

import { PEOPLE } from '../../dev/sample/company.js';
import { WORK_OF_ROLE } from './work.js';

/** Whose phones take part. The first representative has two. */
export const ACCOUNTS = ['rep', 'rep', 'rep2', 'manager', 'admin'];

export const CLOCK_ERRORS_MS = [0, 90000, -90000, 365 * DAY_MS, -3 * DAY_MS];

const SYNCS = [
  'sync',
  'requestLost',
  'replyLost',
  'pullLost',
  'portal',
  'requestLate',
  'editInFlight',
];
const MISHAPS = ['restart', 'kill', 'toggleDisk', 'setClock', 'lateRequestsArrive'];

const stepsOf = (weight, namesFor) => ({
  weight,
  arbitrary: fc.oneof(
    ...ACCOUNTS.map((account, phone) =>
      fc.record({
        phone: fc.constant(phone),
        name: fc.constantFrom(...namesFor(account)),
        choice: fc.nat(11),
      })
    )
  ),
});

/** Lists of steps, each `{ phone, name, choice }`. */
export const histories = fc.array(
  fc.oneof(
    stepsOf(5, account => Object.keys(WORK_OF_ROLE[PEOPLE[account].role])),
    stepsOf(3, () => SYNCS),
    stepsOf(1, () => MISHAPS)
  ),
  { maxLength: 60, size: 'max' }
);

const stepsIn = text =>
  text.split(', ').map(step => {
    const [phone, name, choice] = step.split(' ');
    return { phone: Number(phone), name, choice: Number(choice) };
  });

/** Hard cases that chance finds only once in thousands of histories. */
export const RARE_HISTORIES = [
  '1 deletePhysician 0, 1 setClock 3, 1 editClinic 0, 0 editClinic 0',
  '3 deletePhysician 2, 4 handOver 9, 2 report 0, 4 sync 0, 0 sync 0, 0 notMet 2, 3 sync 0',
].map(stepsIn);
