import { pressByRole } from '../support/interactions';
import { getVerse, pressVerses } from '../support/reader-interactions';
import { renderApp, restartApp } from '../support/render-app';
import { createUserDatabasePath } from '../support/test-database';
import { createTestServices } from '../support/test-services';

const JOHN_3_16_URL = '/read/43/3?verse=16';

async function highlightGreenThenBlue() {
  const services = await createTestServices(createUserDatabasePath());
  await renderApp({ initialUrl: JOHN_3_16_URL, services });
  await pressVerses(16);
  await pressByRole('radio', 'Green');
  await pressByRole('radio', 'Blue');
  return services;
}

describe('acceptance check 5: highlight', () => {
  it('keeps one blue record after a green highlight is changed to blue', async () => {
    const { database } = await highlightGreenThenBlue();

    const rows = await database.selectRows('SELECT verse_id, color FROM highlights');

    expect(rows).toEqual([{ verse_id: 43_003_016, color: 'blue' }]);
  });

  it('shows the blue highlight after a restart on the same database file', async () => {
    const services = await highlightGreenThenBlue();

    await restartApp(services, { initialUrl: JOHN_3_16_URL });

    expect(getVerse(16)).toHaveAccessibleName(/^Verse 16, highlighted blue:/);
  });
});
