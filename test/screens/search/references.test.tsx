import { fireEvent, screen } from '@testing-library/react-native';

import { searchFor } from './search-support';
import { pressButton, runAction } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

beforeEach(() => renderApp());

it('shows the text of a reference', async () => {
  await searchFor('jn 3 16');

  expect(screen.getByText(/^For God so loved the world/)).toBeOnTheScreen();
});

it('shows only the start of a long passage', async () => {
  await searchFor('Psalm 119');

  expect(screen.getByText('Read all 176 verses')).toBeOnTheScreen();
  expect(screen.queryByText(/a lamp unto my feet/)).toBeNull();
});

it.each(['jn 3 16', 'John 3:99'])('does not show "No verses match" for %s', async (query) => {
  await searchFor(query);

  expect(screen.queryByText('No verses match')).toBeNull();
});

it.each([
  ['1Tim6:11', '1 Timothy 6:11', '/read/54/6?verse=11'],
  ['Psalm 23', 'Psalm 23', '/read/19/23'],
  ['Eph 4:31–32', 'Ephesians 4:31–32', '/read/49/4?verse=31&endVerse=32'],
  ['John 3:16; Jude 3', 'Jude 1:3', '/read/65/1?verse=3'],
  ['John 3:99', 'John 3 has 36 verses.', '/read/43/3'],
  ['John 30', 'John has 21 chapters.', '/book/43'],
  ['Acts 8:37', /The ASV leaves this verse out/, '/read/44/8?verse=37'],
])('opens the card for %s', async (query, cardText, expectedPath) => {
  await searchFor(query);

  await pressButton(cardText);

  expect(screen).toHavePathnameWithParams(expectedPath);
});

it('opens one screen on a double tap', async () => {
  await searchFor('Psalm 23');
  const card = screen.getByRole('button', { name: 'Psalm 23' });

  await runAction(() => {
    fireEvent.press(card);
    fireEvent.press(card);
  });
  await pressButton('Back');

  expect(screen).toHavePathname('/');
});
