import { buildSettings } from '../../test/builders';
import { formatAdvice } from './advice';

it.each([
  [{ kind: 'sanitizer_high' }, /cover open and wait/],
  [{ kind: 'combined_chlorine_high' }, /10 ppm.*cover open/],
  [{ kind: 'cya_low' }, /no need to add any/],
  [{ kind: 'many_cycles', cycleCount: 8 }, /about 8 rounds.*several days/],
  [{ kind: 'many_cycles', cycleCount: 30 }, /30 rounds or more/],
  [{ kind: 'stalled', cause: 'unintended_aeration' }, /draw in air.*low speed/],
  [{ kind: 'stalled', cause: 'weak_aeration' }, /several hours.*re-test/],
  [{ kind: 'stalled', cause: 'alkalinity_undershoot' }, /volume.*strength.*more water/],
  [{ kind: 'stalled', cause: 'alkalinity_overshoot' }, /volume.*strength.*less water/],
  [
    { kind: 'adjust_index', direction: 'increase', change: { parameter: 'ph', targetValue: 7.6 } },
    /index up.*pH near 7\.6/,
  ],
  [{ kind: 'adjust_index', direction: 'decrease', change: null }, /index down.*Cooler/],
])('gives the remedy for %j', (advice, expectedText) => {
  const { title, body } = formatAdvice(advice, buildSettings());

  expect(`${title} ${body}`).toMatch(expectedText);
});

it("gives the share of water to replace, and its volume in the owner's unit", () => {
  const advice = { kind: 'replace_water', parameter: 'cyanuricAcid', fraction: 0.5 };

  expect(formatAdvice(advice, buildSettings({ volumeUnit: 'L' })).body).toContain(
    '50% of the water (757 L)',
  );
});
