import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressByRole } from '../support/interactions';
import { renderApp } from '../support/render-app';

it.each([
  ['Hope', '/topics/hope'],
  ['All topics', '/topics'],
])('opens %s from "Explore a theme" on the Study tab', async (buttonName, expectedPath) => {
  await renderApp();

  await pressButton(buttonName);

  expect(screen).toHavePathname(expectedPath);
});

describe('topic list', () => {
  it('opens a theme', async () => {
    await renderApp({ initialUrl: '/topics' });

    await pressButton('Addiction');

    expect(screen).toHavePathname('/topics/addiction');
  });

  it('lists the topics of the selected letter', async () => {
    await renderApp({ initialUrl: '/topics' });

    await pressByRole('radio', 'B');

    expect(screen.getByText('Baal')).toBeOnTheScreen();
  });

  it('finds a theme by an alias', async () => {
    await renderApp({ initialUrl: '/topics' });

    await enterText('Search topics', 'lonely');

    expect(screen.getByText('Loneliness')).toBeOnTheScreen();
  });

  it('shows the empty state when no topic matches', async () => {
    await renderApp({ initialUrl: '/topics' });

    await enterText('Search topics', 'xylophones');

    expect(screen.getByText('No topics match')).toBeOnTheScreen();
  });
});

describe('topic screen', () => {
  it('shows the text of the first key passage', async () => {
    await renderApp({ initialUrl: '/topics/anxiety' });

    expect(screen.getByText(/^In nothing be anxious/)).toBeOnTheScreen();
  });

  it('opens a passage in the Reader', async () => {
    await renderApp({ initialUrl: '/topics/anxiety' });

    await pressButton('Philippians 4:6–7');

    expect(screen).toHavePathnameWithParams('/read/50/4?verse=6&endVerse=7');
  });

  it('offers to add a passage to a lesson', async () => {
    await renderApp({ initialUrl: '/topics/anxiety' });

    await pressButton('Add Philippians 4:6–7 to a lesson');

    expect(screen.getByText('New lesson')).toBeOnTheScreen();
  });

  it('narrows the topic to the chosen subtopic', async () => {
    await renderApp({ initialUrl: '/topics/care' });

    await pressButton('Subtopics');
    await pressByRole('radio', 'Examples');

    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual(['Care', 'Examples']);
  });

  it('marks a subtopic that only refers to other topics', async () => {
    await renderApp({ initialUrl: '/topics/prayer' });

    await pressButton('Subtopics');

    expect(screen.getByRole('radio', { name: 'Intercessory' })).toHaveTextContent(/See related topics/);
  });

  it('returns from a subtopic to the whole topic', async () => {
    await renderApp({ initialUrl: '/topics/care' });
    await pressButton('Subtopics');
    await pressByRole('radio', 'Examples');

    await pressButton('Show the whole topic');

    expect(screen.getByRole('heading', { name: 'Worldly' })).toBeOnTheScreen();
  });

  it('opens the subtopic that a see-also link names', async () => {
    await renderApp({ initialUrl: '/topics/incarnation' });

    await pressButton('See Incarnation of Jesus');

    expect(screen.getByRole('heading', { name: 'Incarnation of Jesus' })).toBeOnTheScreen();
  });

  it.each(['/topics/xylophones', '/topics/care?subtopicId=first', '/topics/care?subtopicId=999999'])(
    'shows the not-found screen for %s',
    async (initialUrl) => {
      await renderApp({ initialUrl });

      expect(screen.getByText('This link doesn’t lead to a topic.')).toBeOnTheScreen();
    },
  );
});
