import type { Advice } from '../chemistry/advice';
import { MAX_ESTIMATED_CYCLE_COUNT } from '../chemistry/cycleEstimate';
import type { IndexAdjustment } from '../chemistry/indexAdjustment';
import type { Settings } from '../chemistry/settings';
import type { StallCause } from '../chemistry/stall';
import { formatPercent } from './numbers';
import { formatReading, formatVolume, getShortReadingName, SANITIZER_NAMES } from './readings';
import type { Message } from './text';

const STALL_MESSAGES: Record<StallCause, Message> = {
  unintended_aeration: {
    title: 'Your jets may draw in air',
    body: 'Air raises pH and undoes the acid, so mix on low speed. If pH stays high, check the volume in Setup.',
  },
  weak_aeration: {
    title: 'Your air may be weak',
    body: 'pH has been slow to rise. Give it several hours with the air on, then re-test.',
  },
  alkalinity_undershoot: {
    title: 'Alkalinity moved less than it should',
    body: 'Before adding more, check the volume in Setup and the strength on the product label. Your spa may hold more water.',
  },
  alkalinity_overshoot: {
    title: 'Alkalinity moved more than it should',
    body: 'Before adding more, check the volume in Setup and the strength on the product label. Your spa may hold less water.',
  },
};

const INDEX_PARAMETER_NAMES = { alkalinity: 'alkalinity', ph: 'pH', calcium: 'calcium' };

function formatIndexAdjustment(
  { direction, change }: IndexAdjustment,
  settings: Settings,
): Message {
  const isLow = direction === 'increase';
  const title = isLow ? 'To bring the index up' : 'To bring the index down';
  if (change === null) {
    const remedy = isLow ? 'It rises as the water warms.' : 'Cooler or softer water lowers it.';
    return { title, body: `No reading has room left in its range. ${remedy}` };
  }
  const name = INDEX_PARAMETER_NAMES[change.parameter];
  const value = formatReading(change.parameter, change.targetValue, settings.tempUnit);
  return {
    title,
    body: `Keep ${name} near ${value}, which is still in its range.`,
  };
}

export function formatAdvice(advice: Advice, settings: Settings): Message {
  switch (advice.kind) {
    case 'sanitizer_high':
      return {
        title: `${SANITIZER_NAMES[settings.sanitizer]} is high`,
        body: 'Leave the cover open and wait. It falls on its own.',
      };
    case 'combined_chlorine_high':
      return {
        title: 'Combined chlorine is high',
        body: 'Free chlorine near 10 ppm clears it. Leave the cover open, then re-test. Non-chlorine shock (MPS) also reads this way for about 12 hours.',
      };
    case 'cya_low':
      return {
        title: 'Cyanuric acid is low',
        body: "There's no need to add any. The CDC advises against it in hot tubs.",
      };
    case 'readings_inconsistent':
      return {
        title: 'Check your readings',
        body: "Alkalinity is too low for this pH, cyanuric acid and borate level, so acid isn't safe. Test again, and check the borates in Care.",
      };
    case 'ph_needs_full_test':
      return {
        title: 'pH needs a full test',
        body: "Alkalinity comes before pH, and a quick check doesn't measure it.",
      };
    case 'replace_water': {
      const volume = formatVolume(settings.volume * advice.fraction, settings.volumeUnit);
      return {
        title: `${getShortReadingName(advice.parameter, settings.sanitizer)} is high`,
        body: `No product lowers it. Replace about ${formatPercent(advice.fraction)} of the water (${volume}).`,
      };
    }
    case 'many_cycles':
      return {
        title:
          advice.cycleCount >= MAX_ESTIMATED_CYCLE_COUNT
            ? `Alkalinity needs ${advice.cycleCount} rounds or more`
            : `Alkalinity needs about ${advice.cycleCount} rounds`,
        body: 'Small steps keep the water safe. You can spread them over several days.',
      };
    case 'stalled':
      return STALL_MESSAGES[advice.cause];
    case 'adjust_index':
      return formatIndexAdjustment(advice, settings);
  }
}
