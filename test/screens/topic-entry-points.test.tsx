import { QueryClientProvider } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactElement } from 'react';

import { createQueryClient } from '../../src/data/query-client';
import { ThemeChips, TopicCard } from '../../src/features/topics';
import { ServicesProvider } from '../../src/services/services-context';
import { advanceTime, pressButton } from '../support/interactions';
import { createTestServices } from '../support/test-services';

async function renderComponent(component: ReactElement) {
  const services = await createTestServices();
  const queryClient = createQueryClient(jest.fn());
  function Wrapper({ children }: PropsWithChildren) {
    return (
      <ServicesProvider value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesProvider>
    );
  }
  renderRouter(
    { index: () => component, 'topics/index': () => null, 'topics/[slug]': () => null },
    { wrapper: Wrapper },
  );
  await advanceTime();
}

it.each([
  ['Hope', '/topics/hope'],
  ['All topics', '/topics'],
])('opens %s from "Explore a theme"', async (buttonName, expectedPath) => {
  await renderComponent(<ThemeChips />);

  await pressButton(buttonName);

  expect(screen).toHavePathname(expectedPath);
});

it('opens the topic that the query names', async () => {
  await renderComponent(<TopicCard query="forgive" />);

  await pressButton('Forgiveness');

  expect(screen).toHavePathname('/topics/forgiveness');
});

it('shows no card when the query names no topic', async () => {
  await renderComponent(<TopicCard query="jesus wept" />);

  expect(screen.queryByRole('button')).toBeNull();
});
