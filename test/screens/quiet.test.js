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

  // The navigator may still be settling during the first poll or two.
  await waitFor(async () => {
    onRender.mockClear();
    await act(phone.sync);
    expect(onRender).not.toHaveBeenCalled();
  });

  now += MINUTE_MS;
  await act(phone.sync);
  expect(onRender).toHaveBeenCalled();
});
