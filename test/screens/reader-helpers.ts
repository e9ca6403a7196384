import { fireEvent, screen } from '@testing-library/react-native';

import { runAction } from '../support/interactions';

/** The height that the Jest setup reports for every FlashList row. */
export const ROW_HEIGHT = 100;

export function getVerse(verseNumber: number) {
  return screen.getByLabelText(new RegExp(`^Verse ${verseNumber}\\b`));
}

export async function pressVerses(...verseNumbers: number[]) {
  for (const verseNumber of verseNumbers) await runAction(() => fireEvent.press(getVerse(verseNumber)));
}

export function scrollList(testId: string, offset: number) {
  return runAction(() =>
    fireEvent.scroll(screen.getByTestId(testId), { nativeEvent: { contentOffset: { x: 0, y: offset } } }),
  );
}
