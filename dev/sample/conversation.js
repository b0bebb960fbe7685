import { addDays, derivedId, idForNew } from '@dayround/domain';

import { sampleId } from './company.js';
import { actAs } from './foundCompany.js';
import { timeOn } from './visits.js';

const NEWS = [
  [
    'otherrep',
    9,
    'statevia',
    'launch',
    'Orsolo has launched a 20 mg Statevia tablet. Their people were at Parkview Hospital all week.',
  ],
  [
    'rep',
    4,
    'cardiomax',
    'promotion',
    'Halden is offering pharmacies one pack of Cardiomax free with every ten until the end of the month.',
  ],
  [
    'rep2',
    1,
    'cardiomax',
    'price',
    'Cardiomax is down 12% at the two big chains. Three cardiologists brought it up today.',
  ],
];

const TEAM = { managerId: sampleId('manager') };
const PAIR = { firstUserId: sampleId('manager'), secondUserId: sampleId('rep') };

const MESSAGES = [
  [TEAM, 'manager', 3, 'Welcome, Iris! She takes on South from this week.'],
  [TEAM, 'rep2', 3, 'Welcome aboard. Ask me anything about the hospitals.'],
  [TEAM, 'manager', 1, "Please send next cycle's plans by Friday week."],
  [PAIR, 'rep', 2, 'Dr Haddad asked for the renal dosing study. Do we have printed copies?'],
  [PAIR, 'manager', 1, 'Yes. Raise a literature request and I will approve it today.'],
];

export const addConversation = async (services, { today, timeZone }) => {
  const daysAgo = (days, hour) => timeOn(addDays(today, -days), hour, timeZone);
  for (const [account, days, product, category, text] of NEWS) {
    const fields = { competitorProductId: sampleId(product), category, text };
    await actAs(services, account, [{ type: 'competitorNews', fields, at: daysAgo(days, 15.5) }]);
  }
  for (const [index, [thread, account, days, text]] of MESSAGES.entries()) {
    const threadId = idForNew('thread', thread);
    const [, { receivedAt }] = await actAs(services, account, [
      { type: 'thread', id: threadId, fields: { ...thread } },
      { type: 'message', fields: { threadId, text }, at: daysAgo(days, 9 + index * 0.7) },
    ]);
    const id = derivedId('threadRead', threadId, sampleId(account));
    await actAs(services, account, [
      { type: 'threadRead', id, fields: { threadId, readUpTo: receivedAt } },
    ]);
  }
};
