import { screen } from '@testing-library/react-native';

import { restoreBackup } from '../../src/data/backup/backup-store';
import { listDraftRecords } from '../../src/data/drafts/draft-store';
import { countLessons } from '../../src/data/lessons/lesson-store';
import { BACKUP_V1 } from '../fixtures';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { createTestServices, type TestServices } from '../support/test-services';

const [LESSON] = BACKUP_V1.lessons;

/** The fixture's lesson has a comment draft on Psalm 51 and a draft of typed references. */
async function renderLesson(backups = [BACKUP_V1]) {
  const services = await createTestServices();
  for (const backup of backups) await restoreBackup(services, backup);
  return renderApp({ initialUrl: `/lessons/${LESSON.id}`, services });
}

function listLessonDraftTexts({ keyValueStore }: TestServices) {
  return listDraftRecords(keyValueStore)
    .filter(({ key }) => key.startsWith('lesson-'))
    .map(({ text }) => text);
}

it('labels an unsaved comment on its passage', async () => {
  await renderLesson();

  expect(screen.getByRole('button', { name: 'Unsaved draft' })).toHaveTextContent(/Close with this prayer/);
});

it('keeps a comment draft when a restore replaces the id of its passage', async () => {
  const passages = LESSON.passages.map((passage) => ({ ...passage, id: `other-${passage.id}` }));
  const newerLesson = { ...LESSON, passages, updatedAt: LESSON.updatedAt + 1 };

  await renderLesson([BACKUP_V1, { ...BACKUP_V1, lessons: [newerLesson] }]);

  expect(screen.getByText('Close with this prayer')).toBeOnTheScreen();
});

it('opens the typed references of a version 1 backup', async () => {
  await renderLesson();

  await pressButton('Add passage');

  expect(screen.getByLabelText('References')).toHaveDisplayValue('Luke 15:11-32');
});

describe('deleting the lesson', () => {
  async function deleteLesson() {
    const services = await renderLesson();
    await pressButton('Lesson options');
    await pressButton('Delete lesson');
    return services;
  }

  it('deletes its drafts', async () => {
    expect(listLessonDraftTexts(await deleteLesson())).toEqual([]);
  });

  it('restores its drafts on Undo', async () => {
    const services = await deleteLesson();

    await pressButton('Undo');

    expect(listLessonDraftTexts(services)).toEqual(['Close with this prayer', 'Luke 15:11-32']);
  });

  it('can retry a failed Undo', async () => {
    const { database, driver } = await deleteLesson();
    driver.shouldFail = (sql) => sql.startsWith('INSERT');
    await pressButton('Undo');
    driver.shouldFail = () => false;

    await pressButton('Retry');

    expect(await countLessons(database)).toBe(1);
  });
});

describe('removing a passage', () => {
  async function removePassage() {
    const services = await renderLesson();
    await pressButton('Move or remove Psalm 51');
    await pressButton('Remove from lesson');
    return services;
  }

  it('deletes only its comment draft', async () => {
    expect(listLessonDraftTexts(await removePassage())).toEqual(['Luke 15:11-32']);
  });

  it('restores its comment draft on Undo', async () => {
    await removePassage();

    await pressButton('Undo');

    expect(screen.getByText('Close with this prayer')).toBeOnTheScreen();
  });
});
