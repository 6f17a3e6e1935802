import { act } from '@testing-library/react-native';
import { AppState, BackHandler, TextInput, View } from 'react-native';

const backHandlers = new Set();
const appStateListeners = new Set();

function createSubscriber(listeners) {
  return (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

/** The native commands that the app sends to any text input. */
export const inputCommands = { setSelection: jest.fn(), focus: jest.fn() };

export function installNativeMocks() {
  // jest-expo mocks TextInput without setSelection, and View without getBoundingClientRect.
  Object.assign(TextInput.prototype, inputCommands);
  View.prototype.getBoundingClientRect = () => ({ right: 390, bottom: 52, height: 27 });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation(createSubscriber(backHandlers));
  jest.spyOn(AppState, 'addEventListener').mockImplementation(createSubscriber(appStateListeners));
}

/** Like Android, calls the newest handler first and stops at one that returns true. */
export async function pressHardwareBack() {
  await act(async () => [...backHandlers].reverse().some((handler) => handler()));
}

export async function changeAppState(appState) {
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
}
