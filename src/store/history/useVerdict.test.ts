import {
  applyAllDoses,
  buildBorateAddition,
  buildImportedRecord,
  buildPersistedData,
  buildQuickCheck,
  buildSoak,
  buildTest,
  buildTimestamp,
  buildWaterChange,
  HOUR_MS,
  MINUTE_MS,
} from '../../../test/builders';
import { selectEventExpiry } from './useVerdict';

const test = buildTest();
const ONE_HOUR_AGO = buildTimestamp(-HOUR_MS);

it('keeps the verdict of the newest test, whatever preceded it', () => {
  const records = [test, applyAllDoses(buildSoak({ createdAt: ONE_HOUR_AGO }))];

  expect(selectEventExpiry(buildPersistedData({ records }), test)).toBeNull();
});

it.each([
  ['test', buildTest(), 'superseded'],
  ['quick check', buildQuickCheck(), 'superseded'],
  ['imported test', buildImportedRecord(), 'superseded'],
  ['soak', buildSoak(), 'bathed'],
  ['addition', buildBorateAddition(), 'treated'],
  ['water change', buildWaterChange({ replacedFraction: 0.25 }), 'water_changed'],
])('expires the verdict after a newer %s', (_type, newerRecord, expectedExpiry) => {
  expect(selectEventExpiry(buildPersistedData({ records: [newerRecord, test] }), test)).toBe(
    expectedExpiry,
  );
});

it.each([
  ['an applied dose', applyAllDoses(buildTest({ values: { calcium: 10 } }))],
  ['an aeration step', buildTest({ aerationStartedAt: buildTimestamp() })],
  ['unreadable doses', buildTest({ hasMissingDoses: true })],
])('expires the verdict of a test with %s', (_name, record) => {
  expect(selectEventExpiry(buildPersistedData({ records: [record] }), record)).toBe('treated');
});

it('expires the verdict when the bromide of an earlier fill is applied after the test', () => {
  const fill = buildWaterChange({ createdAt: ONE_HOUR_AGO, settings: { sanitizer: 'bromine' } });
  const records = [test, applyAllDoses(fill, buildTimestamp(MINUTE_MS))];

  expect(selectEventExpiry(buildPersistedData({ records }), test)).toBe('treated');
});
