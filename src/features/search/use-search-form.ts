import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import type { RecentSearchRecorder } from '../../data/recent-searches/recent-search-recorder';
import { usePrefetchSearch } from '../../data/search/search-queries';
import {
  NO_SEARCH_FILTER,
  type SearchFilter,
  type SearchRequest,
  type SortOrder,
} from '../../domain/search/search-request';
import { SEARCH_DEBOUNCE_MS } from '../../domain/search-debounce';

export interface SearchActions {
  /** Searches for `text` after the debounce. Blank text applies at once. */
  changeText: (text: string) => void;
  /** Puts `text` in the field, searches for it at once and closes the keyboard. */
  submitText: (text: string) => void;
  setFilter: (filter: SearchFilter) => void;
  setSortOrder: (sortOrder: SortOrder) => void;
}

interface SearchForm {
  text: string;
  /** `request` and `actions` keep their identity across keystrokes. */
  request: SearchRequest;
  actions: SearchActions;
}

const INITIAL_REQUEST: SearchRequest = { ...NO_SEARCH_FILTER, query: '', sortOrder: 'bestMatch' };

export function useSearchForm(recorder: RecentSearchRecorder): SearchForm {
  const [text, setText] = useState('');
  const [request, setRequest] = useState(INITIAL_REQUEST);
  const prefetchSearch = usePrefetchSearch();
  const scheduleQuery = useDebouncedCallback((query: string) => {
    prefetchSearch({ ...request, query });
    setRequest((current) => ({ ...current, query }));
  }, SEARCH_DEBOUNCE_MS);

  const actions = useMemo<SearchActions>(
    () => ({
      changeText(nextText) {
        const query = collapseWhitespace(nextText);
        setText(nextText);
        scheduleQuery(query);
        if (query === '') {
          scheduleQuery.flush();
          recorder.confirmNewestSearch();
        }
      },
      submitText(nextText) {
        const query = collapseWhitespace(nextText);
        setText(nextText);
        scheduleQuery.cancel();
        setRequest((current) => ({ ...current, query }));
        recorder.markQuerySubmitted(query);
        Keyboard.dismiss();
      },
      setFilter({ testament, bookId }) {
        // Without the flush, the previous query would run, and be saved, with the new filter.
        scheduleQuery.flush();
        setRequest((current) => ({ ...current, testament, bookId }));
      },
      setSortOrder(sortOrder) {
        setRequest((current) => ({ ...current, sortOrder }));
      },
    }),
    [recorder, scheduleQuery],
  );

  return { text, request, actions };
}

function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}
