import { screen } from '@testing-library/react-native';

import { searchFor } from '../screens/search/search-support';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/render-app';

const FIRST_QUERY = 'Melchizedek';
const LATER_QUERIES = [
  ...['Nicodemus', 'Zacchaeus', 'Dorcas', 'Lydia', 'Eunice', 'Rhoda', 'Eutychus', 'Onesimus', 'Bartimaeus', 'Jairus'],
  ...['Emmaus', 'Patmos', 'Gethsemane', 'Golgotha', 'Bethesda', 'Ararat', 'Nimrod', 'Jabez', 'Orpah', 'Ichabod'],
];

it('shows the latest 20 of 21 successful searches, newest first', async () => {
  await renderApp();
  for (const query of [FIRST_QUERY, ...LATER_QUERIES]) await searchFor(query);

  await pressButton('Clear search');

  const shownQueries = screen
    .getAllByLabelText(/, \d+ results?$/)
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
  expect(shownQueries).toEqual([...LATER_QUERIES].reverse());
});
