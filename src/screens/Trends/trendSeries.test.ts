import {
  applyAllDoses,
  buildQuickCheck,
  buildSoak,
  buildTest,
  buildWaterChange,
  NOW_MS,
} from '../../../test/builders';
import { LOW_SANITIZER_HIGH_PH } from '../../../test/scenarios';
import { buildTrendSeries, getWindowRecords } from './trendSeries';

function mapSeriesByTitle(records, getValue) {
  return Object.fromEntries(
    buildTrendSeries(records, 'chlorine').map((series) => [series.title, getValue(series)]),
  );
}

function listValues({ points }) {
  return points.map(({ value }) => value);
}

it('takes whole calendar days for the window, oldest first', () => {
  const records = [
    buildTest({ id: 'today' }),
    buildTest({ id: 'first-day', createdAt: new Date(2027, 0, 1, 0, 0).toISOString() }),
    buildTest({ id: 'day-before', createdAt: new Date(2026, 11, 31, 23, 59).toISOString() }),
  ];

  expect(getWindowRecords(records, 10, NOW_MS).map(({ id }) => id)).toEqual(['first-day', 'today']);
});

it('keeps chlorine and bromine in separate series', () => {
  const records = [buildTest(), buildTest({ settings: { sanitizer: 'bromine' } })];

  expect(mapSeriesByTitle(records, listValues)).toMatchObject({
    'Free chlorine': [4],
    'Total bromine': [9],
  });
});

it('adds a quick check to the sanitizer and pH series only', () => {
  const records = [buildTest(), buildQuickCheck({ values: LOW_SANITIZER_HIGH_PH })];

  expect(mapSeriesByTitle(records, listValues)).toEqual({
    'Saturation index': [-0.08],
    pH: [7.5, 8],
    'Total alkalinity': [80],
    'Free chlorine': [4, 1],
  });
});

it("rates each point against its own test's target", () => {
  const values = { alkalinity: 10 };
  const records = [
    buildTest({ values, settings: { sanitizer: 'bromine' } }),
    buildTest({ values }),
  ];

  const labels = mapSeriesByTitle(records, ({ points }) =>
    points.map((point) => point.statusLabel),
  );

  expect(labels['Total alkalinity']).toEqual(['OK', 'High']);
});

it('marks an applied dose only on the series that it changes', () => {
  const records = [applyAllDoses(buildSoak()), buildTest({ values: { ph: 8 } })];

  expect(mapSeriesByTitle(records, (series) => series.doseTimesMs)).toMatchObject({
    'Free chlorine': [NOW_MS, NOW_MS],
    pH: [],
  });
});

it('marks fresh fills and partial changes', () => {
  const records = [buildWaterChange(), buildTest(), buildWaterChange({ replacedFraction: 0.25 })];

  expect(mapSeriesByTitle(records, (series) => series.waterChangeTimesMs).pH).toHaveLength(2);
});
