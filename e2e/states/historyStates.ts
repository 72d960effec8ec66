import {
  applyAllDoses,
  buildPastTest,
  buildSoak,
  buildTest,
  buildTimestamp,
  buildWaterChange,
  DAY_MS,
  MINUTE_MS,
} from '../../test/builders';
import { swipeLeft } from '../support/swipeLeft';
import {
  advanceTimeAndExpectText,
  chooseOption,
  openHistory,
  openSample,
  scrollToText,
  type StateOpener,
} from './openers';

const openTrendsTab = chooseOption('Trends', 'tab');
const PARENT_ROW = /^Today.*2 doses/;
const DICHLOR = { dichlorPhase: 'dichlor' };

const swipeParentRow: StateOpener = (app) =>
  swipeLeft(app.page.getByRole('button', { name: PARENT_ROW }));

function typeNote(text: string): StateOpener {
  return (app) => app.page.getByRole('textbox').fill(text);
}

/** The states of the Vault, Session Detail and Care. */
export const HISTORY_STATES: Record<string, StateOpener> = {
  'vault-empty': openHistory([], 'Vault'),
  'vault-list': openSample('Vault', (app) => app.expectText('December 2026')),
  'vault-swiped': openSample('Vault', swipeParentRow),
  'vault-delete': openSample('Vault', /Soak/, 'Delete'),
  'vault-delete-retests': openSample('Vault', PARENT_ROW, 'Delete'),

  'trends-one-test': openHistory([buildTest()], 'Vault', openTrendsTab),
  'trends-empty-window': openHistory(
    [buildPastTest(40), buildPastTest(50)],
    'Vault',
    openTrendsTab,
  ),
  'trends-10-days': openSample('Vault', openTrendsTab, chooseOption('10 days')),
  'trends-30-days-selected': openSample('Vault', openTrendsTab, (app) =>
    app.page.getByRole('img', { name: /^Saturation/ }).click(),
  ),
  'trends-90-days': openSample('Vault', openTrendsTab, chooseOption('90 days')),
  'trends-off-scale': openHistory(
    [buildTest(), buildPastTest(1), buildPastTest(2, { values: { alkalinity: 0 } })],
    'Vault',
    openTrendsTab,
  ),
  'trends-mixed': openHistory(
    [1, 3, 8, 12].map((ageDays) =>
      buildPastTest(ageDays, {
        values: { sanitizer: ageDays + 2 },
        settings: { sanitizer: ageDays < 5 ? 'bromine' : 'chlorine' },
      }),
    ),
    'Vault',
    openTrendsTab,
    scrollToText('Total bromine'),
  ),

  'detail-doses': openSample('Vault', PARENT_ROW),
  'detail-links': openSample('Vault', PARENT_ROW, scrollToText('Re-tests')),
  'detail-no-doses': openHistory(
    [buildTest({ settings: { surface: 'basic' }, note: 'New filter today.' })],
    'Vault',
    /^Today/,
  ),
  'detail-soak': openSample('Vault', /Soak/),
  'detail-note': openSample(
    'Vault',
    PARENT_ROW,
    /Add a note/,
    typeNote('A little cloudy after the party.'),
  ),
  'detail-note-full': openSample(
    'Vault',
    PARENT_ROW,
    /Add a note/,
    typeNote('Very long note here. '.repeat(30)),
  ),

  'care-no-fill': openHistory([], 'Care'),
  'care-filled': openSample('Care'),
  'care-drain-due': openHistory(
    [buildWaterChange({ createdAt: buildTimestamp(-91 * DAY_MS) })],
    'Care',
  ),
  'care-dichlor-switch': openHistory([buildTest({ settings: DICHLOR })], 'Care'),
  'care-dichlor-estimate': openHistory(
    [applyAllDoses(buildSoak({ settings: DICHLOR }))],
    'Care',
    scrollToText('Cyanuric acid'),
  ),
  'care-borates': openHistory([], 'Care', /Borates/),
  'care-soak': openSample('Care', /After a soak/),
  'care-soak-needs-check': openHistory([], 'Care', /After a soak/),
  'care-soak-dose': openSample(
    'Care',
    /After a soak/,
    (app) => app.stepValue('people', 6),
    'See dose',
  ),
  'care-soak-saved': openSample('Care', /After a soak/, 'See dose', scrollToText('Soak saved')),
  'care-soak-ended': openSample(
    'Care',
    /After a soak/,
    'See dose',
    'Start jets timer',
    advanceTimeAndExpectText(46 * MINUTE_MS, '0:00'),
  ),
  'care-addition': openHistory([], 'Care', /Log an addition/),
  'care-addition-amount': openHistory([], 'Care', /Log an addition/, /Dichlor/),
  'care-water-change': openHistory([], 'Care', 'I changed the water', chooseOption('Partial')),
  'care-partial-saved': openHistory(
    [],
    'Care',
    'I changed the water',
    chooseOption('Partial'),
    'Save',
  ),
  'care-change-repeated': openHistory([buildWaterChange()], 'Care', 'I changed the water', 'Save'),
  'care-change-earlier': openHistory(
    [buildPastTest(1, { settings: { sanitizer: 'bromine' } })],
    'Care',
    'I changed the water',
    (app) => app.stepValue('days ago', 2),
  ),
  'care-fresh-fill': openHistory(
    [buildPastTest(1, { settings: { sanitizer: 'bromine' } })],
    'Care',
    'I changed the water',
    'Save',
  ),
  'care-reminders-off': openSample('Care', /Reminders/),
  'care-reminders': openSample(
    'Care',
    /Reminders/,
    chooseOption(/Test the water/, 'checkbox'),
    chooseOption(/Drain/, 'checkbox'),
  ),
};
