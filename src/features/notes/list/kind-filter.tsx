import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { AnnotationFilter } from '../../../domain/notes/annotation';
import { Chip } from '../../../ui/chip';
import { SCREEN_MARGIN } from '../../../ui/tokens';

type Kind = AnnotationFilter['kind'];

interface KindFilterProps {
  value: Kind;
  onValueChange: (kind: Kind) => void;
}

const KIND_OPTIONS: readonly { kind: Kind; label: string }[] = [
  { kind: 'all', label: 'All' },
  { kind: 'note', label: 'Notes' },
  { kind: 'highlight', label: 'Highlights' },
  { kind: 'journalEntry', label: 'Reflections' },
];

export function KindFilter({ value, onValueChange }: KindFilterProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Show"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {KIND_OPTIONS.map(({ kind, label }) => (
        <Chip
          key={kind}
          role="radio"
          aria-checked={kind === value}
          isActive={kind === value}
          label={label}
          onPress={() => onValueChange(kind)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 4 },
});
