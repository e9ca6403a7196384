import { formatFailureMessage } from '../../src/domain/failure-message';

it.each([
  ['database or disk is full', 'Couldn’t save. Your phone’s storage is full. Free up some space and try again.'],
  ['database disk image is malformed', 'Couldn’t save. Some saved data is damaged. See your options in Settings.'],
  ['database is locked', 'Couldn’t save. Please try again.'],
])('names the remedy for "%s"', (errorMessage, expectedMessage) => {
  expect(formatFailureMessage('Couldn’t save.', new Error(errorMessage))).toBe(expectedMessage);
});
