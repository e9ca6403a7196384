import { screen, within } from '@testing-library/react-native';

import { advanceTime, pressButton, pressByRole } from '../support/interactions';
import { getVerse } from '../support/reader-interactions';
import { renderApp } from '../support/render-app';

describe('route parameters', () => {
  it('flashes the target verse', async () => {
    await renderApp({ initialUrl: '/read/19/119?verse=176' });

    expect(screen.getByTestId('verse-176')).toContainElement(screen.getByTestId('verse-flash'));
  });

  it('ends the flash after 2 seconds', async () => {
    await renderApp({ initialUrl: '/read/43/3?verse=16' });

    await advanceTime(2_000);

    expect(within(screen.getByTestId('verse-16')).queryByTestId('verse-flash')).toBeNull();
  });

  it('marks the verses from verse to endVerse', async () => {
    await renderApp({ initialUrl: '/read/43/3?verse=16&endVerse=17' });

    const labels = screen.getAllByLabelText(/in this passage/).map(({ props }) => props.accessibilityLabel);

    expect(labels).toEqual([expect.stringMatching(/^Verse 16,/), expect.stringMatching(/^Verse 17,/)]);
  });

  it('does not mark a single target verse as a passage', async () => {
    await renderApp({ initialUrl: '/read/43/11?verse=35' });

    expect(getVerse(35)).toHaveAccessibleName('Verse 35: Jesus wept.');
  });

  it.each(['/read/67/1', '/read/43/3?verse=37'])('shows the not-found screen for %s', async (initialUrl) => {
    await renderApp({ initialUrl });

    expect(screen.getByText('We couldn’t find that')).toBeOnTheScreen();
  });
});

describe('previous and next', () => {
  it('opens the first chapter of the following book', async () => {
    await renderApp({ initialUrl: '/read/39/4' });

    await pressButton('Next chapter, Matthew 1');

    expect(getVerse(1)).toHaveTextContent(/^The book of the generation of Jesus Christ/);
  });

  it('opens the last chapter of the preceding book', async () => {
    await renderApp({ initialUrl: '/read/43/1' });

    await pressButton('Previous chapter, Luke 24');

    expect(screen.getByRole('heading', { name: 'Luke 24' })).toBeOnTheScreen();
  });

  it.each([
    ['/read/1/1', 'Next chapter, Genesis 2'],
    ['/read/66/22', 'Previous chapter, Revelation 21'],
  ])('offers one direction at %s', async (initialUrl, expectedLabel) => {
    await renderApp({ initialUrl });

    expect(screen.getByLabelText(/^(Previous|Next) chapter/)).toHaveAccessibleName(expectedLabel);
  });

  it('drops the target and the plan passage', async () => {
    await renderApp({ initialUrl: '/read/1/6?verse=5&endVerse=22&planDay=2&passageIndex=0' });

    await pressButton(/^Next chapter/);

    expect(screen).toHavePathnameWithParams('/read/1/7');
  });

  it('adds no screen for Back to return to', async () => {
    await renderApp({ initialUrl: '/book/43' });
    await pressButton('John 3');
    await pressButton(/^Next chapter/);

    await pressButton('Back');

    expect(screen).toHavePathname('/book/43');
  });
});

describe('the chapter picker', () => {
  async function openPicker() {
    await renderApp({ initialUrl: '/read/43/3' });
    await pressButton('John 3, choose a chapter');
  }

  it('marks the current chapter', async () => {
    await openPicker();

    expect(screen.getByLabelText(/current chapter/)).toHaveAccessibleName('John 3, current chapter');
  });

  it('opens another chapter of the book', async () => {
    await openPicker();

    await pressButton('John 11');

    expect(screen.getByRole('heading', { name: 'John 11' })).toBeOnTheScreen();
  });

  it('opens a chapter of another book', async () => {
    await openPicker();

    await pressButton('All books');
    await pressByRole('radio', /^Old Testament/);
    await pressButton('Ruth, 4 chapters');
    await pressButton('Ruth 3');

    expect(screen.getByRole('heading', { name: 'Ruth 3' })).toBeOnTheScreen();
  });
});
