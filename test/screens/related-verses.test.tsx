import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { renderApp } from '../support/render-app';

it('shows the source verse above its closest passages', async () => {
  await renderApp({ initialUrl: '/related/40004004' });

  const references = screen.getAllByText(/^\w+ \d+:\d+$/).map((element) => element.props.children);

  expect(references.slice(0, 3)).toEqual(['Matthew 4:4', 'Luke 4:4', 'Deuteronomy 8:3']);
});

it('opens a related verse in the Reader', async () => {
  await renderApp({ initialUrl: '/related/40004004' });

  await pressButton('Deuteronomy 8:3');

  expect(screen).toHavePathnameWithParams('/read/5/8?verse=3');
});

it.each([
  ['has no cross references', '1005016'],
  ['the ASV omits', '44008037'],
])('shows the empty state for a verse that %s', async (_description, verseId) => {
  await renderApp({ initialUrl: `/related/${verseId}` });

  expect(screen.getByText('No related verses')).toBeOnTheScreen();
});

it.each(['john', '67001001', '43003099'])('shows the not-found screen for the verse id %s', async (verseId) => {
  await renderApp({ initialUrl: `/related/${verseId}` });

  expect(screen.getByText('We couldn’t find that')).toBeOnTheScreen();
});
