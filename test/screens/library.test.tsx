import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getReadingPosition, saveReadingPosition } from '../../src/data/reading-position/reading-position-store';
import { advanceTime, pressButton, pressByRole, runAction, setAppState } from '../support/interactions';
import { ROW_HEIGHT, scrollList } from '../support/reader-interactions';
import { renderApp, restartApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const SAVE_DEBOUNCE_MS = 500;

describe('books and chapters', () => {
  it.each([
    ['Old Testament · 39', 39],
    ['New Testament · 27', 27],
  ])('lists the books of "%s"', async (segmentName, expectedBookCount) => {
    await renderApp({ initialUrl: '/library' });

    await pressByRole('radio', segmentName);

    expect(screen.getAllByLabelText(/, \d+ chapters?$/)).toHaveLength(expectedBookCount);
  });

  it('shows a cell for each chapter of a book', async () => {
    await renderApp({ initialUrl: '/library' });

    await pressButton('Ruth, 4 chapters');

    expect(screen.getAllByLabelText(/^Ruth \d$/)).toHaveLength(4);
  });

  it('opens a chapter in the Reader', async () => {
    await renderApp({ initialUrl: '/book/8' });

    await pressButton('Ruth 2');

    expect(screen).toHavePathname('/read/8/2');
  });

  it('marks a chapter after it is opened', async () => {
    await renderApp({ initialUrl: '/book/8' });

    await pressButton('Ruth 2');
    await pressButton('Back');

    expect(screen.getByLabelText(/, opened$/)).toHaveAccessibleName('Ruth 2, opened');
  });

  it.each(['/book/67', '/book/ruth'])('shows the not-found screen for %s', async (initialUrl) => {
    await renderApp({ initialUrl });

    expect(screen.getByText('We couldn’t find that')).toBeOnTheScreen();
  });
});

describe('Continue reading', () => {
  async function scrollGenesis1(offset: number) {
    const services = await renderApp({ initialUrl: '/library' });
    await pressButton('Start reading, Genesis 1:1');
    await scrollList('verse-list', offset);
    return services;
  }

  it('names the verse that was at the top of the Reader', async () => {
    await scrollGenesis1(2 * ROW_HEIGHT + 10);

    await pressButton('Back');

    expect(screen.getByLabelText('Continue reading, Genesis 1:3')).toHaveTextContent(/Let there be light/);
  });

  it('skips a verse that has almost scrolled out of view', async () => {
    await scrollGenesis1(3 * ROW_HEIGHT - 10);

    await pressButton('Back');

    expect(screen.getByLabelText('Continue reading, Genesis 1:4')).toBeOnTheScreen();
  });

  it('returns to the verse after a restart', async () => {
    const services = await scrollGenesis1(4 * ROW_HEIGHT);
    await advanceTime(SAVE_DEBOUNCE_MS);
    await restartApp(services, { initialUrl: '/library' });

    await pressButton(/^Continue reading/);

    expect(screen).toHavePathnameWithParams('/read/1/1?verse=5');
  });

  it('stores the position at once when the app moves to the background', async () => {
    const { keyValueStore } = await scrollGenesis1(4 * ROW_HEIGHT);

    await setAppState('background');

    expect(getReadingPosition(keyValueStore)).toBe(1_001_005);
  });

  it('stores the position again after a return from another chapter', async () => {
    const { keyValueStore } = await scrollGenesis1(4 * ROW_HEIGHT);
    await runAction(() => router.push('/read/43/1'));

    await pressButton('Back');
    await advanceTime(SAVE_DEBOUNCE_MS);

    expect(getReadingPosition(keyValueStore)).toBe(1_001_005);
  });

  it('opens the book list at the testament of the position', async () => {
    const services = await createTestServices();
    saveReadingPosition(services.keyValueStore, 43_003_016);

    await renderApp({ initialUrl: '/library', services });

    expect(screen.getByRole('radio', { name: 'New Testament · 27' })).toBeChecked();
  });

  it('offers Genesis 1 when the stored position is invalid', async () => {
    const services = await createTestServices();
    saveReadingPosition(services.keyValueStore, 99_001_001);

    await renderApp({ initialUrl: '/library', services });

    expect(screen.getByLabelText('Start reading, Genesis 1:1')).toBeOnTheScreen();
  });
});
