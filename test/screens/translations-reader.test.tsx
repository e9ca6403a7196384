import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { enterText, pressButton, pressByRole, runAction } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { createOnlineServices, KJV_TEXT, renderOnlineApp, selectTranslation } from '../support/translation-fixtures';

const JOHN_3_16_URL = '/read/43/3?verse=16';

describe('history', () => {
  it.each([
    ['kjv', null],
    ['asv', 'timeout'],
  ] as const)('records %s when the KJV is selected and the failure is %s', async (expectedTranslationId, failure) => {
    const services = await createOnlineServices('kjv');
    services.translationSource.failure = failure;

    await renderApp({ initialUrl: JOHN_3_16_URL, services });

    expect(await services.database.selectRows('SELECT translation_id FROM history_entries')).toEqual([
      { translation_id: expectedTranslationId },
    ]);
  });
});

describe('the text on screen', () => {
  it('is what speech reads', async () => {
    const { speechEngine } = await renderOnlineApp('kjv', JOHN_3_16_URL);

    await pressButton('Listen');

    expect(speechEngine.activeUtterance?.text).toMatch(KJV_TEXT);
  });

  it("is copied with its translation and that translation's verse number", async () => {
    const { clipboard } = await renderOnlineApp('kjv', '/read/50/1?verse=16');
    await pressButton(/^Verse 17\b/);

    await pressButton('Copy');

    expect(clipboard.copyText).toHaveBeenCalledWith(
      'But the other of love, knowing that I am set for the defence of the gospel.\nPhilippians 1:17 (KJV)',
    );
  });

  it('goes on the study card with its translation', async () => {
    await renderOnlineApp('kjv', JOHN_3_16_URL);
    await pressButton(/^Verse 16\b/);

    await pressButton('Card');

    expect(await screen.findByText(/John 3:16.*KJV/)).toBeOnTheScreen();
    expect(screen.getByText(KJV_TEXT)).toBeOnTheScreen();
  });
});

describe('highlights', () => {
  it.each([
    ['kjv', '/read/50/1?verse=15', 16, 50_001_017],
    ['web', '/read/40/23?verse=12', 14, 40_023_013],
    ['web', '/read/45/14?verse=23', 24, 45_016_025],
  ])('in %s at %s, verse %i attaches to the bundled id %i', async (translationId, url, verseNumber, verseId) => {
    const { database } = await renderOnlineApp(translationId, url);
    await pressButton(new RegExp(`^Verse ${verseNumber}\\b`));

    await pressByRole('radio', 'Green');

    expect(await database.selectRows('SELECT verse_id FROM highlights')).toEqual([{ verse_id: verseId }]);
  });

  it('show on a verse that the translation moves to another chapter', async () => {
    await renderOnlineApp('web', '/read/45/14?verse=23');
    await pressButton(/^Verse 24\b/);

    await pressByRole('radio', 'Green');

    expect(screen.getByRole('button', { name: /^Verse 24\b.*highlighted green/ })).toBeOnTheScreen();
  });
});

describe('a note on KJV Acts 8:37, which the ASV omits', () => {
  async function saveNoteAndSelectAsv() {
    await renderOnlineApp('kjv', '/read/44/8?verse=36');
    await pressButton(/^Verse 37: And Philip said/);
    await pressButton('Note');
    await enterText('Your note', 'The confession before baptism');
    await pressButton('Save');
    await selectTranslation('American Standard Version');
  }

  it('opens from the ASV chapter', async () => {
    await saveNoteAndSelectAsv();

    await pressButton('Open note on verse 37');

    expect(await screen.findByDisplayValue('The confession before baptism')).toBeOnTheScreen();
  });

  it('is listed in Notes', async () => {
    await saveNoteAndSelectAsv();

    await runAction(() => router.push('/notes'));

    expect(await screen.findByText('The confession before baptism')).toBeOnTheScreen();
  });
});
