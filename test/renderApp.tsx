import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { buildPersistedData } from './builders';
import { createFakeServices } from './fakes/fakeServices';
import { seedStorage } from './fakes/fakeStorage';

/** Longer than the double-tap interval. */
const TIME_PER_PRESS_MS = 1000;

let currentServices;

async function mountApp() {
  await render(<App services={currentServices} />);
  await screen.findAllByRole('button');
}

/**
 * Renders the whole app with fake services, and returns them. `data` holds overrides of
 * `buildPersistedData`; without it the app starts as a fresh install.
 */
export async function renderApp(data = undefined, serviceOverrides = {}) {
  currentServices = createFakeServices(serviceOverrides);
  if (data) await seedStorage(currentServices.storage, buildPersistedData(data));
  await mountApp();
  return currentServices;
}

/** Unmounts the app and launches it again on the same services. */
export async function restartApp() {
  await screen.unmount();
  await mountApp();
}

export async function advanceTime(durationMs) {
  await act(() => currentServices.clock.advanceTime(durationMs));
}

/** Presses `element` with no time passing, as the second tap of a double tap does. */
export async function pressImmediately(element) {
  await fireEvent.press(element, { nativeEvent: { pageX: 0, pageY: 0 } });
}

export async function pressElement(element) {
  await advanceTime(TIME_PER_PRESS_MS);
  await pressImmediately(element);
}

export async function pressButtons(...names) {
  for (const name of names)
    await pressElement(screen.getByRole('button', { name, disabled: false }));
}

export async function chooseOption(name, role = 'radio') {
  await pressElement(screen.getByRole(role, { name }));
}

/** Presses the + key of a field `pressCount` times, or its − key for a negative count. */
export async function stepValue(fieldName, pressCount) {
  const key = screen.getByLabelText(`${pressCount < 0 ? 'Decrease' : 'Increase'} ${fieldName}`);
  for (let index = 0; index < Math.abs(pressCount); index += 1) await pressImmediately(key);
}

/** Completes wizard steps, given as press counts by field name. */
export async function enterSteps(pressCounts) {
  for (const [fieldName, pressCount] of Object.entries(pressCounts)) {
    await stepValue(fieldName, pressCount);
    await pressButtons('Next');
  }
}
