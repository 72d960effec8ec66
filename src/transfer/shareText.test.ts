import { applyAllDoses, buildImportedRecord, buildSettings, buildTest } from '../../test/builders';
import { LOW_SANITIZER } from '../../test/scenarios';
import { formatShareText } from './shareText';

it('lists the volume at the time of the test, its readings, index and applied doses', () => {
  const test = applyAllDoses(buildTest({ values: LOW_SANITIZER, note: 'Private' }));

  expect(formatShareText(test, buildSettings({ volume: 900 })).split('\n')).toEqual([
    'Hot tub test, Jan 10, 2027, 5:05 PM',
    'Volume: 400 gal',
    'Sanitizer: Chlorine',
    '',
    'Temperature: 102 °F',
    'Free chlorine: 1.0 ppm',
    'Total alkalinity: 80 ppm',
    'pH: 7.5',
    'Calcium hardness: 200 ppm',
    'Cyanuric acid: 30 ppm',
    'Saturation index: −0.08 (Balanced)',
    '',
    'Added:',
    'Liquid chlorine 12.5%: 0.9 fl oz · 25 mL',
  ]);
});

it('omits a dose that was not applied', () => {
  expect(formatShareText(buildTest({ values: LOW_SANITIZER }), buildSettings())).toMatch(
    /Added: nothing$/,
  );
});

it('rounds a diluted borate level', () => {
  const test = buildTest({ boratePpm: 15.000000000000002 });

  expect(formatShareText(test, buildSettings())).toContain('Borates: 15 ppm');
});

it('omits what an imported test lacks', () => {
  const text = formatShareText(buildImportedRecord({ taPpm: null }), buildSettings());

  expect(text).not.toMatch(/alkalinity|index|Added/);
});
