import { router } from 'expo-router';
import Highlighter from 'lucide-react-native/icons/highlighter';
import PenLine from 'lucide-react-native/icons/pen-line';
import SearchX from 'lucide-react-native/icons/search-x';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';

import type { AnnotationFilter } from '../../../domain/notes/annotation';
import { buildJournalEntryPath } from '../../../domain/routes';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';

interface EmptyListProps {
  filter: AnnotationFilter;
  currentDate: string;
  onClearFilter: () => void;
}

const EMPTY_STATES = {
  all: {
    icon: StickyNote,
    title: 'Nothing saved yet',
    message: 'Your notes, highlights and reflections gather here. Tap any verse as you read to begin.',
  },
  note: { icon: StickyNote, title: 'No notes yet', message: 'Tap any verse as you read, then choose Note.' },
  highlight: {
    icon: Highlighter,
    title: 'No highlights yet',
    message: 'Tap any verse as you read, then choose a color.',
  },
  journalEntry: { icon: PenLine, title: 'No reflections yet', message: 'Write a few lines about each day’s verse.' },
};

export function EmptyList({ filter, currentDate, onClearFilter }: EmptyListProps): ReactElement {
  if (filter.color !== null || filter.searchTerms.length > 0) {
    return (
      <EmptyState icon={SearchX} title="Nothing matches" message={getNoMatchMessage(filter)}>
        <Button variant="secondary" label="Show all" onPress={onClearFilter} />
      </EmptyState>
    );
  }
  const action =
    filter.kind === 'journalEntry'
      ? { label: 'Write today’s reflection', onPress: () => router.navigate(buildJournalEntryPath(currentDate)) }
      : { label: 'Open the Library', onPress: () => router.dismissTo('/library') };
  return (
    <EmptyState {...EMPTY_STATES[filter.kind]}>
      <Button variant="secondary" {...action} />
    </EmptyState>
  );
}

function getNoMatchMessage({ kind, searchTerms }: AnnotationFilter): string {
  if (searchTerms.length === 0) return 'None of these verses is highlighted in that color.';
  if (kind === 'highlight') return 'Search looks at what you wrote, so it doesn’t find highlights.';
  return 'Search looks at what you wrote, not at the verses. Try fewer words or filters.';
}
