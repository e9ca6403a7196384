import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Copy from 'lucide-react-native/icons/copy';
import ImageIcon from 'lucide-react-native/icons/image';
import Link2 from 'lucide-react-native/icons/link-2';
import ListPlus from 'lucide-react-native/icons/list-plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionTile } from './action-tile';
import { FavoriteTile } from './favorite-tile';
import { HighlightPicker } from './highlight-picker';
import { useCopyPassage } from './use-copy-passage';
import type { ChapterAnnotations } from '../../../data/annotations/use-chapter-annotations';
import { useRelatedPassageCount } from '../../../data/related-verses/related-verse-queries';
import { isOmittedVerse } from '../../../domain/omitted-verses';
import { buildComparePath, buildNotePath, buildRelatedVersesPath, buildStudyCardPath } from '../../../domain/routes';
import { extractPassage } from '../../../domain/translation-passage';
import type { Chapter, ChapterVerse } from '../../../domain/verse';
import { mergeVerseIds } from '../../../domain/verse-id';
import { Divider } from '../../../ui/divider';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { AddToLessonSheet } from '../../lessons';

interface VerseActionsSheetProps {
  chapter: Chapter;
  /** In the chapter's order. "Note" and "Related verses" apply to the first. */
  selectedVerses: readonly ChapterVerse[];
  annotations: ChapterAnnotations;
  onHeightChange: (height: number) => void;
  onClose: () => void;
}

/** Leaves room for the selected verse on a small screen, and at a large system text size. */
const MAX_HEIGHT_FRACTION = 0.55;

/** A sheet with no backdrop, so the text behind it still scrolls and takes taps. An empty selection renders nothing. */
export function VerseActionsSheet({
  chapter,
  selectedVerses,
  annotations,
  onHeightChange,
  onClose,
}: VerseActionsSheetProps): ReactElement | null {
  const { mutate: copyPassage } = useCopyPassage();
  const [isChoosingLesson, setIsChoosingLesson] = useState(false);
  const [firstVerse] = selectedVerses;
  if (!firstVerse) return null;

  const verseIds = selectedVerses.map(({ id }) => id);
  const passage = extractPassage(chapter.translationId, verseIds, [chapter]);
  const hasText = passage.verses.length > 0;
  // A lesson shows the bundled text, whichever translation is on screen.
  const hasBundledText = !verseIds.every(isOmittedVerse);

  function openNote(verseId: number): void {
    onClose();
    router.navigate(buildNotePath(verseId));
  }

  function closeLessonSheet(): void {
    setIsChoosingLesson(false);
    onClose();
  }

  if (isChoosingLesson) return <AddToLessonSheet ranges={mergeVerseIds(verseIds)} onClose={closeLessonSheet} />;

  return (
    <Sheet
      title={passage.reference}
      backdrop="none"
      maxHeightFraction={MAX_HEIGHT_FRACTION}
      onHeightChange={onHeightChange}
      onClose={onClose}
    >
      <HighlightPicker verseIds={verseIds} highlightColors={annotations.highlightColors} />
      <View style={styles.tiles}>
        <FavoriteTile verseIds={verseIds} favoriteVerseIds={annotations.favoriteVerseIds} />
        <ActionTile icon={StickyNote} label="Note" onPress={() => openNote(firstVerse.id)} />
        <ActionTile
          icon={ImageIcon}
          label="Card"
          disabled={!hasText}
          onPress={() => router.navigate(buildStudyCardPath(verseIds, chapter.translationId))}
        />
        <ActionTile
          icon={Copy}
          label="Copy"
          disabled={!hasText}
          onPress={() => copyPassage(passage, { onSuccess: onClose })}
        />
        <ActionTile
          icon={ListPlus}
          label="Lesson"
          disabled={!hasBundledText}
          onPress={() => setIsChoosingLesson(true)}
        />
      </View>
      <RelatedVersesRow verse={firstVerse} namesVerse={selectedVerses.length > 1} />
      <Divider />
      <ListRow
        isFlush
        leading={<Icon icon={Columns2} color="textMuted" />}
        title="Compare translations"
        onPress={() => router.navigate(buildComparePath(verseIds))}
      />
    </Sheet>
  );
}

function RelatedVersesRow({ verse, namesVerse }: { verse: ChapterVerse; namesVerse: boolean }): ReactElement {
  const { data: passageCount } = useRelatedPassageCount(verse.id);
  return (
    <ListRow
      isFlush
      leading={<Icon icon={Link2} color="textMuted" />}
      title={namesVerse ? `Related to verse ${verse.verseNumber}` : 'Related verses'}
      value={passageCount?.toString()}
      onPress={() => router.navigate(buildRelatedVersesPath(verse.id))}
    />
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 6, marginTop: 10, marginBottom: 6 },
});
