import Share from 'react-native-share';
import {sharing} from './sharing';

// The user dismisses every share sheet.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true};
  }),
}));

it('shares a file as a URI with its type', async () => {
  await sharing.shareFile('/cache/a b.pdf', 'application/pdf');

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/a%20b.pdf',
    type: 'application/pdf',
  });
});

it('treats a dismissed share sheet as no failure', async () => {
  await expect(sharing.shareText('CW-1234')).resolves.toBeUndefined();
});
