import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

async function renderFailingScreen() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const services = await createTestServices();
  services.driver.shouldFail = (sql) => sql.includes('FROM favorites');
  return renderApp({ initialUrl: '/saved', services });
}

it('shows the not-found screen for an unknown route', async () => {
  await renderApp({ initialUrl: '/unknown/route' });

  expect(screen.getByRole('heading', { name: 'We couldn’t find that' })).toBeOnTheScreen();
});

it('opens the Library from the not-found screen', async () => {
  await renderApp({ initialUrl: '/unknown/route' });

  await pressButton('Open the Library');

  expect(screen).toHavePathname('/library');
});

it.each(['/saved', '/unknown/route'])('goes back to Study from a cold start at %s', async (initialUrl) => {
  await renderApp({ initialUrl });

  await pressButton('Back');

  expect(screen).toHavePathname('/');
});

it('shows the error state when a query of the screen fails', async () => {
  await renderFailingScreen();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

it('recovers with Try again once the query succeeds', async () => {
  const { driver } = await renderFailingScreen();
  driver.shouldFail = () => false;

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Saved Verses' })).toBeOnTheScreen();
});
