import { MINUTE_MS, newId } from '@dayround/domain';
import times from 'lodash/times.js';

import { FAULTS } from '../../dev/backend/link.js';
import { sampleId } from '../../dev/sample/company.js';
import { MessageActions } from '../../src/actions';
import {
  selectMessagesIn,
  selectRefusedMessagesIn,
  selectThreads,
  selectUnreadCount,
  selectUnreadIn,
  selectUnsynced,
  threadIdFor,
} from '../../src/selectors';
import { STORES, startBackend } from '../support/backend.js';
import { signedInPhone } from '../support/phone.js';
import { AWKWARD_TEXT, TEAM, strangerTo, to, write } from './records.js';

const PAIR_ID = threadIdFor(sampleId('rep'), to('rep2'));

const textsOn = phone => phone.select(selectMessagesIn, PAIR_ID).map(({ text }) => text);

const twoPhones = async options => {
  const backend = await startBackend(options);
  return [await signedInPhone(backend, 'rep'), await signedInPhone(backend, 'rep2'), backend];
};

test('queued messages arrive once, in order and as typed, despite a fast clock and a lost reply', async () => {
  const [sender, receiver] = await twoPhones({ openStore: STORES.PostgreSQL });
  const texts = [AWKWARD_TEXT, ...times(20, index => `Message ${index}`)];
  sender.services.clock.advance(1.5 * MINUTE_MS);

  texts.forEach(text => sender.dispatch(MessageActions.send(to('rep2'), text)));
  expect(sender.all('message').some(({ delivered }) => delivered)).toBe(false);
  sender.link.next('POST /sync', FAULTS.loseReply());
  await sender.sync();
  await sender.restart();
  await sender.sync();
  await receiver.sync();

  expect([textsOn(sender), textsOn(receiver)]).toEqual([texts, texts]);
  expect(receiver.all('message').map(({ text }) => text)).toEqual(texts);
  expect(sender.all('message').every(({ delivered }) => delivered)).toBe(true);
});

test('two people who start a thread offline get one, where the late message comes last and unread', async () => {
  const [early, late] = await twoPhones();
  late.dispatch(MessageActions.send(to('rep'), 'Written first'));
  early.dispatch(MessageActions.send(to('rep2'), 'Delivered first'));

  for (const phone of [early, late, early]) await phone.sync();

  expect(early.all('thread')).toHaveLength(1);
  expect(textsOn(early)).toEqual(['Delivered first', 'Written first']);
  expect(textsOn(late)).toEqual(textsOn(early));
  expect(early.select(selectThreads)[0].unread).toMatchObject([{ text: 'Written first' }]);
});

test('unread counts follow the user to their other phone', async () => {
  const [phone, , backend] = await twoPhones();
  await write(backend, 'rep2', to('rep'), 'One', 'Two');
  await write(backend, 'manager', TEAM, 'Three');
  await phone.sync();
  expect(phone.select(selectUnreadCount)).toBe(3);

  phone.dispatch(MessageActions.markRead(phone.select(selectUnreadIn, PAIR_ID).at(-1)));
  await phone.sync();

  expect((await signedInPhone(backend, 'rep')).select(selectUnreadCount)).toBe(1);
});

test('a message that the server refuses keeps its text', async () => {
  const [phone, , backend] = await twoPhones();
  const threadId = await write(backend, 'manager', TEAM, 'Hello');
  await phone.sync();
  phone.dispatch(MessageActions.send(TEAM, 'Goodbye'));

  await backend
    .as('admin')
    .change('user', sampleId('rep'), { managerId: sampleId('othermanager') });
  await phone.sync();

  expect(phone.select(selectMessagesIn, threadId)).toEqual([]);
  expect(phone.select(selectRefusedMessagesIn, threadId)).toMatchObject([{ text: 'Goodbye' }]);
});

test.each([
  ['one-to-one', to('rep2'), ['manager', 'admin', 'newrep']],
  ['team', TEAM, ['othermanager', 'admin', 'otherrep']],
])('nobody outside a %s thread can read or write in it', async (_, address, outsiders) => {
  const backend = await startBackend({ openStore: STORES.PostgreSQL });
  const threadId = await write(backend, 'rep', address, 'Between us');
  const url = `/threads/${threadId}/messages`;

  const [message] = (await backend.as('rep2').call('GET', url)).json().records;
  expect(message.text).toBe('Between us');
  for (const client of [
    ...outsiders.map(account => backend.as(account)),
    await strangerTo(backend),
  ]) {
    const replies = [
      await client.pull(),
      await client.change('message', message.id, { threadId, text: 'Changed' }),
      await client.change('message', newId(), { threadId, text: 'Added' }),
    ];
    expect(JSON.stringify(replies)).not.toContain('Between us');
    expect((await client.call('GET', url)).statusCode).toBe(404);
  }
  expect(await backend.store.find('message', {})).toMatchObject([{ text: 'Between us' }]);
});

test('a first message counts as one unsynced record', async () => {
  const phone = await signedInPhone(await startBackend(), 'rep');
  phone.dispatch(MessageActions.send(to('manager'), 'Hello'));
  expect(phone.select(selectUnsynced)).toMatchObject([{ type: 'message' }]);
});
