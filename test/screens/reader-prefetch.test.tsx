import { fireEvent, screen } from '@testing-library/react-native';

import { delayQueries, searchFor } from './search/search-support';
import { pressButton, runAction } from '../support/interactions';
import { renderApp } from '../support/render-app';

function startPress(name: string) {
  return runAction(() => fireEvent(screen.getByRole('button', { name }), 'pressIn'));
}

it('loads a chapter while its button is pressed', async () => {
  const services = await renderApp({ initialUrl: '/book/43' });
  await startPress('John 1');
  delayQueries(services, 'SELECT', 1_000);

  await pressButton('John 1');

  expect(screen.getByText(/^In the beginning was the Word/)).toBeOnTheScreen();
});

it('loads the chapter of a search result while its row is pressed', async () => {
  const services = await renderApp();
  await searchFor('Jesus wept');
  await startPress('John 11:35');
  delayQueries(services, 'SELECT', 1_000);

  await pressButton('John 11:35');

  expect(screen.getByTestId('verse-35')).toBeOnTheScreen();
});

it('shows the error screen in the Reader when the prefetch fails', async () => {
  const { driver } = await renderApp({ initialUrl: '/book/43' });
  jest.spyOn(console, 'error').mockImplementation();
  driver.shouldFail = (sql) => sql.includes('poetry_line_offsets');
  await startPress('John 1');

  await pressButton('John 1');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
