import {
  applyAllDoses,
  buildBorateAddition,
  buildPersistedData,
  buildSettings,
  buildSoak,
  buildTest,
} from '../../../test/builders';
import { LOW_SANITIZER } from '../../../test/scenarios';
import { selectChangedInput } from './changedInput';

function getChangedInput(record, settings, olderRecords = []) {
  const records = [record, ...olderRecords];
  return selectChangedInput(
    buildPersistedData({ settings: buildSettings(settings), records }),
    record,
  );
}

it.each([
  [{ volume: 300 }, 'setup_changed'],
  [{ chlorineStrength: 10 }, 'setup_changed'],
  [{ sanitizer: 'bromine' }, 'sanitizer_changed'],
  [{ acidStrength: 14.5 }, null],
  [{ volumeUnit: 'L', tempUnit: 'C', surface: 'basic', fcSampleMl: 25 }, null],
])('reports %j as %s for a pending chlorine dose', (settings, expectedInput) => {
  expect(getChangedInput(buildTest({ values: LOW_SANITIZER }), settings)).toBe(expectedInput);
  expect(getChangedInput(buildSoak(), settings)).toBe(expectedInput);
});

it('ignores a changed volume when no dose is pending', () => {
  expect(getChangedInput(applyAllDoses(buildSoak()), { volume: 300 })).toBeNull();
});

it.each([
  ['acid', { ph: 8 }, 'borates_changed'],
  ['chlorine', LOW_SANITIZER, null],
])('checks the borate level for pending %s', (_name, values, expectedInput) => {
  expect(getChangedInput(buildTest({ values }), {}, [buildBorateAddition()])).toBe(expectedInput);
});
