import { useState } from 'react';

import type { SearchState } from './use-search-state';
import type { QueryStatus, SearchRequest } from '../../domain/search/search-request';

interface ScrollReset {
  listKey: number;
  hasScrolled: boolean;
  handleScroll: () => void;
}

/**
 * Starts each search, and each state without one, at the top of the list. `listKey` changes only if the list was
 * scrolled, because recycling the rows is faster than mounting them. `scrollToOffset` would draw one frame of the new
 * rows at the previous offset.
 */
export function useScrollReset(state: SearchState): ScrollReset {
  const contentKey = state.status === 'valid' ? state.results.matches.request : state.status;
  const [listKey, setListKey] = useState(0);
  const [scrolledContentKey, setScrolledContentKey] = useState<SearchRequest | QueryStatus | null>(null);
  const hasScrolled = scrolledContentKey !== null;
  if (hasScrolled && scrolledContentKey !== contentKey) {
    setScrolledContentKey(null);
    setListKey(listKey + 1);
  }
  return { listKey, hasScrolled, handleScroll: () => setScrolledContentKey(contentKey) };
}
