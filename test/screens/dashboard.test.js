import { DAY_MS, toIso } from '@dayround/domain';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import range from 'lodash/range.js';
import { FlatList } from 'react-native';
// Loaded now, since a cold load of the charts could outlast a query's wait.
import 'victory-native';

import { sampleId } from '../../dev/sample/company.js';
import { RecordActions } from '../../src/actions';
import { OptionSheet } from '../../src/widgets';
import { startBackend } from '../support/backend.js';
import {
  northOfClinic,
  physicianFields,
  reportOn,
  submittedVisitFields,
} from '../support/records.js';
import { openApp, tap } from '../support/screens.js';

const corvanta = { productId: sampleId('corvanta') };

const expectButton = async name =>
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();

const expectText = async text => expect(await screen.findByText(text)).toBeOnTheScreen();

// The page under a sheet may show the same name.
const tapInSheet = async name => {
  const option = await within(screen.UNSAFE_getByType(OptionSheet)).findByRole('button', { name });
  await act(async () => fireEvent.press(option));
};

/** Adds physicians before the previous cycle began. */
const addPhysicians = async (backend, account, names) => {
  const at = toIso(backend.clock.now() - 60 * DAY_MS);
  const changes = names.map(name => ({ type: 'physician', at, fields: physicianFields({ name }) }));
  return (await backend.as(account).push(changes)).map(({ record }) => record);
};

const openDashboard = async (backend, account) => {
  const phone = await openApp(backend, account);
  await act(async () => fireEvent.press(screen.getByText('Dashboard')));
  return phone;
};

test('offline, a submitted visit changes the figures, which lead back to it', async () => {
  const backend = await startBackend();
  const [amal, mei] = await addPhysicians(backend, 'rep', [
    'Dr Amal',
    'Dr Mei',
    'Dr Noor',
    'Dr Zoë',
  ]);
  await backend
    .as('rep')
    .create('visit', submittedVisitFields(mei, { checkInLat: northOfClinic(500).lat }));
  const phone = await openDashboard(backend, 'rep');
  await expectButton('Coverage: 0%, 0 of 4 active physicians');
  expect(screen.queryByText('Team')).toBeNull();

  await act(async () => {
    phone.connection.turn(false);
    const feedback = [{ ...corvanta, rating: 5, comment: 'Now the first choice' }];
    phone.dispatch(RecordActions.create('visit', submittedVisitFields(amal, { feedback })));
  });
  await expectButton('Class A: 8%, 0 of 4 at frequency');
  await expectButton(/5.0 on average, .* 0 rated 4, 1 rated 5$/);

  await tap('Coverage: 25%, 1 of 4 active physicians');
  await tap('Left out 3', 'radio');
  await tap('Awaiting review (1)', 'checkbox');
  await expectText('Dr Mei');
  expect(screen.queryByText('Dr Noor')).toBeNull();

  await tap('Back');
  await tap('Read the comments');
  await expectText('Now the first choice');
  await tap('Dr Amal');
  await expectText('5 of 5');
});

test('a manager narrows the figures to a representative and a product', async () => {
  const backend = await startBackend();
  const [amal] = await addPhysicians(backend, 'rep', ['Dr Amal']);
  const [mei] = await addPhysicians(backend, 'rep2', ['Dr Mei']);
  const share = ({ id: physicianId }, cycle, ownRx, categoryRx) => ({
    type: 'marketShareEntry',
    fields: { ...corvanta, physicianId, cycleId: sampleId(cycle), ownRx, categoryRx },
  });
  const target = { repId: sampleId('rep'), cycleId: sampleId('thisCycle'), visitTarget: 1 };
  await backend
    .as('admin')
    .push([
      share(amal, 'lastCycle', 20, 100),
      share(amal, 'thisCycle', 30, 120),
      share(mei, 'thisCycle', 0, 80),
      { type: 'target', fields: { ...corvanta, ...target, unitTarget: 200 } },
    ]);
  await backend.as('rep').create('visit', submittedVisitFields(amal));
  const yesterday = backend.clock.now() - DAY_MS;
  await backend
    .as('rep')
    .create('visit', submittedVisitFields(amal, reportOn(sampleId('lipexa')), yesterday));
  await openDashboard(backend, 'manager');

  await expectButton('Market share, Corvanta: 15%, 2 physicians, Down 5.0 points on Cycle 11');
  await expectButton('Corvanta target, Visits: 100%, 1 of 1, Target met');
  await expectButton(/^Corvanta target, Units: 0%, 0 of 200, 1[1-5]0 behind$/);
  await expectButton('Omar Said: 0%, 0 of 1 active physicians');

  await tap('Team: Whole team');
  await tapInSheet('Lena Fischer');
  await tap('Product: All products');
  await tapInSheet('Lipexa');
  await expectButton('Coverage: 100%, 1 of 1 active physicians');
  await expectButton('Lipexa target, Visits: –, 1, No target');
  expect(screen.queryByText('Corvanta')).toBeNull();
});

test('an ended cycle comes from the server a page at a time, and then stays offline', async () => {
  const backend = await startBackend();
  await addPhysicians(
    backend,
    'rep',
    range(100, 305).map(number => `Dr ${number}`)
  );
  const phone = await openDashboard(backend, 'rep');
  const chooseCycle = async name => {
    await tap(/^Cycle:/);
    await tapInSheet(name);
  };

  await act(async () => phone.connection.turn(false));
  await chooseCycle('Cycle 11');
  await expectText('These figures need a connection');
  await act(async () => phone.connection.turn(true));

  await tap('Coverage: 0%, 0 of 205 active physicians');
  await tap('Left out 205', 'radio');
  await expectText('Dr 100');
  await act(async () => screen.UNSAFE_getByType(FlatList).props.onEndReached());
  await waitFor(() => expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(205));
  await tap('Back');

  await chooseCycle('Cycle 12');
  await act(async () => phone.connection.turn(false));
  await chooseCycle('Cycle 11');
  await expectText(/could not be refreshed/);
  await expectButton('Missed: 0');
});
