import { fireEvent, screen } from '@testing-library/react-native';

import { runAction } from './interactions';

// The heights that the Jest setup reports for every FlashList and its rows.
const LIST_HEIGHT = 900;
export const ROW_HEIGHT = 100;

export function getVerse(verseNumber: number) {
  return screen.getByLabelText(new RegExp(`^Verse ${verseNumber}\\b`));
}

export async function pressVerses(...verseNumbers: number[]) {
  for (const verseNumber of verseNumbers) await runAction(() => fireEvent.press(getVerse(verseNumber)));
}

/** `remainingHeight` is the height of the content below the viewport. */
export function scrollList(testId: string, offset: number, { remainingHeight = ROW_HEIGHT } = {}) {
  const nativeEvent = {
    contentOffset: { x: 0, y: offset },
    layoutMeasurement: { height: LIST_HEIGHT },
    contentSize: { height: offset + LIST_HEIGHT + remainingHeight },
  };
  return runAction(() => fireEvent.scroll(screen.getByTestId(testId), { nativeEvent }));
}
