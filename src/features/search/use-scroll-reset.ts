import { useState } from 'react';

import type { SearchRequest } from '../../domain/search/search-request';

interface ScrollReset {
  listKey: number;
  hasScrolled: boolean;
  handleScroll: () => void;
}

/**
 * Starts each `request` at the top of the list. `listKey` changes only if the list was scrolled, because recycling the
 * rows is faster than mounting them. `scrollToOffset` would draw one frame of the new rows at the previous offset.
 */
export function useScrollReset(request: SearchRequest | null): ScrollReset {
  const [listKey, setListKey] = useState(0);
  const [scrolledRequest, setScrolledRequest] = useState<SearchRequest | null>();
  const hasScrolled = scrolledRequest !== undefined;
  if (hasScrolled && scrolledRequest !== request) {
    setScrolledRequest(undefined);
    setListKey(listKey + 1);
  }
  return { listKey, hasScrolled, handleScroll: () => setScrolledRequest(request) };
}
