import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '@/app/App';
import { createTestDevice } from './createTestDevice';

const appStateListeners = new Set();

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Effects run only when an `act` scope ends, and each round can start further work. */
export async function flushPendingWork() {
  for (let round = 0; round < 4; round += 1) {
    await advanceTime(20);
  }
}

function renderApp(device) {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  render(<App dependencies={device} />);
}

export async function launchOnDevice(device) {
  renderApp(device);
  await flushPendingWork();
  return device;
}

/** Takes the options of createTestDevice, and returns the device. */
export function launchApp(options) {
  return launchOnDevice(createTestDevice(options));
}

export async function relaunchApp(device) {
  screen.unmount();
  await launchOnDevice(device);
}

export async function changeAppState(appState) {
  act(() => appStateListeners.forEach((listener) => listener(appState)));
  await flushPendingWork();
}

/** Backgrounds the app and resumes it at the ISO datetime `instant`. */
export async function resumeAppAt(instant) {
  await changeAppState('background');
  jest.setSystemTime(Date.parse(instant));
  await changeAppState('active');
}
