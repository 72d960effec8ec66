import { HISTORY_STATES } from './historyStates';
import { TESTING_STATES } from './testingStates';
import { TRANSFER_STATES } from './transferStates';
import { TREATMENT_STATES } from './treatmentStates';

export const ALL_STATES = {
  ...TESTING_STATES,
  ...TREATMENT_STATES,
  ...HISTORY_STATES,
  ...TRANSFER_STATES,
};

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  /** The narrowest size that does not use the compact layout. */
  narrow: { width: 360, height: 800 },
  tablet: { width: 820, height: 1180 },
};
