import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MatchSummary } from './match-summary';
import { NoMatchMessage } from './no-match-message';
import { PassageCard } from './passage-card';
import { QuerySuggestions } from './query-suggestions';
import { ReferenceProblemCard } from './reference-problem-card';
import { ResultLimitBanner } from './result-limit-banner';
import { TopicCard } from '../../topics';
import type { SearchActions } from '../use-search-form';
import { hasFewMatches, type SearchResponse } from '../use-search-state';

interface ResultHeaderProps {
  response: SearchResponse;
  actions: SearchActions;
  onOpenBookPicker: () => void;
}

export function ResultHeader({ response, actions, onOpenBookPicker }: ResultHeaderProps): ReactElement {
  const { results, reference, hasTopic, suggestions } = response;
  const hasMatches = results.totalCount > 0;
  return (
    <View style={[styles.header, hasMatches && styles.aboveMatches]}>
      {reference?.kind === 'passage' &&
        reference.passages.map((passage, index) => <PassageCard key={index} passage={passage} />)}
      {reference && reference.kind !== 'passage' && <ReferenceProblemCard problem={reference} />}
      {hasTopic && <TopicCard query={results.request.query} />}
      {!hasMatches && !reference && <NoMatchMessage response={response} actions={actions} />}
      {suggestions && !hasFewMatches(results) && (
        <QuerySuggestions suggestions={suggestions} onSearch={actions.submitText} />
      )}
      {hasMatches && (
        <MatchSummary matches={results} onSortOrderChange={actions.setSortOrder} onChartPress={onOpenBookPicker} />
      )}
      {results.isCapped && <ResultLimitBanner onSortOrderChange={actions.setSortOrder} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: 6 },
  aboveMatches: { paddingBottom: 14 },
});
