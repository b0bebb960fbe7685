import { MINUTE_MS } from '@dayround/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal, Platform, RefreshControl } from 'react-native';

import { startBackend } from '../support/backend.js';
import { physicianFields } from '../support/records.js';
import { openApp, tap, type } from '../support/screens.js';
import { expectText } from '../support/screenSteps.js';

const emit = (...event) => act(async () => DeviceEventEmitter.emit(...event));

// Android gives the press to the topmost Modal, and to BackHandler only when there is none.
const pressBack = () => {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return modal ? act(async () => modal.props.onRequestClose()) : emit('hardwareBackPress');
};

const expectGone = words => waitFor(() => expect(screen.queryByText(words)).toBeNull());

const openPhysicians = async overrides => {
  const backend = await startBackend();
  await backend.as('rep').create('physician', physicianFields());
  const phone = await openApp(backend, 'rep', { isAutomatic: false, ...overrides });
  await act(async () => fireEvent.press(screen.getByText('Physicians')));
  return { backend, phone };
};

if (Platform.OS === 'android') {
  test('back closes a sheet, asks about what was typed, and leaves the app only from Today', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockClear();
    await openPhysicians();
    await tap('Class: Any');
    await pressBack();
    await expectGone('Class A');
    await expectText('1 active');
    await pressBack();

    await tap('Orders');
    await tap('New order or request');
    await tap('Pharmacy', 'radio');
    await tap('Add a pharmacy');
    await type('Name', 'Corner Pharmacy');
    await pressBack();
    await expectText('Discard your changes?');
    await pressBack();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Corner Pharmacy');
    await pressBack();
    await tap('Discard');

    await pressBack();
    await tap('Keep editing');
    await expectText('New order');
    await pressBack();
    await tap('Discard');
    await expectText('Nothing is open');
    await pressBack();
    await expectText('No visits planned for today');
    expect(exitApp).not.toHaveBeenCalled();
    await pressBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('back on the lock leaves the app, and the form behind it as it was', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockClear();
    const confirm = jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true);
    const { phone } = await openPhysicians({
      biometrics: { isAvailable: async () => true, confirm },
    });
    await tap('Add physician');
    await type('Name', 'Dr Half');
    await act(async () => {
      phone.foreground.turn(false);
      phone.services.clock.advance(6 * MINUTE_MS);
      phone.foreground.turn(true);
    });

    await pressBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
    await tap('Unlock with biometrics or passcode');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Dr Half');
    await expectGone('Discard your changes?');
  });
}

test('a list gives its footer up to the keyboard, and pulls to refresh', async () => {
  const { backend } = await openPhysicians();
  const keyboard = { endCoordinates: { screenY: 340, height: 300 } };
  await emit('keyboardDidShow', keyboard);
  await expectGone('Add physician');
  await emit('keyboardDidHide', keyboard);
  await expectText('Add physician');

  await backend.as('rep').create('physician', physicianFields({ name: 'Dr Tomás Ruiz' }));
  await act(screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh);
  await expectText('Dr Tomás Ruiz');
});
