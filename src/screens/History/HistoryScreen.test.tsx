import { screen } from '@testing-library/react-native';
import {
  buildBorateAddition,
  buildQuickCheck,
  buildSoak,
  buildTest,
  buildTimestamp,
  buildWaterChange,
  DAY_MS,
  HOUR_MS,
} from '../../../test/builders';
import { expectTexts, invokeDeleteAction, pressButtons, renderApp } from '../../../test/renderApp';
import { UNBALANCED } from '../../../test/scenarios';
import { buildPastRecords, reloadData } from '../../../test/storageHelpers';

// The Vault's list and tabs set timeouts, which would otherwise fire outside `act`.
jest.useFakeTimers();

async function openHistory(records) {
  const services = await renderApp({ records });
  await pressButtons('Vault');
  return services;
}

function listRowLabels() {
  return screen.getAllByLabelText(/[AP]M · /).map((row) => row.props.accessibilityLabel);
}

const CHAIN = [
  buildTest({ id: 'retest', parentSessionId: 'parent' }),
  buildTest({ id: 'parent', values: UNBALANCED, createdAt: buildTimestamp(-HOUR_MS) }),
];

it('lists tests newest first with their date, mode, index and re-test number', async () => {
  await openHistory(CHAIN);

  expect(listRowLabels()).toEqual([
    'Today, 5:05 PM · Re-test 1 · Chlorine · Pro · index −0.08, Balanced',
    'Today, 4:05 PM · Chlorine · Pro · index −0.75, Corrosive',
  ]);
});

it('gives each month one heading', async () => {
  await openHistory(
    [0, 1, 20, 21].map((ageDays) => buildTest({ createdAt: buildTimestamp(-ageDays * DAY_MS) })),
  );

  expectTexts('January', 'December 2026');
});

it('lists the records of everyday care', async () => {
  await openHistory([buildQuickCheck(), buildSoak(), buildBorateAddition(), buildWaterChange()]);

  expectTexts(
    'Quick check · 4.0 ppm · pH 7.5',
    'Soak · 2 people · 30 min',
    'Addition · Borates at 50 ppm',
    'Fresh fill · 100% new water',
  );
});

it('mounts only the first rows of a long history', async () => {
  await openHistory(buildPastRecords(40));

  expect(listRowLabels().length).toBeLessThan(20);
});

describe('deleting', () => {
  it.each([
    ['Delete both tests', []],
    ['Delete only this test', [{ id: 'retest', parentSessionId: null }]],
    ['Cancel', [{ id: 'retest', parentSessionId: 'parent' }, { id: 'parent' }]],
  ])('a parent with "%s" leaves %j', async (answer, expectedRecords) => {
    const { storage } = await openHistory(CHAIN);

    await invokeDeleteAction(/^Today, 4:05 PM/);
    await pressButtons(answer);

    expect((await reloadData(storage)).records).toMatchObject(expectedRecords);
  });

  it('a soak restores the verdict that it had expired', async () => {
    await openHistory([buildSoak(), buildTest()]);

    await invokeDeleteAction(/Soak/);
    await pressButtons('Delete soak', 'Back');

    expectTexts('Ready to soak');
  });
});
