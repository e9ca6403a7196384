import { pressHardwareBack } from '../support/interactions';
import { getVerse, pressVerses } from '../support/reader-interactions';
import { renderApp } from '../support/render-app';

it('clears the selection and stays in the Reader on the system Back', async () => {
  await renderApp({ initialUrl: '/read/43/1' });
  await pressVerses(1);

  await pressHardwareBack();

  expect(getVerse(1)).toHaveAccessibleName(/^Verse 1:/);
});
