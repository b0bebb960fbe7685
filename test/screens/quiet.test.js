import { MINUTE_MS } from '@dayround/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { loadSample } from '../../dev/sample/loadSample.js';
import { startBackend } from '../support/backend.js';
import { signedInPhone } from '../support/phone.js';
import { showApp } from '../support/screens.js';

test('a poll with nothing new renders nothing, until the time in the sync status changes', async () => {
  const backend = await startBackend({ seed: loadSample });
  let now = backend.clock.now();
  backend.clock.now = () => now;
  const phone = await signedInPhone(backend, 'rep');
  const onRender = jest.fn();
  showApp(phone, { wrapper: props => <Profiler id="app" onRender={onRender} {...props} /> });
  await screen.findByRole('button', { name: 'Check in' });

  const rendersOfPollAfter = async ms => {
    now += ms;
    onRender.mockClear();
    await act(phone.sync);
    return onRender.mock.calls.length;
  };
  // The navigator settles on a timer, which may fall in any of the first polls.
  await waitFor(async () =>
    expect([await rendersOfPollAfter(0), await rendersOfPollAfter(MINUTE_MS)]).toEqual([0, 1])
  );
});
