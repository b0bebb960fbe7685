import { setTimeout as pause } from 'node:timers/promises';

import { DAY_MS } from '@dayround/domain';

import { FAULTS } from '../../dev/backend/link.js';
import { NewsActions, RecordActions } from '../../src/actions';
import {
  selectKeptPhotos,
  selectPhotoRefusal,
  selectPhotoUpload,
  selectUnsynced,
} from '../../src/selectors';
import { syncInBackground } from '../../src/sync';
import { startBackend } from '../support/backend.js';
import { eventually } from '../support/eventually.js';
import { physicianFields, submittedVisitFields } from '../support/records.js';
import { livePhone, routesCalledBy, untilIdle } from './livePhone.js';
import { pickedUri } from './photos.js';
import { postFields } from './records.js';

const start = async () => {
  const backend = await startBackend();
  const phone = await livePhone(backend, 'rep');
  const uri = await pickedUri();
  const post = async (uris = [uri]) =>
    phone.get('competitorNews', await phone.dispatch(NewsActions.post(postFields(), uris)));
  const stored = type => backend.store.find(type, {});
  return { backend, phone, uri, post, stored };
};

const uploadsBy = phone => routesCalledBy(phone).filter(route => route.startsWith('PUT'));

/** A link that carries one request at a time, and on which a photo gets no further than 40%. */
const slowLink = () => {
  let line = Promise.resolve();
  return (deliver, { method, signal, onUploadProgress }) => {
    const turn = line.then(async () => {
      if (method !== 'put') return deliver();
      onUploadProgress({ progress: 0.42 });
      return pause(DAY_MS, null, { signal });
    });
    line = turn.catch(() => {});
    return turn;
  };
};

test('fault 3: on a slow link a visit overtakes 90 queued photos, which then drain', async () => {
  const { backend, phone, uri, post, stored } = await start();
  const physician = await backend.as('rep').create('physician', physicianFields());
  await phone.sync();
  const submitVisit = () =>
    phone.dispatch(RecordActions.create('visit', submittedVisitFields(physician)));

  phone.connection.turn(false);
  for (let count = 0; count < 30; count += 1) await post([uri, uri, uri]);
  submitVisit();
  phone.link.fault = slowLink();
  phone.connection.turn(true);
  await eventually(async () => expect(await stored('visit')).toHaveLength(1));

  await eventually(() => expect(phone.select(selectPhotoUpload)).toMatchObject({ ratio: 0.4 }));
  submitVisit();
  await eventually(async () => expect(await stored('visit')).toHaveLength(2));
  expect(await stored('photo')).toEqual([]);

  phone.connection.turn(false);
  phone.link.fault = null;
  phone.connection.turn(true);
  await eventually(async () => expect(await stored('photo')).toHaveLength(90), 90000);
});

test('a post counts as unsynced, once, until the server has all its photos', async () => {
  const { phone, uri, post, stored } = await start();
  phone.link.fault = (deliver, { method }) => (method === 'put' ? FAULTS.fail()() : deliver());
  const { id } = await post([uri, uri]);
  expect(phone.select(selectUnsynced)).toMatchObject([{ recordId: id }]);

  await untilIdle(phone);
  expect(await stored('competitorNews')).toMatchObject([{ uploadedPhotos: [] }]);
  expect(phone.select(selectUnsynced)).toMatchObject([{ recordId: id, isPhoto: true }]);

  phone.link.fault = null;
  await phone.sync();
  await eventually(() => expect(phone.select(selectUnsynced)).toEqual([]));
  expect(await stored('photo')).toHaveLength(2);
});

test('neither a poll nor a change in signal strength restarts a slow upload', async () => {
  const { phone, post } = await start();
  const crawl = slowLink();
  phone.link.fault = (deliver, config) =>
    config.method === 'put' ? crawl(deliver, config) : deliver();
  await post();
  await eventually(() => expect(uploadsBy(phone)).toHaveLength(1));

  phone.connection.turn(true);
  await phone.sync();
  await phone.sync();

  expect(uploadsBy(phone)).toHaveLength(1);
});

test('a queued photo survives a restart, and the background task sends it once', async () => {
  const { phone, post, stored } = await start();
  phone.link.fault = FAULTS.fail();
  const { photos } = await post();

  await phone.restart();
  await phone.sync();
  phone.link.fault = null;
  await syncInBackground(phone.session);

  expect(phone.session.getState().phase).toBe('locked');
  expect(await stored('competitorNews')).toMatchObject([{ uploadedPhotos: photos }]);
  await phone.sync();
  expect(uploadsBy(phone)).toHaveLength(1);
});

test('an upload that fails holds up no other, and is tried again', async () => {
  const { phone, uri, post, stored } = await start();
  const { id, photos } = await post([uri, uri]);
  phone.link.next(`PUT /news/${id}/photos/${photos[0]}`, FAULTS.portal());

  await eventually(async () =>
    expect(await stored('competitorNews')).toMatchObject([{ uploadedPhotos: photos }])
  );
});

test('a file that is no photo, or is lost, is left out and its author is told', async () => {
  const { phone, uri, post, stored } = await start();
  const broken = await post([await pickedUri(Buffer.from('text')), uri]);
  const lost = await post();
  await phone.services.photoFiles.remove(lost.photos[0]);

  const good = broken.photos.slice(1);
  await eventually(async () =>
    expect(await stored('competitorNews')).toMatchObject([
      { photos: good, uploadedPhotos: good },
      { photos: [] },
    ])
  );
  expect(phone.select(selectPhotoRefusal, broken.id)).toMatch('not a JPEG');
  expect(phone.select(selectPhotoRefusal, lost.id)).toBe('Its file is no longer on this phone.');
});

test('files go when their post is removed or after a week, but never before they are sent', async () => {
  const { backend, phone, post, stored } = await start();
  const [removed, old] = [await post(), await post()];
  await eventually(async () => expect(await stored('photo')).toHaveLength(2));
  const keptFor = () => phone.select(selectKeptPhotos).map(({ postId }) => postId);

  phone.dispatch(RecordActions.remove('competitorNews', removed.id));
  await eventually(() => expect(keptFor()).toEqual([old.id]));

  phone.link.fault = (deliver, { method }) => (method === 'put' ? FAULTS.fail()() : deliver());
  const unsent = await post();
  await untilIdle(phone);
  backend.clock.advance(8 * DAY_MS);
  await phone.sync();
  await eventually(() => expect(keptFor()).toEqual([unsent.id]));
  expect(await phone.services.photoFiles.read(old.photos[0])).toBeNull();
});
