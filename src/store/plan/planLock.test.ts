import {
  buildBorateAddition,
  buildDraft,
  buildImportedRecord,
  buildPersistedData,
  buildQuickCheck,
  buildSettings,
  buildSoak,
  buildTest,
  buildWaterChange,
} from '../../../test/builders';
import { openTestStore } from '../../../test/openTestStore';
import { LOW_SANITIZER } from '../../../test/scenarios';
import { recordAddition } from '../care/careThunks';
import { selectEventLock } from './planLock';

describe('the plan of a test', () => {
  const test = buildTest({ id: 'test', values: LOW_SANITIZER });

  function getLock(overrides) {
    return selectEventLock(buildPersistedData({ records: [test], ...overrides }), test);
  }

  it('is open while it is the newest record', () => {
    expect(getLock({ draft: buildDraft() })).toBeNull();
  });

  it.each([
    buildTest(),
    buildQuickCheck(),
    buildImportedRecord(),
    buildSoak(),
    buildBorateAddition(),
    buildWaterChange(),
  ])('is locked by a newer $type', (newerRecord) => {
    expect(getLock({ records: [newerRecord, test] })).toBe(newerRecord.type);
  });

  it('is locked during its re-test', () => {
    expect(getLock({ draft: buildDraft({ parentSessionId: 'test' }) })).toBe('retest_in_progress');
  });
});

describe('the bromide plan of a fill', () => {
  const settings = buildSettings({ sanitizer: 'bromine' });
  const fill = buildWaterChange({ settings });

  it.each([
    ['stays open after a test', buildTest({ settings }), null],
    ['is locked by the next fill', buildWaterChange({ settings }), 'water_change'],
  ])('%s', (_name, newerRecord, expectedLock) => {
    const state = buildPersistedData({ settings, records: [newerRecord, fill] });

    expect(selectEventLock(state, fill)).toBe(expectedLock);
  });

  it.each([
    ['stays open after an addition of', 'baking_soda', null],
    ['is locked by an addition of', 'sodium_bromide', 'addition'],
  ] as const)('%s %s', async (_name, chemical, expectedLock) => {
    const store = await openTestStore({ settings, records: [fill] });

    store.dispatch(recordAddition(chemical, 45));

    expect(selectEventLock(store.getState(), fill)).toBe(expectedLock);
  });
});
