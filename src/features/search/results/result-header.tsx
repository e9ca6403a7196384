import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasFewMatches, isCapped } from './match-counts';
import { MatchSummary } from './match-summary';
import { NoMatchMessage } from './no-match-message';
import { PassageCard } from './passage-card';
import { QuerySuggestions } from './query-suggestions';
import { ReferenceProblemCard } from './reference-problem-card';
import { ResultLimitBanner } from './result-limit-banner';
import { listWordAlternatives } from '../../../domain/search/query-rewriting';
import { TopicCard } from '../../topics';
import type { SearchActions } from '../use-search-form';
import type { SearchResponse } from '../use-search-state';

interface ResultHeaderProps {
  response: SearchResponse;
  actions: SearchActions;
  onOpenBookPicker: () => void;
}

export function ResultHeader({ response, actions, onOpenBookPicker }: ResultHeaderProps): ReactElement {
  const { results, suggestions } = response;
  const { matches, reference, topic } = results;
  const hasMatches = matches.totalCount > 0;
  return (
    <View style={[styles.header, hasMatches && styles.aboveMatches]}>
      {reference?.kind === 'passage' &&
        reference.passages.map((passage, index) => <PassageCard key={index} passage={passage} />)}
      {reference && reference.kind !== 'passage' && <ReferenceProblemCard problem={reference} />}
      {topic && <TopicCard topic={topic} />}
      {!hasMatches && !reference && <NoMatchMessage results={results} actions={actions} />}
      {!hasMatches && suggestions && <QuerySuggestions {...suggestions} onSearch={actions.submitText} />}
      {hasMatches && !hasFewMatches(matches) && !reference && (
        <QuerySuggestions
          correctedQuery={null}
          wordAlternatives={listWordAlternatives(matches.analyzedQuery)}
          onSearch={actions.submitText}
        />
      )}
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
