import { applyAllDoses, buildSoak, buildTest, buildWaterChange } from '../../test/builders';
import { LOW_SANITIZER, LOW_SANITIZER_HIGH_PH, UNBALANCED } from '../../test/scenarios';
import { formatAerationDuration, formatJetsInstruction, formatNextAction } from './jets';

function buildStalledTest(cause) {
  return buildTest({ advice: [{ kind: 'stalled', cause }] });
}

it('says to mix on low speed after an unintended_aeration stall', () => {
  expect(formatJetsInstruction(buildStalledTest('unintended_aeration')).title).toBe(
    'Jets on low, air off, cover open',
  );
});

it('extends aeration to several hours after a weak_aeration stall', () => {
  expect(formatAerationDuration(buildStalledTest('weak_aeration'))).toBe('several hours');
});

it.each([
  ['Time to re-test your water', buildTest({ values: LOW_SANITIZER })],
  ['Add the next dose, or re-test', buildTest({ values: LOW_SANITIZER_HIGH_PH })],
  ['Add the second half, or do a quick check', buildSoak()],
  ['Add the second half', buildWaterChange({ settings: { sanitizer: 'bromine' } })],
])('says "%s" after the first dose', (expectedText, record) => {
  expect(formatNextAction({ doses: record.doses.slice(1) })).toBe(expectedText);
});

it('offers no re-test while the required dose is pending', () => {
  expect(formatNextAction(buildTest({ values: UNBALANCED }))).toBe('Add the baking soda');
});

it('asks for a first test after the bromide reserve', () => {
  const fill = applyAllDoses(buildWaterChange({ settings: { sanitizer: 'bromine' } }));

  expect(formatNextAction(fill)).toBe('Time to test your water');
});
