import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { COLORS } from '../../../src/ui/tokens';
import { advanceTime, enterText, runAction } from '../../support/interactions';
import type { TestServices } from '../../support/test-services';

export const SEARCH_FIELD_LABEL = 'Search the Bible';

const VERSE_REFERENCE_PATTERN = /^[\w ]+ \d+:\d+$/;
/** The measurements of the FlashList mock. */
const ROW_HEIGHT = 100;
const LIST_SIZE = { width: 400, height: 900 };
/** FlashList renders ahead of the visible rows until this long after the last scroll event. */
const SCROLL_END_DELAY_MS = 100;

/** Replaces the field's text and waits for the debounce. */
export async function searchFor(text: string) {
  await enterText(SEARCH_FIELD_LABEL, text);
  await advanceTime(250);
}

export function submitSearch() {
  return runAction(() => fireEvent(screen.getByLabelText(SEARCH_FIELD_LABEL), 'submitEditing'));
}

/** Returns the references of the rendered rows. */
export function listReferences(testId: 'search-results' | 'suggested-verses' = 'search-results'): string[] {
  const references = within(screen.getByTestId(testId)).queryAllByText(VERSE_REFERENCE_PATTERN);
  return references.map((element) => element.props.children);
}

export function listResultRows() {
  return screen.getAllByRole('button', { name: VERSE_REFERENCE_PATTERN });
}

export function listHighlightedWords(row: ReactTestInstance): string[] {
  return within(row)
    .getAllByText(/./)
    .filter((element) => StyleSheet.flatten(element.props.style).backgroundColor === COLORS.light.searchMatch)
    .map((element) => element.props.children);
}

export function getResultCount() {
  const countText: string = screen.getByText(/^[\d,]+ verses?$/).props.children;
  return Number(countText.replace(/\D/g, ''));
}

export async function scrollToRow(rowIndex: number) {
  const nativeEvent = {
    contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
    contentSize: LIST_SIZE,
    layoutMeasurement: LIST_SIZE,
  };
  fireEvent.scroll(screen.getByTestId('search-results'), { nativeEvent });
  await advanceTime(SCROLL_END_DELAY_MS);
}

/** Scrolls through every page of the results, and concatenates what `readRows` returns at each position. */
export async function collectFromAllRows<Value>(readRows: () => Value[]) {
  const rowsPerScreen = LIST_SIZE.height / ROW_HEIGHT;
  const resultCount = getResultCount();
  const values: Value[] = [];
  for (let rowIndex = 0; rowIndex < resultCount; rowIndex += rowsPerScreen) {
    await scrollToRow(rowIndex);
    values.push(...readRows());
  }
  return values;
}

/** Delays each query whose SQL contains `sqlFragment`. */
export function delayQueries({ driver }: TestServices, sqlFragment: string, delayMs: number) {
  const selectRows = driver.selectRows.bind(driver);
  return jest.spyOn(driver, 'selectRows').mockImplementation(async (sql, parameters) => {
    if (sql.includes(sqlFragment)) await new Promise((resolve) => setTimeout(resolve, delayMs));
    return selectRows(sql, parameters);
  });
}
