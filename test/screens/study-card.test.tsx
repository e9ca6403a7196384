import { fireEvent, screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';

import { upsertCachedChapter } from '../../src/data/translations/cached-chapter-store';
import { buildStudyCardPath } from '../../src/domain/routes';
import { pressButton, pressByRole, runAction } from '../support/interactions';
import { renderApp, restartApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const JOHN_11_35_URL = buildStudyCardPath([43_011_035], 'asv');
const KJV_JOHN_3_16_URL = buildStudyCardPath([43_003_016], 'kjv');

describe('content', () => {
  it('shows the verse with its reference and translation', async () => {
    await renderApp({ initialUrl: JOHN_11_35_URL });

    expect(screen.getByTestId('card-text')).toHaveTextContent('Jesus wept.John 11:35 · ASV');
  });

  it('shows the cached text of an online translation', async () => {
    const services = await createTestServices();
    const verses = [{ verse: 16, text: 'Everlasting life.' }];
    await upsertCachedChapter(services.database, {
      translationId: 'kjv',
      bookId: 43,
      chapter: 3,
      verses,
      fetchedAt: 0,
    });

    await renderApp({ initialUrl: KJV_JOHN_3_16_URL, services });

    expect(screen.getByTestId('card-text')).toHaveTextContent('Everlasting life.John 3:16 · KJV');
  });

  it('labels the text ASV when the translation is not cached', async () => {
    await renderApp({ initialUrl: KJV_JOHN_3_16_URL });

    expect(screen.getByTestId('card-text')).toHaveTextContent(/eternal life\.John 3:16 · ASV$/);
  });

  it('accepts the longest verse', async () => {
    await renderApp({ initialUrl: buildStudyCardPath([17_008_009], 'asv') });

    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  it('shows a message in place of Share when the selection is too long', async () => {
    await renderApp({ initialUrl: buildStudyCardPath([17_008_009, 17_008_010], 'asv') });

    expect(screen.getByText('The words of Esther 8:9–10 would be too small to read.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it('shows a message when the translation omits the verse', async () => {
    await renderApp({ initialUrl: buildStudyCardPath([44_008_037], 'asv') });

    expect(screen.getByText('The ASV has no text for Acts 8:37.')).toBeOnTheScreen();
  });

  it.each(['/card', '/card?verseIds=abc', '/card?verseIds=67001001', '/card?verseIds=43011035&translationId=!'])(
    'shows the not-found screen for %s',
    async (initialUrl) => {
      await renderApp({ initialUrl });

      expect(screen.getByText('We couldn’t find that')).toBeOnTheScreen();
    },
  );
});

describe('font size', () => {
  function reportTextHeight(heightPixels: number) {
    const layout = { height: heightPixels / PixelRatio.get() };
    return runAction(() => fireEvent(screen.getByTestId('card-text'), 'layout', { nativeEvent: { layout } }));
  }

  function getFontSizePixels() {
    return StyleSheet.flatten(screen.getByText('Jesus wept.').props.style).fontSize * PixelRatio.get();
  }

  it('keeps the estimate when the text fits', async () => {
    await renderApp({ initialUrl: JOHN_11_35_URL });

    await reportTextHeight(756);

    expect(getFontSizePixels()).toBe(72);
  });

  it('decreases after each layout that overflows', async () => {
    await renderApp({ initialUrl: JOHN_11_35_URL });

    await reportTextHeight(840);
    await reportTextHeight(780);

    expect(getFontSizePixels()).toBe(68);
  });

  it.each(['Jesus wept.', 'John 11:35 · ASV'])('ignores the system text size for "%s"', async (text) => {
    await renderApp({ initialUrl: JOHN_11_35_URL });

    expect(screen.getByText(text)).toHaveProp('allowFontScaling', false);
  });
});

describe('background', () => {
  it('offers four choices', async () => {
    await renderApp({ initialUrl: JOHN_11_35_URL });

    expect(screen.getAllByRole('radio')).toHaveLength(4);
  });

  it('keeps the choice after a restart', async () => {
    const services = await renderApp({ initialUrl: JOHN_11_35_URL });
    await pressByRole('radio', 'Night');

    await restartApp(services, { initialUrl: JOHN_11_35_URL });

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Night');
  });

  it('uses dark text on Desert', async () => {
    await renderApp({ initialUrl: JOHN_11_35_URL });

    await pressByRole('radio', 'Desert');

    expect(screen.getByText('Jesus wept.')).toHaveStyle({ color: '#33271A' });
  });
});

describe('Share', () => {
  it('captures 1080 by 1350 pixels', async () => {
    const { viewCapture } = await renderApp({ initialUrl: JOHN_11_35_URL });

    await pressButton('Share');

    expect(viewCapture.capturePng).toHaveBeenCalledWith(expect.anything(), { width: 1080, height: 1350 });
  });

  it('sends the captured image to the share sheet', async () => {
    const { shareService } = await renderApp({ initialUrl: JOHN_11_35_URL });

    await pressButton('Share');

    expect(shareService.images).toEqual([{ fileName: 'john-11-35-asv.png', dataUri: 'data:image/png;base64,AAAA' }]);
  });

  it('ignores a second press during the capture', async () => {
    const { viewCapture } = await renderApp({ initialUrl: JOHN_11_35_URL });
    viewCapture.capturePng.mockReturnValue(new Promise(() => {}));
    await pressButton('Share');

    await pressButton('Share');

    expect(viewCapture.capturePng).toHaveBeenCalledTimes(1);
  });

  it('shows no error when the user cancels', async () => {
    const { shareService } = await renderApp({ initialUrl: JOHN_11_35_URL });
    shareService.outcome = 'cancelled';

    await pressButton('Share');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  it('shows a message when the capture fails', async () => {
    const { viewCapture } = await renderApp({ initialUrl: JOHN_11_35_URL });
    viewCapture.capturePng.mockRejectedValue(new Error('Failed to capture view snapshot'));

    await pressButton('Share');

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t share the card. Please try again.');
  });

  it('shows a message when the share sheet fails', async () => {
    const { shareService } = await renderApp({ initialUrl: JOHN_11_35_URL });
    shareService.outcome = new Error('No activity found');

    await pressButton('Share');

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t share the card. Please try again.');
  });
});
