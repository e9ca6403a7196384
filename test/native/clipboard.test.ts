import { setStringAsync } from 'expo-clipboard';

import { clipboard } from '../../src/native/clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it('writes plain text to the clipboard', async () => {
  await clipboard.copyText('Jesus wept.');

  expect(setStringAsync).toHaveBeenCalledWith('Jesus wept.');
});
