import { DAY_MS, LIMITS, toIso } from '@dayround/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times.js';

import { sampleId } from '../../dev/sample/company.js';
import { selectUnreadCount } from '../../src/selectors';
import { AWKWARD_TEXT, TEAM, postFields, write } from '../live/records.js';
import { startBackend } from '../support/backend.js';
import { openApp, tap, type } from '../support/screens.js';

const LONG_AGO = toIso(Date.now() - 200 * DAY_MS);
const TOO_LONG = 'x'.repeat(LIMITS.textLength + 1);

const expectText = async text => expect(await screen.findByText(text)).toBeOnTheScreen();
const openTab = name => act(async () => fireEvent.press(screen.getByText(name)));
const scrollPast = async text => {
  const row = await screen.findByText(text);
  await act(async () => fireEvent(row, 'endReached'));
};

test('bad photos and bad text are refused and keep the draft, which then goes without photos', async () => {
  const backend = await startBackend();
  const pickPhotos = jest.fn();
  await openApp(backend, 'rep', { pickPhotos });
  const pick = (photos, problem) => {
    pickPhotos.mockResolvedValueOnce({ photos, problem });
    return tap('Library');
  };
  await openTab('News');
  await expectText('No news yet');

  await tap('Post');
  await tap(/^Competitor: /);
  await tap('Another competitor');
  await type('Competitor’s name', ' halden  LABS');
  await tap('Launch', 'radio');
  await tap('Post');
  await expectText('Text is required');
  await type('What happened?', TOO_LONG);
  await expectText('Text can have at most 4000 characters');
  await type('What happened?', AWKWARD_TEXT);

  await pick([{ uri: 'file:///huge.png', bytes: LIMITS.photoBytes + 1 }]);
  await expectText(/at most 10 MB/);
  await pick(times(4, index => ({ uri: `file:///${index}.jpg`, bytes: 1000 })));
  await expectText(/at most 3 photos/);
  for (const number of [3, 2, 1]) await tap(`Remove photo ${number}`);
  await pick([], 'denied');
  await expectText(/so the post goes without them/);
  await tap('Post');

  await waitFor(async () =>
    expect(await backend.store.find('competitorNews', {})).toMatchObject([
      { competitorName: 'Halden Labs', category: 'launch', text: AWKWARD_TEXT, photos: [] },
    ])
  );
});

test('the feed filters, shares, reads older posts on scroll and removes one', async () => {
  const backend = await startBackend();
  const post = (account, fields) =>
    backend.as(account).create('competitorNews', postFields(fields));
  await post('rep', { text: 'Old price', createdAt: LONG_AGO });
  await post('rep2', { text: 'Old launch', category: 'launch', createdAt: LONG_AGO });
  await post('rep2', { text: 'New launch', category: 'launch' });
  await post('rep2', { text: 'New price', competitorProductId: sampleId('cardiomax') });
  const shareText = jest.fn();
  await openApp(backend, 'rep', { shareText });

  await openTab('News');
  await tap(/^Category: /);
  await tap('Price');
  await tap('Share');
  expect(shareText).toHaveBeenCalledWith('Halden Labs · Cardiomax · Price\nNew price');

  await scrollPast('New price');
  await expectText('Old price');
  expect(screen.queryByText(/launch/)).toBeNull();

  await tap('Remove');
  await tap('Remove post');
  await waitFor(async () => expect(await backend.store.find('competitorNews', {})).toHaveLength(3));
  expect(screen.queryByText('Old price')).toBeNull();
});

test('a refused or unsent draft is kept, and a message goes from Queued to Delivered', async () => {
  const phone = await openApp(await startBackend(), 'rep');
  await openTab('Messages');
  await tap(/team/);
  await tap('Send');
  await expectText('Write a message first.');
  await type('Message', TOO_LONG);
  await tap('Send');
  await expectText('Text can have at most 4000 characters');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(TOO_LONG);

  await type('Message', 'Running late');
  await tap('Back');
  await tap(/Draft: Running late/);
  phone.connection.turn(false);
  await tap('Send');
  await expectText(/Queued$/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');

  phone.connection.turn(true);
  await expectText(/Delivered$/);
  expect(phone.all('message')).toMatchObject([{ text: 'Running late' }]);
});

test('an alert opens its thread, which is read only while it is seen and reaches back to older messages', async () => {
  const backend = await startBackend();
  await write(backend, 'rep2', TEAM, { text: 'From last summer', sentAt: LONG_AGO });
  const phone = await openApp(backend, 'rep');
  const { alerts } = phone.services;

  await write(backend, 'manager', TEAM, 'Plans by Friday');
  await expectText('1');
  await waitFor(() => expect(alerts.shown()).toHaveLength(1));
  await act(async () => alerts.tap(alerts.shown()[0]));
  await scrollPast('Plans by Friday');
  await expectText('From last summer');

  await write(backend, 'rep2', TEAM, 'Will do');
  await expectText('Will do');
  await waitFor(() => expect(phone.select(selectUnreadCount)).toBe(0));
  expect(alerts.shown()).toEqual([]);

  await act(async () => phone.foreground.turn(false));
  await write(backend, 'rep2', TEAM, 'Anyone there?');
  await waitFor(() => expect(alerts.shown()).toMatchObject([{ body: 'Omar Said: Anyone there?' }]));
  expect(phone.select(selectUnreadCount)).toBe(1);
});
