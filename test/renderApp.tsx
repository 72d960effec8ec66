import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';
import { App } from '../src/App';
import { buildPersistedData } from './builders';
import { createFakeServices } from './fakes/fakeServices';
import { seedStorage } from './fakes/fakeStorage';

/** Longer than the double-tap interval. */
const TIME_PER_PRESS_MS = 1000;

jest.spyOn(BackHandler, 'addEventListener');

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
  for (const name of names) {
    await pressElement(screen.getByRole('button', { name, disabled: false }));
  }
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

/** Presses Android's back button, which reaches an open sheet before the navigator. */
export async function pressHardwareBack() {
  const [sheet] = screen.root.queryAll(({ type }) => type === 'Modal');
  const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;
  await (sheet ? fireEvent(sheet, 'requestClose') : act(handleBackPress));
}

export async function returnToForeground() {
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  await act(() => handleAppState('active'));
}

/** Invokes the screen reader's Delete action on the History row `name`. */
export async function invokeDeleteAction(name) {
  const row = screen.getByRole('button', { name });
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** Returns the queries for the dose card titled `name`. */
export function getCard(name) {
  return within(screen.getByLabelText(name));
}

/** Asserts that the focused screen shows each of `texts` exactly once. */
export function expectTexts(...texts) {
  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text) {
  expect(screen.queryAllByText(text)).toHaveLength(0);
}

/**
 * Returns those of `texts`, on any mounted screen, that `runAction` re-renders. An element receives
 * a new props object whenever its component renders.
 */
export async function listRerenderedTexts(texts, runAction) {
  const getProps = (text) => screen.getByText(text, { hidden: true }).props;
  const previousProps = texts.map(getProps);
  await runAction();
  return texts.filter((text, index) => getProps(text) !== previousProps[index]);
}
