import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import { createKeepAwake } from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake');

beforeEach(() => jest.clearAllMocks());

it('activates keep-awake when enabled', () => {
  createKeepAwake().setKeepAwake(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

it('deactivates keep-awake when disabled', () => {
  createKeepAwake().setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  expect(activateKeepAwake).not.toHaveBeenCalled();
});
