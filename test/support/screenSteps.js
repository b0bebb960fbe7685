import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

export const expectText = async words => expect(await screen.findByText(words)).toBeOnTheScreen();

/** Waits until the backend's records of a type match `expected`. */
export const expectStored = (backend, type, expected, where = {}) =>
  waitFor(async () => expect(await backend.store.find(type, where)).toMatchObject(expected));

/** Taps a sheet's button, where the page behind it has one of the same name. */
export const tapInSheet = async (title, name) => {
  const nearestTo = node => within(node).queryByLabelText(name) ?? nearestTo(node.parent);
  const button = nearestTo(await screen.findByText(title));
  await act(async () => fireEvent.press(button));
};

export const setOnline = (phone, isOnline) => act(async () => phone.connection.turn(isOnline));
