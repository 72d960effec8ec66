import {
  buildDraft,
  buildQuickCheck,
  buildTest,
  buildTimestamp,
  HOUR_MS,
  MINUTE_MS,
} from '../../test/builders';
import { LOW_SANITIZER, UNBALANCED } from '../../test/scenarios';
import { INJECTED_ERROR_MESSAGE } from '../support/AppDriver';
import {
  advanceTimeAndExpectText,
  chooseOption,
  createStateOpener,
  failStorageMethod,
  openHistory,
  openPlan,
  openResults,
  openSample,
  openWizard,
  scrollToText,
  STATUS_CARD,
  TREATED_TEST,
  type StateOpener,
} from './openers';

const retestDraft = { values: UNBALANCED, parentSessionId: TREATED_TEST.id, confirmedSteps: [] };

function openRetest(currentStep: string, ...buttonNames: string[]) {
  return createStateOpener(
    { data: { records: [TREATED_TEST], draft: buildDraft({ ...retestDraft, currentStep }) } },
    /Resume test/,
    ...buttonNames,
  );
}

const failRendering: StateOpener = (app) =>
  app.page.evaluate((message) => {
    const { toFixed } = Number.prototype;
    // Setup formats a whole number. The renderer formats colors with decimals, and must keep working.
    Number.prototype.toFixed = function (digitCount) {
      if (digitCount === 0) throw new Error(message);
      return toFixed.call(this, digitCount);
    };
  }, INJECTED_ERROR_MESSAGE);

const openWithPendingStorage: StateOpener = async (app) => {
  await app.page.addInitScript(() => {
    IDBFactory.prototype.open = () => ({});
  });
  await app.page.goto('/?production');
  await app.page.getByRole('progressbar').waitFor();
};

/** The states of App, Setup, Home, the Test Wizard, Results and About. */
export const TESTING_STATES: Record<string, StateOpener> = {
  'app-launch': openWithPendingStorage,
  'app-error': openHistory([], failRendering, 'Setup', (app) => app.expectText('Back to Home')),
  'app-save-failed': openHistory([], failStorageMethod('put'), 'Start Test'),
  'app-unreadable': createStateOpener({ data: {}, items: { 'sessions:0': '{"version":1,' } }),
  'app-about': openHistory([], 'About'),

  'setup-first-launch': createStateOpener({}),
  'setup-invalid-gallons': createStateOpener({}, 'Save'),
  'setup-invalid-liters': createStateOpener({}, chooseOption('Liters'), 'Save'),
  'setup-estimate': createStateOpener({}, 'Not sure?'),
  'setup-editing': openHistory([], 'Setup', chooseOption('Liters')),
  'setup-bromine-granular': openHistory(
    [],
    'Setup',
    chooseOption('Bromine'),
    chooseOption('Granular'),
    scrollToText('Mode'),
  ),
  'setup-more-options': openHistory(
    [],
    'Setup',
    /More options/,
    chooseOption(/Household bleach/, 'checkbox'),
    scrollToText('Bleach strength'),
  ),
  'setup-unsaved': openHistory([], 'Setup', chooseOption('Liters'), 'Back'),

  'home-no-tests': openHistory([]),
  'home-ready': openSample(),
  'home-open-plan': openHistory([buildTest({ values: UNBALANCED })]),
  'home-expired-estimate': openHistory([
    buildTest({ settings: { surface: 'basic' }, createdAt: buildTimestamp(-20 * HOUR_MS) }),
  ]),
  'home-future-date': openHistory([buildTest({ createdAt: buildTimestamp(48 * HOUR_MS) })]),
  'home-plan-closed': createStateOpener({
    data: { records: [buildTest({ values: UNBALANCED, settings: { volume: 800 } })] },
  }),
  'home-resume': createStateOpener({ data: { draft: buildDraft({ currentStep: 'alkalinity' }) } }),
  'home-timer-running': openPlan({ values: UNBALANCED }, 'Start jets timer', 'Home'),
  'home-timer-ended': openPlan(
    { values: LOW_SANITIZER },
    'Start jets timer',
    'Home',
    advanceTimeAndExpectText(46 * MINUTE_MS, 'Jets timer finished'),
  ),

  'wizard-temperature': openWizard({}),
  'wizard-chlorine': openWizard({ currentStep: 'sanitizer', values: UNBALANCED }),
  'wizard-combined': openWizard({
    currentStep: 'combinedChlorine',
    settings: { isCombinedChlorineTested: true },
  }),
  'wizard-alkalinity': openWizard({ currentStep: 'alkalinity', values: { alkalinity: 12 } }),
  'wizard-ph': openWizard({ currentStep: 'ph', values: UNBALANCED }),
  'wizard-calcium-limit': openWizard({ currentStep: 'calcium', values: { calcium: 100 } }),
  'wizard-cya': openWizard({ currentStep: 'cyanuricAcid', values: { cyanuricAcid: 100 } }),
  'wizard-bromine-limit': openWizard({
    currentStep: 'sanitizer',
    values: { sanitizer: 150 },
    settings: { sanitizer: 'bromine' },
  }),
  'wizard-celsius-limit': openWizard({ values: { temperature: 43 }, settings: { tempUnit: 'C' } }),
  'wizard-help': openWizard({ currentStep: 'alkalinity' }, 'Help'),
  'wizard-zero-drops': openWizard({ currentStep: 'alkalinity', values: { alkalinity: 0 } }, 'Next'),
  'wizard-stale': openWizard({ createdAt: buildTimestamp(-14 * HOUR_MS) }),
  'wizard-retest': openRetest('calcium'),
  'wizard-retest-ph': openRetest('ph'),
  'wizard-retest-question': openRetest('cyanuricAcid', 'Next'),

  'results-corrosive': openResults({ values: UNBALANCED }),
  'results-slightly-corrosive': openResults({ settings: { surface: 'basic' } }),
  'results-balanced': openResults({}),
  'results-slightly-scaling': openResults({ values: { ph: 7.8 } }),
  'results-scaling': openResults({
    values: { ph: 8.2, alkalinity: 20, sanitizer: 24, temperature: 106 },
  }),
  'results-off-scale': openResults({ values: { alkalinity: 1 } }),
  'results-changes': openHistory(
    [buildTest({ parentSessionId: TREATED_TEST.id }), TREATED_TEST],
    STATUS_CARD,
  ),
  'results-quick-check': openHistory([buildQuickCheck()], STATUS_CARD),
  'results-correction': openResults({ values: UNBALANCED }, /^Alkalinity/),
};
