import { Share } from 'react-native';

import { createShareSheet } from './shareSheet';

jest.mock('react-native', () => ({ Share: { share: jest.fn() } }));

it('shares the text as the message', async () => {
  await createShareSheet().shareText('pH 7.5');

  expect(Share.share).toHaveBeenLastCalledWith({ message: 'pH 7.5' });
});

it('resolves when the sheet is dismissed', async () => {
  jest.mocked(Share.share).mockResolvedValueOnce({ action: 'dismissedAction', activityType: null });

  await expect(createShareSheet().shareText('pH 7.5')).resolves.toBeUndefined();
});

it('rejects when the sheet cannot open', async () => {
  jest.mocked(Share.share).mockRejectedValueOnce(new Error('Failed to open share dialog'));

  await expect(createShareSheet().shareText('pH 7.5')).rejects.toThrow('Failed to open');
});
