import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SessionContext } from '../context';
import { ToastProvider } from '../widgets';
import { DayPicker } from './DayPicker';

// Only the native ends are replaced, so the library's own JavaScript checks what it is given.
const mockDialog = { open: jest.fn(), dismiss: jest.fn() };
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const dialog = { open: options => mockDialog.open(options), dismiss: () => mockDialog.dismiss() };
  return {
    ...registry,
    getEnforcing: name => (/^RNC.*Picker$/.test(name) ? dialog : registry.getEnforcing(name)),
  };
});

const SESSION = { phase: 'open' };
const SHOWN = new Date(2027, 2, 14, 12).getTime();
const PICKS = [new Date(2027, 3, 1, 0, 0), new Date(2027, 3, 1, 23, 59)].map(Number);

const onPick = jest.fn();
const onClose = jest.fn();
beforeEach(() => [onPick, onClose, mockDialog.open].forEach(mock => mock.mockReset()));

const picker = () => (
  <SessionContext value={SESSION}>
    <ToastProvider>
      <DayPicker title="First day" value="2027-03-14" onPick={onPick} onClose={() => onClose()} />
    </ToastProvider>
  </SessionContext>
);

if (Platform.OS === 'android') {
  test.each(PICKS)('the dialog opens once on the day, and gives the day of %d', async timestamp => {
    mockDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp, utcOffset: 0 });
    render(picker()).rerender(picker());

    await waitFor(() => expect(onPick.mock.calls).toEqual([['2027-04-01']]));
    expect(mockDialog.open.mock.calls).toMatchObject([[{ value: SHOWN }]]);
    expect(onClose).toHaveBeenCalled();
  });

  test('cancelling the dialog picks nothing', async () => {
    mockDialog.open.mockResolvedValue({ action: 'dismissedAction' });
    render(picker());
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(onPick).not.toHaveBeenCalled();
  });
} else {
  test.each(PICKS)('the calendar opens on the day, and gives the day of %d', timestamp => {
    render(picker());
    const calendar = screen.UNSAFE_getByProps({ displayIOS: 'inline', date: SHOWN });
    fireEvent(calendar, 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onPick.mock.calls).toEqual([['2027-04-01']]);
    expect(onClose).toHaveBeenCalled();
  });
}
