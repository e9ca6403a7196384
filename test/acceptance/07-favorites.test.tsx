import { screen } from '@testing-library/react-native';

import { listFavorites } from '../../src/data/favorites/favorite-store';
import { pressButton, pressTab } from '../support/interactions';
import { renderApp } from '../support/render-app';

describe('saving the daily verse', () => {
  it('lists the verse in Saved Verses', async () => {
    await renderApp();
    await pressTab('Journal');

    await pressButton('Save verse');
    await pressButton('Saved Verses');

    expect(screen.getByRole('button', { name: 'Isaiah 26:3' })).toHaveTextContent(/Today · Daily Reflection/);
  });

  it('stores the source "reflection"', async () => {
    const { database } = await renderApp();
    await pressTab('Journal');

    await pressButton('Save verse');

    expect(await listFavorites(database)).toMatchObject([{ verseId: 23_026_003, source: 'reflection' }]);
  });
});
