import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReferenceCard } from './reference-card';
import type { ReferencePassage } from '../../../data/references/reference-store';
import { formatCount } from '../../../domain/count-format';
import { getPreviewRange } from '../../../domain/passage-preview';
import { formatRangeReference } from '../../../domain/reference-format';
import { buildRangePath } from '../../../domain/routes';
import { containsVerse } from '../../../domain/verse-id';
import { PassagePreviewText } from '../../../ui/passage-preview-text';
import { AddToLessonButton } from '../../lessons';

export function PassageCard({ passage: { range, verses } }: { passage: ReferencePassage }): ReactElement {
  const previewRange = getPreviewRange(range);
  const previewVerses = verses.filter((verse) => containsVerse(previewRange, verse.id));
  const isComplete = previewVerses.length === verses.length;
  return (
    <View>
      <ReferenceCard
        title={formatRangeReference(range)}
        linkLabel={isComplete ? 'Read in context' : `Read all ${formatCount(verses.length, 'verse')}`}
        path={buildRangePath(range)}
      >
        <PassagePreviewText passage={{ range: previewRange, verses: previewVerses, isTruncated: false }} />
      </ReferenceCard>
      <AddToLessonButton ranges={[range]} style={styles.lessonButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  lessonButton: { position: 'absolute', top: 8, right: 6 },
});
