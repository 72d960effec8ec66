import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { applyAllDoses, buildDraft, buildTest } from '../test/builders';
import { createFakeServices } from '../test/fakes/fakeServices';
import { createFakeStorage } from '../test/fakes/fakeStorage';
import {
  expectNoText,
  expectTexts,
  pressButtons,
  renderApp,
  restartApp,
  stepValue,
} from '../test/renderApp';
import { buildDosedTest, buildItems, buildTimer } from '../test/storageHelpers';
import { App } from './App';

const SAVE_FAILED_TEXT = "Couldn't save – try again";

it('keeps the splash screen until the saved data has loaded', async () => {
  let resolveKeys;
  const services = createFakeServices();
  services.storage.getAllKeys = () => new Promise((resolve) => (resolveKeys = resolve));

  await render(<App services={services} />);
  expect(screen.getByLabelText('Opening Dropwise')).toBeOnTheScreen();
  expect(services.splashScreen.hideSplashScreen).not.toHaveBeenCalled();

  await act(() => resolveKeys([]));
  expect(services.splashScreen.hideSplashScreen).toHaveBeenCalledTimes(1);
});

describe('a failed save', () => {
  async function finishTestWithFailedSave() {
    const { storage } = await renderApp({ draft: buildDraft({ currentStep: 'cyanuricAcid' }) });
    storage.failWrites(true);
    await pressButtons(/^Resume test/, 'Next');
    return storage;
  }

  it('is shown and announced, and the test stays in memory', async () => {
    await finishTestWithFailedSave();

    expectTexts(SAVE_FAILED_TEXT, '−0.08');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(SAVE_FAILED_TEXT);
  });

  it('is still shown on another screen after a failed retry', async () => {
    await finishTestWithFailedSave();

    await pressButtons('Back', 'Retry');

    expectTexts(SAVE_FAILED_TEXT);
  });

  it('is cleared by a retry that stores the test', async () => {
    const storage = await finishTestWithFailedSave();
    storage.failWrites(false);

    await pressButtons('Retry');
    expectNoText(SAVE_FAILED_TEXT);

    await restartApp();
    expectTexts('−0.08');
  });
});

describe('corrupt data', () => {
  async function renderWithCorruptKey(key, overrides = {}) {
    const items = await buildItems({
      records: [applyAllDoses(buildDosedTest('test'))],
      ...overrides,
    });
    await renderApp(undefined, { storage: createFakeStorage({ ...items, [key]: '{"version' }) });
  }

  it('is reported until the message is dismissed', async () => {
    await renderWithCorruptKey('sessions:0');
    expectTexts(/Some saved data couldn't be read/);

    await pressButtons('OK');

    expectNoText(/Some saved data/);
  });

  it('in the settings opens Setup, even during a timer, and keeps the history', async () => {
    await renderWithCorruptKey('settings:0', { timer: buildTimer('test') });

    await stepValue('volume', 5);
    await pressButtons('Save');

    expectTexts('−0.08', 'Jets running');
  });

  it('in the doses gives no safe verdict and closes the plan', async () => {
    await renderWithCorruptKey('doses:0', {
      records: [applyAllDoses(buildTest({ values: { calcium: 10 } }))],
    });

    await pressButtons(/Test before you soak/, 'See dose plan');

    expectTexts('This plan is closed');
    expectNoText(/Nothing to add/);
  });

  it('in the doses is not presented on Results as needing no doses', async () => {
    await renderWithCorruptKey('doses:0');

    await pressButtons(/Test before you soak/);

    expectNoText('No doses needed');
  });
});

it('offers a way back to Home after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { keepAwake } = await renderApp({ records: [buildTest()] });
  keepAwake.setKeepAwake.mockImplementationOnce(() => {
    throw new Error('setKeepAwake failed');
  });
  await pressButtons('Start Test');
  consoleError.mockRestore();
  expectTexts('Something went wrong');

  await pressButtons('Back to Home');

  expectTexts('Ready to soak', 'Resume test');
});
