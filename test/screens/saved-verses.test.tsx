import { fireEvent, screen } from '@testing-library/react-native';

import { insertFavorites, listFavorites } from '../../src/data/favorites/favorite-store';
import { pressButton, runAction } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const JOHN_1_1_FAVORITE = { verseId: 43_001_001, source: 'reader', createdAt: Date.parse('2027-01-04T10:00') };
const ISAIAH_26_3_FAVORITE = { verseId: 23_026_003, source: 'reflection', createdAt: Date.parse('2027-01-09T08:00') };

async function renderSavedVerses(favorites) {
  const services = await createTestServices();
  await insertFavorites(services.database, favorites);
  return renderApp({ initialUrl: '/saved', services });
}

it('shows the empty state when there are no favorites', async () => {
  await renderSavedVerses([]);

  expect(screen.getByText('Tap the heart on any verse to save it.')).toBeOnTheScreen();
});

it('opens the Library from the empty state', async () => {
  await renderSavedVerses([]);

  await pressButton('Open the Library');

  expect(screen).toHavePathname('/library');
});

it('lists the newest favorite first', async () => {
  await renderSavedVerses([JOHN_1_1_FAVORITE, ISAIAH_26_3_FAVORITE]);

  const references = screen.getAllByText(/^\w+ \d+:\d+$/).map((element) => element.props.children);

  expect(references).toEqual(['Isaiah 26:3', 'John 1:1']);
});

it('opens a favorite in the Reader', async () => {
  await renderSavedVerses([JOHN_1_1_FAVORITE]);

  await pressButton('John 1:1');

  expect(screen).toHavePathnameWithParams('/read/43/1?verse=1');
});

it('explains a favorite that the ASV omits', async () => {
  await renderSavedVerses([{ ...JOHN_1_1_FAVORITE, verseId: 44_008_037 }]);

  expect(screen.getByText(/The ASV leaves this verse out/)).toBeOnTheScreen();
});

it('removes a favorite with the swipe button', async () => {
  const { database } = await renderSavedVerses([JOHN_1_1_FAVORITE]);

  await pressButton('Remove John 1:1');

  expect(await listFavorites(database)).toEqual([]);
});

it('removes a favorite with the accessibility action', async () => {
  const { database } = await renderSavedVerses([JOHN_1_1_FAVORITE]);
  const card = screen.getByRole('button', { name: 'John 1:1' });

  await runAction(() => fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'remove' } }));

  expect(await listFavorites(database)).toEqual([]);
});

it('restores the source and date on Undo', async () => {
  const { database } = await renderSavedVerses([ISAIAH_26_3_FAVORITE]);
  await pressButton('Remove Isaiah 26:3');

  await pressButton('Undo');

  expect(await listFavorites(database)).toEqual([ISAIAH_26_3_FAVORITE]);
});

it('names the cause when a removal fails', async () => {
  const { driver } = await renderSavedVerses([JOHN_1_1_FAVORITE]);
  driver.shouldFail = (sql) => sql.startsWith('DELETE');

  await pressButton('Remove John 1:1');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t remove the verse\. Your phone’s storage is full/);
});
