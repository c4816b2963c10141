import {act, fireEvent, render, screen} from '@testing-library/react-native';

import App from '../../App';
import {createFakeServices} from '../../dev/createFakeServices';
import {loadSamples} from '../../dev/sampleData';

// Long enough for a storage write and a screen or dialog transition.
const SETTLE_MS = 50;

/** Advances the fake clock that `renderApp` installs. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function performAndSettle(performEvent) {
  await act(async () => {
    performEvent();
  });
  await advanceTime(SETTLE_MS);
}

/** Launches the whole app on stand-ins and fake timers. Pass `services` to relaunch on the same data. */
export async function renderApp({
  samples = [],
  services,
  ...serviceOptions
} = {}) {
  jest.useFakeTimers({now: Date.now()});
  const appServices = services ?? createFakeServices(serviceOptions);
  await loadSamples(appServices, samples);
  render(<App services={appServices} />);
  await advanceTime(0);
  await advanceTime(SETTLE_MS);
  return appServices;
}

export function relaunchApp(services) {
  screen.unmount();
  return renderApp({services});
}

/** Presses the last visible control with `name`, which is the one in an open dialog. */
export function press(name, role = 'button') {
  const control = screen.getAllByRole(role, {name}).at(-1);
  return performAndSettle(() => fireEvent.press(control));
}

export function typeText(label, text) {
  const input = screen.getByLabelText(label);
  return performAndSettle(() => fireEvent.changeText(input, text));
}

export function pressReturnKey(label) {
  const input = screen.getByLabelText(label);
  return performAndSettle(() => fireEvent(input, 'submitEditing'));
}

export function switchOutcome(service, outcome) {
  return performAndSettle(() => service.setOutcome(outcome));
}

export function openTab(name) {
  return press(name, 'tab');
}

export async function openTool(name) {
  await openTab('Tools');
  await press(name);
}
