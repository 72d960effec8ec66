import type { Settings } from '../../chemistry/settings';
import type { TestStep } from '../../chemistry/testSteps';
import type { SampleColorName } from '../../components/TestTube';

export interface SampleAppearance {
  label: string;
  color: SampleColorName;
  hasDot?: boolean;
}

export interface StepGuide {
  /** Text between asterisks is bold. */
  instructions: string[];
  endPoint: { before: SampleAppearance; after: SampleAppearance } | null;
  tips: string[];
}

const PINK_TO_CLEAR = {
  before: { label: 'Pink', color: 'pink' },
  after: { label: 'Clear', color: 'clear' },
} as const;

const DROPPER_TIP = 'Hold the bottle upright over the tube, and swirl after each drop.';

export function getStepGuide(step: TestStep, settings: Settings): StepGuide {
  switch (step) {
    case 'temperature':
      return {
        instructions: [
          "Read your spa's display.",
          'Take a sample at *elbow depth*, away from the jets.',
        ],
        endPoint: null,
        tips: [
          'Rinse the tubes with spa water before each test.',
          'Use the temperature the water is now, not the one you set.',
        ],
      };
    case 'sanitizer': {
      const isBromineKit = settings.sanitizer === 'bromine' && settings.bromineKit === 'k2106';
      return {
        instructions: [
          `Fill the large tube to *${settings.fcSampleMl} mL*.`,
          'Mix in 2 dippers of *R-0870*.',
          `Count drops of *${isBromineKit ? 'R-0872' : 'R-0871'}*.`,
        ],
        endPoint: PINK_TO_CLEAR,
        tips: [
          'Pink that flashes and fades means very high, not zero. Add more powder, or dilute the sample.',
          'If it never turns pink, leave the count at 0.',
          DROPPER_TIP,
        ],
      };
    }
    case 'combinedChlorine':
      return {
        instructions: [
          `Keep the same *${settings.fcSampleMl} mL* sample.`,
          'Mix in 5 drops of *R-0003*.',
          'If it turns pink again, count drops of *R-0871*.',
        ],
        endPoint: PINK_TO_CLEAR,
        tips: [
          'If it stays clear, leave the count at 0.',
          'Non-chlorine shock (MPS) reads as combined chlorine for about 12 hours.',
        ],
      };
    case 'alkalinity':
      return {
        instructions: [
          'Rinse, and fill to *25 mL*.',
          'Mix in 2 drops of *R-0007*.',
          'Mix in 5 drops of *R-0008*.',
          'Count drops of *R-0009*.',
        ],
        endPoint: {
          before: { label: 'Green', color: 'green' },
          after: { label: 'Red', color: 'red' },
        },
        tips: [
          'With high sanitizer it goes from blue to yellow. Count the same way.',
          'Red before the first drop means 0.',
          'Wipe the dropper tip with a damp cloth, so that the drops are full size.',
        ],
      };
    case 'ph':
      return {
        instructions: [
          'Rinse, and fill to *44 mL*.',
          'Add 5 drops of *R-0004*.',
          'Cap, invert, match color.',
        ],
        endPoint: null,
        tips: [
          'Match against the colors on your kit, not this screen, in front of something white.',
          'Sanitizer over 10 ppm makes pH read higher than it is.',
        ],
      };
    case 'calcium':
      return {
        instructions: [
          'Rinse, and fill to *25 mL*.',
          'Mix in 20 drops of *R-0010*.',
          'Mix in 5 drops of *R-0011L*.',
          'Count drops of *R-0012*.',
        ],
        endPoint: {
          before: { label: 'Red', color: 'red' },
          after: { label: 'Blue', color: 'blue' },
        },
        tips: [
          'Purple means metals in the water. Start again with 5 drops of R-0012 first, and include them in your count.',
          DROPPER_TIP,
        ],
      };
    case 'cyanuricAcid':
      return {
        instructions: [
          'Fill the bottle to *7 mL* with cooled water.',
          'Add *R-0013* to *14 mL*, and mix for 30 seconds.',
          'Pour into the small tube until the black dot vanishes. Read the scale.',
        ],
        endPoint: {
          before: { label: 'Dot', color: 'cloudy', hasDot: true },
          after: { label: 'No dot', color: 'cloudy' },
        },
        tips: [
          'The scale starts at 30. If the tube is full and you still see the dot, choose 20 if the sample is cloudy, or 0 if it is clear.',
          'Look straight down into the tube.',
        ],
      };
  }
}
