import { screen } from '@testing-library/react-native';

import { delayQueries, listReferences, SEARCH_FIELD_LABEL, searchFor } from './search-support';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

it('suggests the verse for modern wording', async () => {
  await renderApp();

  await searchFor('don’t worry about anything');

  expect(listReferences('suggested-verses')).toContain('Philippians 4:6');
});

it('suggests nothing for nonsense', async () => {
  await renderApp();

  await searchFor('qzxqzx');

  expect(screen.queryByText('You may be looking for')).toBeNull();
});

it('offers the themes when a search finds nothing at all', async () => {
  await renderApp();

  await searchFor('qzxqzx');

  expect(screen.getByRole('heading', { name: 'Explore a theme' })).toBeOnTheScreen();
});

it('shows a well-known verse above many matches', async () => {
  await renderApp();

  await searchFor('I am who I am');

  expect(listReferences()[0]).toBe('Exodus 3:14');
});

it('names the spelling as the cause when a topic is misspelled', async () => {
  await renderApp();

  await searchFor('anxeity');

  expect(screen.getByText('No verse has this spelling.')).toBeOnTheScreen();
});

it('shows the matches before the suggested verses load', async () => {
  const services = await renderApp();
  delayQueries(services, 'word_count', 1_000);

  await searchFor('Jesus wept');

  expect(listReferences()[0]).toBe('John 11:35');
  expect(screen.queryByText('You may be looking for')).toBeNull();
});

it('runs the corrected query from "Did you mean"', async () => {
  await renderApp();
  await searchFor('good sheperd');

  await pressButton('Did you mean good shepherd?');

  expect(screen.getByLabelText(SEARCH_FIELD_LABEL)).toHaveDisplayValue('good shepherd');
});

it.each([
  ['worry', 'anxious'],
  ['hell', 'Sheol'],
])('offers the ASV’s word for "%s"', async (typedWord, expectedWord) => {
  await renderApp();
  await searchFor(typedWord);

  await pressButton(`Search for ${expectedWord}`);

  expect(screen.getByLabelText(SEARCH_FIELD_LABEL)).toHaveDisplayValue(expectedWord);
});

it('opens the topic that the query names', async () => {
  await renderApp();
  await searchFor('forgive');

  await pressButton('Forgiveness');

  expect(screen).toHavePathname('/topics/forgiveness');
});

it('refers to the topic when no verse has its name', async () => {
  await renderApp();

  await searchFor('loneliness');

  expect(screen.getByText(/Try the topic above/)).toBeOnTheScreen();
});

it.each(['when he fled from Absalom', 'Maschil'])('says that "%s" is in the title of a psalm', async (query) => {
  await renderApp();

  await searchFor(query);

  expect(screen.getByText('This is in the title of a psalm.')).toBeOnTheScreen();
});
