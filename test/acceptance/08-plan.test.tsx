import { screen } from '@testing-library/react-native';

import { pressButton, pressByRole, pressTab } from '../support/interactions';
import { renderApp } from '../support/render-app';

describe('checking every passage of day 1', () => {
  beforeEach(async () => {
    await renderApp();
    await pressTab('Journal');
    await pressButton('Day 1 · In the beginning');
    await pressByRole('checkbox', 'Genesis 1');
    await pressByRole('checkbox', 'Genesis 2');
    await pressByRole('checkbox', 'Genesis 3');
    await pressButton('Back');
  });

  it('shows day 2 as the current day', () => {
    expect(screen.getByText('Day 2 · The flood and the rainbow')).toBeOnTheScreen();
  });

  it('shows the progress as 1/30', () => {
    expect(screen.getByText('1/30')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 1, max: 30 });
  });
});
