import { getBathingStatus, MAX_BATHING_TEMP_F, type BathingHazard } from '../chemistry/bathing';
import type { MeasurementRecord } from '../storage/schemas/records';
import { formatReading, SANITIZER_NAMES } from './readings';
import type { Message } from './text';

export type VerdictExpiry =
  'timeout' | 'treated' | 'bathed' | 'water_changed' | 'sanitizer_changed' | 'superseded';

export interface Verdict extends Message {
  kind: 'safe' | 'unsafe' | 'expired';
}

const EXPIRY_MESSAGES: Record<VerdictExpiry, Message> = {
  timeout: { title: 'Test before you soak', body: 'These readings are over 12 hours old.' },
  treated: { title: 'Test before you soak', body: 'The water has been treated since this test.' },
  bathed: { title: 'Test before the next soak', body: 'A soak uses up sanitizer.' },
  water_changed: {
    title: 'Test before you soak',
    body: 'The water has been changed since this test.',
  },
  sanitizer_changed: {
    title: 'Test before you soak',
    body: 'You have changed sanitizer since this test.',
  },
  superseded: { title: 'An earlier test', body: 'There are newer readings than these.' },
};

export function formatVerdict(record: MeasurementRecord, expiry: VerdictExpiry | null): Verdict {
  if (expiry) return { kind: 'expired', ...EXPIRY_MESSAGES[expiry] };

  const { sanitizer, tempUnit } = record.settingsSnapshot;
  const sanitizerName = SANITIZER_NAMES[sanitizer];
  const maxTemperature = formatReading('temperature', MAX_BATHING_TEMP_F, tempUnit);
  const status = getBathingStatus(record, sanitizer);

  if (!status.isSafe) {
    const hazardMessages: Record<BathingHazard, string> = {
      sanitizer_low: `${sanitizerName} is too low to keep the water safe.`,
      sanitizer_high: `${sanitizerName} is too high for skin and eyes.`,
      ph_low: 'pH is too low for skin and eyes.',
      ph_high: 'pH is too high for the sanitizer to work well.',
      temperature_high: `The water is hotter than ${maxTemperature}.`,
    };
    const body = status.hazards.map((hazard) => hazardMessages[hazard]).join(' ');
    return { kind: 'unsafe', title: "Don't soak yet", body };
  }

  const reason = status.isTemperatureMeasured
    ? 'Sanitizer, pH and heat are safe.'
    : `Sanitizer and pH are safe, so go ahead if the water is ${maxTemperature} or less.`;
  const caution = status.isSanitizerAboveTarget
    ? ` ${sanitizerName} is above target: check the re-entry limit on its label.`
    : '';
  return { kind: 'safe', title: 'Ready to soak', body: reason + caution };
}
