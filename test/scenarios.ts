/** Wizard values that lead to each kind of plan at the default test settings. */
export const UNBALANCED = { sanitizer: 2, alkalinity: 4, ph: 7.2 };
export const LOW_SANITIZER = { sanitizer: 2 };
export const LOW_SANITIZER_HIGH_PH = { sanitizer: 2, ph: 8 };
export const HIGH_ALKALINITY = { alkalinity: 20, ph: 7.8 };
export const HIGH_ALKALINITY_LOW_PH = { sanitizer: 2, alkalinity: 15, ph: 6.9 };
