import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MatchSummary } from './match-summary';
import { NoMatchMessage } from './no-match-message';
import { PassageCard } from './passage-card';
import { ReferenceProblemCard } from './reference-problem-card';
import { ResultLimitBanner } from './result-limit-banner';
import { Suggestions } from './suggestions';
import type { SearchResults } from '../../../data/search/search-queries';
import { isCapped } from '../../../domain/search/search-result';
import { TopicCard } from '../../topics';
import type { SearchActions } from '../use-search-form';

interface ResultHeaderProps {
  results: SearchResults;
  actions: SearchActions;
  onOpenBookPicker: () => void;
}

export function ResultHeader({ results, actions, onOpenBookPicker }: ResultHeaderProps): ReactElement {
  const { matches, reference, topic, leadingSuggestions } = results;
  const hasMatches = matches.totalCount > 0;
  const hasMatchInSomeBook = matches.bookCounts.some((count) => count > 0);
  return (
    <View style={[styles.header, hasMatches && styles.aboveMatches]}>
      {reference?.kind === 'passage' &&
        reference.passages.map((passage, index) => <PassageCard key={index} passage={passage} />)}
      {reference && reference.kind !== 'passage' && <ReferenceProblemCard problem={reference} />}
      {topic && <TopicCard topic={topic} />}
      {!hasMatches && (!reference || hasMatchInSomeBook) && <NoMatchMessage results={results} actions={actions} />}
      {leadingSuggestions && <Suggestions suggestions={leadingSuggestions} onSearch={actions.submitText} />}
      {hasMatches && (
        <MatchSummary matches={matches} onSortOrderChange={actions.setSortOrder} onChartPress={onOpenBookPicker} />
      )}
      {isCapped(matches) && <ResultLimitBanner onSortOrderChange={actions.setSortOrder} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: 6 },
  aboveMatches: { paddingBottom: 14 },
});
