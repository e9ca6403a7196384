import { printToFileAsync } from 'expo-print';
import Share from 'react-native-share';

import { listTestFiles, Paths, readTestFile, writeTestFile } from './support/node-file-system';
import { shareService } from '../../src/native/share-service';

jest.mock('expo-file-system', () => jest.requireActual('./support/node-file-system'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

beforeEach(() => {
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });
  jest.mocked(printToFileAsync).mockImplementation(async () => ({
    uri: writeTestFile('cache/Print/random.pdf', 'content'),
    numberOfPages: 1,
  }));
});

it('shares text as the message', async () => {
  await shareService.shareText('Jesus wept.');

  expect(Share.open).toHaveBeenLastCalledWith({ message: 'Jesus wept.', failOnCancel: false });
});

it.each([
  [true, 'completed'],
  [false, 'cancelled'],
])('maps success %s to %s', async (success, expectedOutcome) => {
  jest.mocked(Share.open).mockResolvedValue({ success, message: '' });

  expect(await shareService.shareText('Jesus wept.')).toBe(expectedOutcome);
});

it('rejects when the share sheet fails', async () => {
  jest.mocked(Share.open).mockRejectedValue(new Error('not_available'));

  await expect(shareService.shareText('Jesus wept.')).rejects.toThrow('not_available');
});

describe.each([
  {
    fileName: 'card.png',
    type: 'image/png',
    shareFile: (fileName: string) =>
      shareService.shareImage({ fileName, dataUri: `data:image/png;base64,${btoa('content')}` }),
  },
  {
    fileName: 'notes.md',
    type: 'text/markdown',
    shareFile: (fileName: string) =>
      shareService.shareTextFile({ fileName, mimeType: 'text/markdown', content: 'content' }),
  },
  {
    fileName: 'lesson.pdf',
    type: 'application/pdf',
    shareFile: (fileName: string) => shareService.sharePdf({ fileName, html: '<p>Lesson</p>' }),
  },
])('$type', ({ fileName, type, shareFile }) => {
  it('passes the file URI and the MIME type', async () => {
    await shareFile(fileName);

    expect(Share.open).toHaveBeenLastCalledWith({
      url: `${Paths.cache.uri}/transfer/${fileName}`,
      type,
      failOnCancel: false,
    });
  });

  it('writes the content to the shared file', async () => {
    await shareFile(fileName);

    expect(readTestFile(`cache/transfer/${fileName}`)).toBe('content');
  });

  it('leaves one copy after sharing the same name twice', async () => {
    await shareFile(fileName);
    await shareFile(fileName);

    expect(listTestFiles('cache')).toEqual([`transfer/${fileName}`]);
  });
});

it('prints the HTML with page margins', async () => {
  await shareService.sharePdf({ fileName: 'lesson.pdf', html: '<p>Lesson</p>' });

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Lesson</p>',
    margins: { top: 54, right: 54, bottom: 54, left: 54 },
  });
});

it('replaces reserved characters in the file name', async () => {
  await shareService.sharePdf({ fileName: 'Faith/Works [James 2:14].pdf', html: '' });

  expect(listTestFiles('cache')).toEqual(['transfer/Faith-Works -James 2-14-.pdf']);
});
