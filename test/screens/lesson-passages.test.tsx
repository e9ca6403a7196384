import { screen } from '@testing-library/react-native';

import { getLesson, listLessonSummaries } from '../../src/data/lessons/lesson-store';
import { listVersesInRanges } from '../../src/data/verses/verse-store';
import { advanceTime, enterText, pressButton } from '../support/interactions';
import { createTestLesson, listPassageReferences } from '../support/lesson-fixtures';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

async function enterReferences(text) {
  const services = await createTestServices();
  const lessonId = await createTestLesson(services.database, { ranges: [] });
  await renderApp({ initialUrl: `/lessons/${lessonId}`, services });
  await pressButton('Add passage');
  await enterText('References', text);
  return { ...services, lessonId };
}

describe('typed references', () => {
  it('adds three passages of 24 verses in the typed order', async () => {
    const { database, lessonId } = await enterReferences('Matt 18:21-35; Gen 50:15-21; Eph 4:31-32');

    await pressButton('Add to lesson');

    const verseLists = await listVersesInRanges(database, (await getLesson(database, lessonId)).passages);
    expect(verseLists.map((verses) => verses.length)).toEqual([15, 7, 2]);
  });

  it('names a part that cannot be read', async () => {
    await enterReferences('Gen 1:1; John 3:99');

    await advanceTime(600);

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t read “John 3:99”. John 3 has 36 verses.');
  });

  it('leaves only the unreadable parts in the field after adding', async () => {
    await enterReferences('Gen 1:1; John 3:99');

    await pressButton('Add to lesson');

    expect(screen.getByLabelText('References')).toHaveDisplayValue('John 3:99');
  });

  it('refuses text over the length limit', async () => {
    await enterReferences('Gen 1:1; '.repeat(300));

    expect(screen.getByRole('alert')).toHaveTextContent(/more than 2,000 characters/);
    expect(screen.getByRole('button', { name: 'Add to lesson' })).toBeDisabled();
  });

  it('keeps the typed text after Back', async () => {
    await enterReferences('Gen 1:1');
    await pressButton('Back');

    await pressButton('Add passage');

    expect(screen.getByLabelText('References')).toHaveDisplayValue('Gen 1:1');
  });
});

describe('Verse Actions', () => {
  it('creates the first lesson with the selected verse', async () => {
    const { database } = await renderApp({ initialUrl: '/read/43/1' });
    await pressButton(/^Verse 1\b/);
    await pressButton('Lesson');
    await enterText('Lesson title', 'The Word');

    await pressButton('Create');

    expect(await listLessonSummaries(database)).toMatchObject([{ title: 'The Word', passageCount: 1 }]);
  });

  it('adds consecutive selected verses to a chosen lesson as one passage', async () => {
    const { database } = await renderApp({ initialUrl: '/read/43/1' });
    const lessonId = await createTestLesson(database, { ranges: [] });
    await pressButton(/^Verse 1\b/);
    await pressButton(/^Verse 2\b/);
    await pressButton('Lesson');

    await pressButton('Seventy times seven');

    expect(await listPassageReferences(database, lessonId)).toEqual(['John 1:1–2']);
  });
});
