import { fireEvent, screen } from '@testing-library/react-native';

import { restoreBackup } from '../../src/data/backup/backup-store';
import { listDraftRecords } from '../../src/data/drafts/draft-store';
import { countLessons } from '../../src/data/lessons/lesson-store';
import { BACKUP_V1, BACKUP_V1_TEXT } from '../fixtures';
import { enterText, pressButton, pressTab, runAction } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const [LESSON] = BACKUP_V1.lessons;
const LESSON_PATH = `/lessons/${LESSON.id}`;

/** A busy JavaScript thread receives both presses in one batch, with no render between them. */
async function pressButtonTwice(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** The fixture's lesson has a comment draft on Psalm 51, and a draft of one typed reference. */
async function renderWithLesson(initialUrl: string) {
  const services = await createTestServices();
  await restoreBackup(services, BACKUP_V1);
  return renderApp({ initialUrl, services });
}

describe('navigation', () => {
  it.each([
    ['a see-also link', '/topics/incarnation', 'See Incarnation of Jesus'],
    ['a book', '/library', /^Genesis, 50/],
    ['a chapter', '/book/8', 'Ruth 2'],
    ['today’s reflection', '/journal', 'Write today’s reflection'],
    ['a theme', '/', 'Hope'],
  ])('opens one screen for %s', async (_description, initialUrl, buttonName) => {
    await renderApp({ initialUrl });

    await pressButtonTwice(buttonName);

    await pressButton('Back');
    expect(screen).toHavePathname(initialUrl);
  });

  it('follows a see-also link again after Back', async () => {
    await renderApp({ initialUrl: '/topics/incarnation' });
    await pressButton('See Incarnation of Jesus');
    await pressButton('Back');

    await pressButton('See Incarnation of Jesus');

    expect(screen.getByRole('heading', { name: 'Incarnation of Jesus' })).toBeOnTheScreen();
  });

  it('closes one screen for Back', async () => {
    await renderApp();
    await pressButton('All topics');
    await pressButton('Addiction');

    await pressButtonTwice('Back');

    expect(screen).toHavePathname('/topics');
  });

  it('closes one screen for Back in the error state', async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    const { driver } = await renderApp({ initialUrl: '/topics' });
    driver.shouldFail = () => true;
    await pressButton('Addiction');
    await screen.findByText('Something went wrong');

    await pressButtonTwice('Back');

    expect(screen).toHavePathname('/topics');
  });

  it('opens Study for Back after a cold start', async () => {
    await renderApp({ initialUrl: '/saved' });

    await pressButtonTwice('Back');

    expect(screen).toHavePathname('/');
  });

  it('opens the Library from an empty state', async () => {
    await renderApp();
    await pressTab('Journal');
    await pressButton(/^Saved Verses/);

    await pressButtonTwice('Open the Library');

    expect(screen).toHavePathname('/library');
  });

  it('replaces the Reader with the next plan passage', async () => {
    await renderApp({ initialUrl: '/plan/9' });
    await pressButton('Read 1 Samuel 16:1–13');

    await pressButtonTwice('Next: 1 Samuel 17');

    await pressButton('Back');
    expect(screen).toHavePathname('/plan/9');
  });

  it('closes only the editor for Save', async () => {
    await renderWithLesson('/lessons');
    await pressButton(LESSON.title);
    await pressButton('Unsaved draft');

    await pressButtonTwice('Save');

    expect(screen).toHavePathname(LESSON_PATH);
  });
});

describe('lessons', () => {
  it('creates one lesson from the lesson list', async () => {
    const { database } = await renderApp({ initialUrl: '/lessons' });
    await pressButton('New lesson');
    await enterText('Lesson title', 'Living water');

    await pressButtonTwice('Create');

    expect(await countLessons(database)).toBe(1);
  });

  it('creates one lesson from a passage', async () => {
    const { database } = await renderApp({ initialUrl: '/topics/anxiety' });
    await pressButton('Add Philippians 4:6–7 to a lesson');
    await enterText('Lesson title', 'Living water');

    await pressButtonTwice('Create');

    expect(await countLessons(database)).toBe(1);
  });

  it('reports a passage as added to the chosen lesson', async () => {
    await renderWithLesson('/topics/anxiety');
    await pressButton('Add Philippians 4:6–7 to a lesson');

    await pressButtonTwice(LESSON.title);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Added to/);
  });

  it('reports a typed reference as added', async () => {
    await renderWithLesson(LESSON_PATH);
    await pressButton('Add passage');

    await pressButtonTwice('Add to lesson');

    expect(screen.getByRole('alert')).toHaveTextContent('Added 1 passage');
  });

  it.each([
    ['Lesson options', 'Delete lesson'],
    ['Move or remove Psalm 51', 'Remove from lesson'],
  ])('restores the comment draft on Undo after %s, %s', async (menuName, buttonName) => {
    const { keyValueStore } = await renderWithLesson(LESSON_PATH);
    await pressButton(menuName);

    await pressButtonTwice(buttonName);

    await pressButton('Undo');
    expect(listDraftRecords(keyValueStore).map(({ text }) => text)).toContain('Close with this prayer');
  });

  it('shows no failure for Undo', async () => {
    await renderWithLesson(LESSON_PATH);
    await pressButton('Lesson options');
    await pressButton('Delete lesson');

    await pressButtonTwice('Undo');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('sharing', () => {
  it('shares one handout', async () => {
    const { shareService } = await renderWithLesson(LESSON_PATH);
    await pressButton('Handout');

    await pressButtonTwice('Share PDF');

    expect(shareService.pdfs).toHaveLength(1);
  });

  it('shares one study card', async () => {
    const { shareService } = await renderApp({ initialUrl: '/card?verseIds=43011035' });

    await pressButtonTwice('Share');

    expect(shareService.images).toHaveLength(1);
  });
});

describe('backup', () => {
  it.each([/^Export backup/, /^Export notes/])('shares one file for %s', async (buttonName) => {
    const { shareService } = await renderWithLesson('/backup');

    await pressButtonTwice(buttonName);

    expect(shareService.textFiles).toHaveLength(1);
  });

  it('opens one file picker', async () => {
    const { fileService } = await renderApp({ initialUrl: '/backup' });
    const pickFileSpy = jest.spyOn(fileService, 'pickFile');

    await pressButtonTwice('Restore from backup');

    expect(pickFileSpy).toHaveBeenCalledTimes(1);
  });

  it('reports the records that the first restore added', async () => {
    const { fileService } = await renderApp({ initialUrl: '/backup' });
    fileService.setPickedText('backup.json', BACKUP_V1_TEXT);
    await pressButton('Restore from backup');

    await pressButtonTwice('Restore');

    expect(screen.getByRole('listitem', { name: 'Notes' })).toHaveTextContent('Notes2');
  });
});
