import { buildReadings } from '../../test/builders';
import { getBathingStatus } from './bathing';

it.each([
  ['chlorine', { sanitizerPpm: 3, ph: 7.2 }],
  ['chlorine', { sanitizerPpm: 10, ph: 7.8, tempF: 104 }],
  ['bromine', { sanitizerPpm: 4 }],
  ['bromine', { sanitizerPpm: 8 }],
])('accepts %s water at the limits %j', (sanitizer, overrides) => {
  expect(getBathingStatus(buildReadings(overrides), sanitizer).isSafe).toBe(true);
});

it.each([
  [['sanitizer_low'], 'chlorine', { sanitizerPpm: 2.8 }],
  [['sanitizer_high'], 'chlorine', { sanitizerPpm: 10.2 }],
  [['sanitizer_low'], 'bromine', { sanitizerPpm: 3.6 }],
  [['sanitizer_high'], 'bromine', { sanitizerPpm: 8.1 }],
  [['ph_low'], 'chlorine', { ph: 7.1 }],
  [['ph_high'], 'chlorine', { ph: 7.9 }],
  [['sanitizer_low', 'temperature_high'], 'chlorine', { sanitizerPpm: 0, tempF: 105 }],
])('reports %j for %s water at %j', (hazards, sanitizer, overrides) => {
  expect(getBathingStatus(buildReadings(overrides), sanitizer)).toMatchObject({
    isSafe: false,
    hazards,
  });
});

it('flags safe water whose sanitizer is above target', () => {
  const status = getBathingStatus(buildReadings({ sanitizerPpm: 7 }), 'chlorine');

  expect(status).toMatchObject({ isSafe: true, isSanitizerAboveTarget: true });
});

it('flags a verdict made without a temperature', () => {
  const status = getBathingStatus({ sanitizerPpm: 4, ph: 7.5 }, 'chlorine');

  expect(status).toMatchObject({ isSafe: true, isTemperatureMeasured: false });
});
