import { trigger } from 'react-native-haptic-feedback';

import { createHaptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['playTick', 'impactLight'],
  ['playSuccess', 'notificationSuccess'],
  ['playWarning', 'notificationWarning'],
] as const)('%s triggers %s', (methodName, expectedType) => {
  createHaptics()[methodName]();

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
