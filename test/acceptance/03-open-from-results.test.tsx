import { screen, within } from '@testing-library/react-native';

import { searchFor } from '../screens/search/search-support';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/render-app';

beforeEach(async () => {
  await renderApp();
  await searchFor('God so loved the world');
});

it('opens the Reader at the chapter of the result', async () => {
  await pressButton('John 3:16');

  expect(screen).toHavePathnameWithParams('/read/43/3?verse=16');
});

it('flashes the verse of the result', async () => {
  await pressButton('John 3:16');

  expect(within(screen.getByTestId('verse-16')).getByTestId('verse-flash')).toBeOnTheScreen();
});
