import { screen } from '@testing-library/react-native';

import { getPlanProgress, markPassageDone } from '../../src/data/plan/plan-store';
import { PLAN_DAYS } from '../../src/domain/plan/plan-days';
import { listPassageKeys, type PassageKey } from '../../src/domain/plan/plan-passage';
import { pressButton, pressByRole } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const ALL_PASSAGES = PLAN_DAYS.flatMap(listPassageKeys);
const DAY_9_PASSAGES = ALL_PASSAGES.filter(({ day }) => day === 9);
const PSALM_23_PASSAGE_PATH = '/read/19/23?planDay=9&passageIndex=2';

async function renderWithProgress(initialUrl: string, donePassages: PassageKey[]) {
  const services = await createTestServices();
  for (const passageKey of donePassages) {
    await markPassageDone(services.database, passageKey, Date.parse('2027-01-04T08:00'));
  }
  return renderApp({ initialUrl, services });
}

describe('Plan Day screen', () => {
  it('checks a passage', async () => {
    await renderApp({ initialUrl: '/plan/9' });

    await pressByRole('checkbox', 'Psalm 23');

    expect(screen.getByRole('checkbox', { name: 'Psalm 23' })).toBeChecked();
  });

  it('plays a haptic when a passage is checked', async () => {
    const { haptics } = await renderApp({ initialUrl: '/plan/9' });

    await pressByRole('checkbox', 'Psalm 23');

    expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
  });

  it('unchecks a passage', async () => {
    await renderWithProgress('/plan/9', DAY_9_PASSAGES);

    await pressByRole('checkbox', 'Psalm 23');

    expect(screen.getByRole('checkbox', { name: 'Psalm 23' })).not.toBeChecked();
  });

  it('shows a message when a checkmark cannot be saved', async () => {
    const { driver } = await renderApp({ initialUrl: '/plan/9' });
    driver.shouldFail = (sql) => sql.startsWith('INSERT');

    await pressByRole('checkbox', 'Psalm 23');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t mark the passage as read/);
  });

  it('opens a passage in the Reader with its range', async () => {
    await renderApp({ initialUrl: '/plan/9' });

    await pressButton('1 Samuel 16:1–13');

    expect(screen).toHavePathnameWithParams('/read/9/16?verse=1&endVerse=13&planDay=9&passageIndex=0');
  });

  it('opens the first unread passage from the main button', async () => {
    await renderWithProgress('/plan/9', DAY_9_PASSAGES.slice(0, 1));

    await pressButton('Read 1 Samuel 17');

    expect(screen).toHavePathname('/read/9/17');
  });

  it('opens day 30 before any other day is complete', async () => {
    await renderApp({ initialUrl: '/plan/1' });

    await pressByRole('radio', /^Day 30,/);

    expect(screen.getByRole('heading', { name: 'All things new' })).toBeOnTheScreen();
  });

  it.each(['Day 1, In the beginning, current', 'Day 9, A shepherd king, completed', 'Day 22, The cross, to read'])(
    'labels a grid cell "%s" when only day 9 is complete',
    async (expectedLabel) => {
      await renderWithProgress('/plan/9', DAY_9_PASSAGES);

      expect(screen.getByRole('radio', { name: expectedLabel })).toBeOnTheScreen();
    },
  );

  it('continues from a complete day to the lowest incomplete day', async () => {
    await renderWithProgress('/plan/9', DAY_9_PASSAGES);

    await pressButton('Continue with day 1');

    expect(screen).toHavePathname('/plan/1');
  });

  it('shows the start date', async () => {
    await renderWithProgress('/plan/9', DAY_9_PASSAGES);

    expect(screen.getByText('Started January 4, 2027')).toBeOnTheScreen();
  });

  it.each(['0', '31', '1.5', 'first'])('shows the not-found screen for the day "%s"', async (day) => {
    await renderApp({ initialUrl: `/plan/${day}` });

    expect(screen.getByText('The plan runs from day 1 to day 30.')).toBeOnTheScreen();
  });
});

describe('completed plan', () => {
  it.each(['/journal', '/plan/30'])('shows "Completed" on %s', async (initialUrl) => {
    await renderWithProgress(initialUrl, ALL_PASSAGES);

    expect(screen.getByText('Completed')).toBeOnTheScreen();
  });

  it('keeps the progress when Restart is cancelled', async () => {
    await renderWithProgress('/journal', ALL_PASSAGES);

    await pressButton('Restart');
    await pressButton('Cancel');

    expect(screen.getByText('30/30')).toBeOnTheScreen();
  });

  it('clears the progress when Restart is confirmed', async () => {
    const { database } = await renderWithProgress('/journal', ALL_PASSAGES);

    await pressButton('Restart');
    await pressButton('Restart plan');

    expect(await getPlanProgress(database)).toEqual({ startDate: null, donePassages: [] });
  });

  it('returns the Plan Day screen to day 1 after a restart', async () => {
    await renderWithProgress('/plan/30', ALL_PASSAGES);

    await pressButton('Restart');
    await pressButton('Restart plan');

    expect(screen.getByRole('button', { name: 'Read Genesis 1' })).toBeOnTheScreen();
  });
});

describe('plan passage in the Reader', () => {
  it('marks the passage as read', async () => {
    const { database } = await renderApp({ initialUrl: PSALM_23_PASSAGE_PATH });

    await pressButton('Mark as read');

    expect((await getPlanProgress(database)).donePassages).toEqual([{ day: 9, passageIndex: 2 }]);
  });

  it('undoes "Mark as read"', async () => {
    const { database } = await renderApp({ initialUrl: PSALM_23_PASSAGE_PATH });
    await pressButton('Mark as read');

    await pressButton('Undo');

    expect((await getPlanProgress(database)).donePassages).toEqual([]);
  });

  it('opens the next passage', async () => {
    await renderApp({ initialUrl: '/read/9/16?verse=1&endVerse=13&planDay=9&passageIndex=0' });

    await pressButton('Next: 1 Samuel 17');

    expect(screen).toHavePathnameWithParams('/read/9/17?planDay=9&passageIndex=1');
  });

  it('opens an earlier unread passage from the last one', async () => {
    await renderWithProgress(PSALM_23_PASSAGE_PATH, DAY_9_PASSAGES.slice(0, 1));

    await pressButton('Still to read: 1 Samuel 17');

    expect(screen).toHavePathnameWithParams('/read/9/17?planDay=9&passageIndex=1');
  });

  it('completes the day with its last unread passage', async () => {
    await renderWithProgress(PSALM_23_PASSAGE_PATH, DAY_9_PASSAGES.slice(0, 2));

    await pressButton('Mark as read');

    expect(screen.getByText('Day 9 complete')).toBeOnTheScreen();
  });

  it('returns to the Plan Day screen, which shows the new progress', async () => {
    await renderWithProgress('/plan/9', DAY_9_PASSAGES.slice(0, 2));
    await pressButton('Read Psalm 23');
    await pressButton('Mark as read');

    await pressButton('Back to the plan');

    expect(screen.getByText('Day 9 · All read')).toBeOnTheScreen();
  });

  it('shows no plan controls for a passageIndex that is not in the plan', async () => {
    await renderApp({ initialUrl: '/read/19/23?planDay=9&passageIndex=3' });

    expect(screen.queryByRole('button', { name: 'Mark as read' })).toBeNull();
  });
});
