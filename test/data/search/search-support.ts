import { findMatches, listMatchPage } from '../../../src/data/search/match-store';
import { findSuggestions } from '../../../src/data/search/suggestion-store';
import { NO_SEARCH_FILTER, type SearchRequest } from '../../../src/domain/search/search-request';
import type { VerseResult } from '../../../src/domain/search/search-result';
import { openInstrumentedDatabase } from '../../support/test-database';

type RequestOptions = Partial<Omit<SearchRequest, 'query'>>;

// Search only reads, so the tests of a file share one connection.
export const { database, driver } = openInstrumentedDatabase();

export function searchMatches(query: string, options: RequestOptions = {}) {
  return findMatches(database, { query, ...NO_SEARCH_FILTER, sortOrder: 'bestMatch', ...options });
}

export async function searchSuggestions(query: string, options: RequestOptions = {}) {
  return findSuggestions(database, await searchMatches(query, options));
}

export async function countMatches(query: string, options: RequestOptions = {}) {
  return (await searchMatches(query, options)).totalCount;
}

export async function listRankedIds(query: string, options: RequestOptions = {}) {
  return (await searchMatches(query, options)).verseIds;
}

export async function listAllMatchIds(query: string, options: RequestOptions = {}) {
  return (await searchMatches(query, { ...options, sortOrder: 'bibleOrder' })).verseIds;
}

export async function listSuggestedIds(query: string, options: RequestOptions = {}) {
  return (await searchSuggestions(query, options)).verses.map(({ verseId }) => verseId);
}

export async function listFirstPage(query: string, options: RequestOptions = {}) {
  return listMatchPage(database, await searchMatches(query, options), 0);
}

export function listHighlightedTexts({ snippet }: VerseResult) {
  return snippet.highlightRanges.map(({ start, end }) => snippet.text.slice(start, end));
}
