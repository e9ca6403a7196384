import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { IconBadge } from '../../src/ui/icon-badge';
import { enterText, reportLayout } from '../support/interactions';
import { renderApp } from '../support/render-app';

function setWindow(width: number, fontScale: number) {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale } });
}

it.each([
  [320, 1, true],
  [390, 1.5, true],
  [390, 2, false],
  [820, 2, true],
])('at %i pt and font scale %d, the icon of a row is shown: %s', async (width, fontScale, isIconExpected) => {
  setWindow(width, fontScale);

  await renderApp({ initialUrl: '/topics/incarnation' });

  const row = screen.getByRole('button', { name: 'See Incarnation of Jesus' });
  expect(row.findAllByType(IconBadge).length > 0).toBe(isIconExpected);
});

it.each([
  [1, 'Old Testament · 39'],
  [2, 'Old Testament'],
])('at font scale %d, labels a segment of a 350 pt book list "%s"', async (fontScale, expectedLabel) => {
  setWindow(390, fontScale);
  await renderApp({ initialUrl: '/library' });

  await reportLayout(screen.getByLabelText('Testament'), { width: 350 });

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(expectedLabel);
});

it.each([
  { fontScale: 1, height: 165, isKeyboardVisible: true, isBannerExpected: true },
  { fontScale: 2, height: 165, isKeyboardVisible: true, isBannerExpected: false },
  { fontScale: 2, height: 165, isKeyboardVisible: false, isBannerExpected: true },
  { fontScale: 2, height: 418, isKeyboardVisible: true, isBannerExpected: true },
])('shows the banner of an editor for %j', async ({ fontScale, height, isKeyboardVisible, isBannerExpected }) => {
  setWindow(320, fontScale);
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector({ isVisible: isKeyboardVisible }));
  await renderApp({ initialUrl: '/note/43003016' });
  await enterText('Your note', 'a'.repeat(5_001));

  await reportLayout(screen.getByLabelText('Your note'), { height });

  expect(screen.queryByRole('alert') !== null).toBe(isBannerExpected);
});

it('limits the font scale of the buttons below an editor', async () => {
  setWindow(320, 2);

  await renderApp({ initialUrl: '/note/43003016' });

  expect(screen.getByText('Save')).toHaveProp('maxFontSizeMultiplier', 1.5);
});
