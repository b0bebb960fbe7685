/** A true-or-false state that can be listened to, such as being connected or in the foreground. */
export const createSwitch = () => {
  const listeners = new Set();
  let isOn = true;
  return {
    isOn: () => isOn,
    turn: value => {
      isOn = value;
      listeners.forEach(listener => listener(isOn));
    },
    forgetListeners: () => listeners.clear(),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
