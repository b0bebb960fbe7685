import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { FAULTS } from '../../dev/backend/link.js';
import { startBackend } from '../support/backend.js';
import { openApp, tap } from '../support/screens.js';

test("users are imported with a default role, and a portal's page is never saved as an export", async () => {
  const backend = await startBackend();
  const { services, link } = await openApp(backend, 'admin');
  await tap(/Admin/, Platform.OS === 'ios' ? 'button' : 'tab');
  await tap('Import');
  await tap('Users', 'radio');
  services.files.offer('staff.csv', 'Name,Mail,Zone\nAna Reis,ana@example.test,Porto\nRui,,Porto');
  await tap('Choose a file');

  for (const name of [/^Role/, 'Default: No default', 'Representative', 'Apply', 'Preview'])
    await tap(name);
  expect(screen.getByText('E-mail is required')).toBeOnTheScreen();
  expect(screen.getByText('1 new territory')).toBeOnTheScreen();
  await screen.findByRole('button', { name: 'Import 1 row', disabled: false });
  await tap('Import 1 row');
  await tap('Done');
  expect(await backend.store.find('user', { name: 'Ana Reis' })).toMatchObject([{ role: 'rep' }]);

  await tap('Export');
  link.next('GET /exports/figures', FAULTS.portal());
  await tap('Save as Excel workbook');
  await screen.findByText(/cannot be reached/);
  await tap('Save as Excel workbook');
  await screen.findByText('Saved Figures Cycle 12.xlsx');
  expect(services.files.saved).toHaveLength(1);
});
