import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { App } from '../../src/App';
import { mapViewPropTypes } from '../../src/widgets';
import { afterTest } from './cleanup.js';
import { signedInPhone } from './phone.js';

const PinList = ({ pins, onPinPress }) =>
  pins.map(({ id, name }) => (
    <Pressable key={id} role="img" aria-label={name} onPress={() => onPinPress?.(id)} />
  ));

PinList.propTypes = mapViewPropTypes;

/** Shows the whole app on a test phone. */
export const showApp = (phone, renderOptions) => {
  const { unmount } = render(
    <App services={{ MapView: PinList, ...phone.services }} session={phone.session} />,
    renderOptions
  );
  afterTest(unmount);
};

/** Signs a sample account in and shows the app, which then syncs by itself. */
export const openApp = async (backend, account, options) => {
  const phone = await signedInPhone(backend, account, { isAutomatic: true, ...options });
  showApp(phone);
  await screen.findByLabelText(/^Sync status/);
  return phone;
};

export const tap = async (name, role = 'button') => {
  const target = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(target));
};

export const type = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};
