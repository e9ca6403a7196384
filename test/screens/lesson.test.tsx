import { screen } from '@testing-library/react-native';

import { getLesson, listLessonSummaries } from '../../src/data/lessons/lesson-store';
import { saveNote } from '../../src/data/notes/note-store';
import { enterText, pressButton, pressByRole } from '../support/interactions';
import { createTestLesson, listPassageReferences } from '../support/lesson-fixtures';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

async function renderLesson(lessonOptions?) {
  const services = await createTestServices();
  const lessonId = await createTestLesson(services.database, lessonOptions);
  await renderApp({ initialUrl: `/lessons/${lessonId}`, services });
  return { ...services, lessonId };
}

async function enterNewLessonTitle(title) {
  const services = await renderApp({ initialUrl: '/lessons' });
  await pressButton('New lesson');
  await enterText('Lesson title', title);
  return services;
}

describe('creating a lesson', () => {
  it('opens the new lesson under its trimmed title', async () => {
    await enterNewLessonTitle('  Living   water ');

    await pressButton('Create');

    expect(screen.getByRole('heading', { name: 'Living water' })).toBeOnTheScreen();
  });

  it('refuses a title over the limit', async () => {
    await enterNewLessonTitle('a'.repeat(101));

    expect(screen.getByRole('alert')).toHaveTextContent('A title can have up to 100 characters.');
    expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
  });

  it('keeps the title when the write fails', async () => {
    const { driver } = await enterNewLessonTitle('Living water');
    driver.shouldFail = (sql) => sql.startsWith('INSERT');

    await pressButton('Create');

    expect(screen.getByLabelText('Lesson title')).toHaveDisplayValue('Living water');
  });
});

describe('editing a lesson', () => {
  it('shows not-found for an unknown id', async () => {
    await renderApp({ initialUrl: '/lessons/unknown' });

    expect(screen.getByText('This lesson or passage may have been deleted.')).toBeOnTheScreen();
  });

  it('renames it', async () => {
    await renderLesson();
    await pressButton('Lesson options');
    await pressButton('Rename');
    await enterText('Lesson title', 'Mercy');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Mercy' })).toBeOnTheScreen();
  });

  it('deletes it', async () => {
    const { database } = await renderLesson();
    await pressButton('Lesson options');

    await pressButton('Delete lesson');

    expect(await listLessonSummaries(database)).toEqual([]);
  });

  it('restores it on Undo', async () => {
    const { database, lessonId } = await renderLesson({ comment: 'Open with this' });
    const lesson = await getLesson(database, lessonId);
    await pressButton('Lesson options');
    await pressButton('Delete lesson');

    await pressButton('Undo');

    expect(await getLesson(database, lessonId)).toEqual(lesson);
  });

  it.each([
    [['Move up'], ['Genesis 50:20', 'Matthew 18:22', 'Psalm 103:12']],
    [['Move down'], ['Matthew 18:22', 'Psalm 103:12', 'Genesis 50:20']],
    [['Remove from lesson'], ['Matthew 18:22', 'Psalm 103:12']],
    [
      ['Remove from lesson', 'Undo'],
      ['Matthew 18:22', 'Genesis 50:20', 'Psalm 103:12'],
    ],
  ])('orders the passages after %j', async (buttonNames, expected) => {
    const { database, lessonId } = await renderLesson();
    await pressButton('Move or remove Genesis 50:20');

    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(await listPassageReferences(database, lessonId)).toEqual(expected);
  });

  it('ends the quote above a comment with an ellipsis when the passage is longer', async () => {
    await renderLesson({ ranges: [{ startVerseId: 19_119_001, endVerseId: 19_119_176 }] });

    await pressButton('Add a comment on Psalm 119:1–176');

    expect(screen.getByText(/They walk in his ways\. …$/)).toBeOnTheScreen();
  });

  it('shows a saved comment on its passage', async () => {
    await renderLesson();
    await pressButton('Add a comment on Genesis 50:20');
    await enterText('Your comment', 'Who meant what?');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Who meant what?' })).toBeOnTheScreen();
  });
});

describe('the handout', () => {
  it('shares a PDF with the comments by default', async () => {
    const { shareService } = await renderLesson({ comment: 'Open with this' });
    await pressButton('Handout');

    await pressButton('Share PDF');

    expect(shareService.pdfs).toEqual([
      { fileName: 'Seventy-times-seven.pdf', html: expect.stringContaining('Open with this') },
    ]);
  });

  it('omits the comments when the switch is off', async () => {
    const { shareService } = await renderLesson({ comment: 'Open with this' });
    await pressButton('Handout');
    await pressByRole('switch', 'Include comments');

    await pressButton('Share text');

    expect(shareService.texts).toEqual([expect.not.stringContaining('Open with this')]);
  });

  it('never includes a private note', async () => {
    const { database, shareService } = await renderLesson();
    await saveNote(database, { verseId: 40_018_022, text: 'Private thought', savedAt: 1_000 });
    await pressButton('Handout');

    await pressButton('Share text');

    expect(shareService.texts).toEqual([expect.not.stringContaining('Private thought')]);
  });

  it('reports a failed share', async () => {
    const { shareService } = await renderLesson();
    shareService.outcome = new Error('print failed');
    await pressButton('Handout');

    await pressButton('Share PDF');

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t share the handout. Please try again.');
  });
});
