import { buildTest, buildTimestamp, HOUR_MS, MINUTE_MS } from '../../test/builders';
import {
  HIGH_ALKALINITY,
  HIGH_ALKALINITY_LOW_PH,
  LOW_SANITIZER,
  LOW_SANITIZER_HIGH_PH,
  UNBALANCED,
} from '../../test/scenarios';
import {
  advanceTimeAndExpectText,
  chooseOption,
  createStateOpener,
  openHistory,
  openPlan,
  scrollToText,
  STATUS_CARD,
  TREATED_TEST,
  type StateOpener,
} from './openers';

function openTimerWithNotifications(mode: string, ...buttonNames: string[]) {
  const data = { records: [buildTest({ values: LOW_SANITIZER })] };
  const waitForStatus: StateOpener = (app) => app.expectText(/alert/);
  return createStateOpener(
    { data, query: `notifications=${mode}` },
    /Open dose plan/,
    'Start jets timer',
    waitForStatus,
    ...buttonNames,
  );
}

/** The states of the Dose Plan and the Jets Timer. */
export const TREATMENT_STATES: Record<string, StateOpener> = {
  'plan-required': openPlan({ values: UNBALANCED }),
  'plan-queued-deferred': openPlan({ values: UNBALANCED }, scrollToText('Soda ash')),
  'plan-unavailable': openPlan(
    { values: UNBALANCED },
    "I don't have any",
    scrollToText('Baking soda'),
  ),
  'plan-liquid': openPlan({ values: LOW_SANITIZER }),
  'plan-granular-liters': openPlan({
    values: LOW_SANITIZER_HIGH_PH,
    settings: { doseFormat: 'granular', volumeUnit: 'L', sanitizer: 'bromine' },
  }),
  'plan-cups': openPlan({ values: { calcium: 3 }, settings: { volume: 2000 } }),
  'plan-capped': openPlan({ values: HIGH_ALKALINITY, settings: { volume: 300 } }),
  'plan-aeration-blocked': openPlan({ values: HIGH_ALKALINITY_LOW_PH }),
  'plan-no-dose-needed': openPlan({
    values: { sanitizer: 5 },
    settings: { volume: 50, doseFormat: 'granular' },
  }),
  'plan-advice-only': openPlan({ values: { sanitizer: 16, calcium: 40 } }),
  'plan-stalled': openPlan({
    values: { ph: 8 },
    advice: [{ kind: 'stalled', cause: 'unintended_aeration' }],
  }),
  'plan-nothing-to-add': openPlan({}),
  'plan-finished': openHistory(
    [buildTest({ parentSessionId: TREATED_TEST.id }), TREATED_TEST],
    STATUS_CARD,
    'See dose plan',
  ),
  'plan-added-waiting': openPlan({ values: LOW_SANITIZER_HIGH_PH }, 'Start jets timer', 'Back'),
  'plan-all-added': openPlan({ values: LOW_SANITIZER }, 'Start jets timer', 'Back'),
  'plan-change-amount': openPlan(
    { values: UNBALANCED },
    'Start jets timer',
    'Back',
    'Change amount',
  ),
  'plan-skipped': openPlan({ values: LOW_SANITIZER_HIGH_PH }, 'Skip'),
  'plan-which-added': openPlan(
    { values: LOW_SANITIZER_HIGH_PH },
    'Done, re-test',
    chooseOption(/Liquid chlorine/, 'checkbox'),
  ),
  'plan-setup-changed': createStateOpener(
    { data: { records: [buildTest({ values: UNBALANCED, settings: { volume: 800 } })] } },
    /Dose plan closed/,
  ),
  'plan-read-only': openPlan({ values: UNBALANCED, createdAt: buildTimestamp(-13 * HOUR_MS) }),

  'timer-air-off': openPlan(
    { values: UNBALANCED },
    'Start jets timer',
    advanceTimeAndExpectText(4 * MINUTE_MS, '41:00'),
  ),
  'timer-air-on': openPlan(
    { values: HIGH_ALKALINITY_LOW_PH },
    'Start jets timer',
    advanceTimeAndExpectText(12.75 * MINUTE_MS, '32:15'),
  ),
  'timer-next-dose': openPlan(
    { values: UNBALANCED },
    'Start jets timer',
    advanceTimeAndExpectText(11 * MINUTE_MS, 'You can add it now'),
  ),
  'timer-ended': openPlan(
    { values: LOW_SANITIZER },
    'Start jets timer',
    advanceTimeAndExpectText(46 * MINUTE_MS, '0:00'),
  ),
  'timer-denied-prompt': openTimerWithNotifications('denied'),
  'timer-denied': openTimerWithNotifications('denied', 'Not now'),
  'timer-late': openTimerWithNotifications('inexact', 'Not now'),
  'timer-failed': openTimerWithNotifications('failing'),
  'timer-stop': openPlan({ values: UNBALANCED }, 'Start jets timer', 'Stop'),
  'plan-recent-dose': openPlan(
    { values: LOW_SANITIZER },
    'Start jets timer',
    'Stop',
    'Stop timer',
    'Done, re-test',
  ),
  'timer-early-retest': openPlan({ values: UNBALANCED }, 'Start jets timer', 'Done, re-test'),
};
