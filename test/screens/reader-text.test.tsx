import { fireEvent, screen, within } from '@testing-library/react-native';

import { insertFavorites } from '../../src/data/favorites/favorite-store';
import { upsertHighlights } from '../../src/data/highlights/highlight-store';
import { saveNote } from '../../src/data/notes/note-store';
import { pressButton, pressByRole, runAction } from '../support/interactions';
import { getVerse } from '../support/reader-interactions';
import { renderApp, restartApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const ACTS_8_37 = 44_008_037;
const JOHN_1_2_TEXT = 'The same was in the beginning with God.';

function setSlider(label: string, value: number) {
  return runAction(() => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}

describe('layout', () => {
  it('indents the second line of a poetic verse', async () => {
    await renderApp({ initialUrl: '/read/19/23' });

    expect(screen.getByText('He maketh me to lie down in green pastures;')).not.toHaveStyle({ paddingLeft: 18 });
    expect(screen.getByText('He leadeth me beside still waters.')).toHaveStyle({ paddingLeft: 18 });
  });

  it('shows the title of a psalm', async () => {
    await renderApp({ initialUrl: '/read/19/23' });

    expect(screen.getByText('A Psalm of David.')).toBeOnTheScreen();
  });

  it('shows the letter above a stanza of Psalm 119', async () => {
    await renderApp({ initialUrl: '/read/19/119?verse=105' });

    expect(screen.getByRole('heading', { name: 'NUN' })).toBeOnTheScreen();
  });

  it('sets supplied words in italics', async () => {
    await renderApp({ initialUrl: '/read/23/26' });

    expect(within(getVerse(3)).getByText('whose')).toHaveStyle({ fontFamily: 'Literata_400Regular_Italic' });
  });

  it('renders only the rows near the viewport of a long chapter', async () => {
    await renderApp({ initialUrl: '/read/19/119' });

    expect(screen.getAllByLabelText(/^Verse \d+/).length).toBeLessThan(20);
  });
});

describe('an omitted verse', () => {
  it('keeps its number and gets an explanation', async () => {
    await renderApp({ initialUrl: '/read/44/8?verse=36' });

    expect(getVerse(37)).toHaveTextContent(/^The ASV leaves this verse out/);
  });

  it('shows a highlight and a favorite that were made in another translation', async () => {
    const services = await createTestServices();
    await upsertHighlights(services.database, { verseIds: [ACTS_8_37], color: 'pink', updatedAt: 1 });
    await insertFavorites(services.database, [{ verseId: ACTS_8_37, source: 'reader', createdAt: 1 }]);

    await renderApp({ initialUrl: '/read/44/8?verse=37', services });

    expect(getVerse(37)).toHaveAccessibleName(/^Verse 37, highlighted pink, saved:/);
  });

  it('opens a note that was made in another translation', async () => {
    const services = await createTestServices();
    await saveNote(services.database, { verseId: ACTS_8_37, text: 'His confession', savedAt: 1 });
    await renderApp({ initialUrl: '/read/44/8?verse=37', services });

    await pressButton('Open note on verse 37');

    expect(screen.getByDisplayValue('His confession')).toBeOnTheScreen();
  });
});

describe('the Text sheet', () => {
  async function openTextSheet() {
    const services = await renderApp({ initialUrl: '/read/43/1' });
    await pressButton('Text settings');
    return services;
  }

  function getVerseText() {
    return screen.getByText(JOHN_1_2_TEXT, { includeHiddenElements: true });
  }

  it('applies the text size while it is open', async () => {
    await openTextSheet();

    await setSlider('Size', 28);

    expect(getVerseText()).toHaveStyle({ fontSize: 28, lineHeight: 45 });
  });

  it('applies the line spacing while it is open', async () => {
    await openTextSheet();

    await setSlider('Line spacing', 2);

    expect(getVerseText()).toHaveStyle({ fontSize: 19, lineHeight: 38 });
  });

  it('applies the appearance while it is open', async () => {
    await openTextSheet();

    await pressByRole('radio', 'Dark');

    expect(getVerseText()).toHaveStyle({ color: '#ECE7DC' });
  });

  it('keeps the text size after a restart', async () => {
    const services = await openTextSheet();
    await setSlider('Size', 14);

    await restartApp(services, { initialUrl: '/read/43/1' });

    expect(getVerseText()).toHaveStyle({ fontSize: 14 });
  });
});
