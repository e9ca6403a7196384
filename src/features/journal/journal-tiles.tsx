import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnotationCount } from '../../data/annotations/annotation-queries';
import { useFavoriteCount } from '../../data/favorites/favorite-queries';
import { useOpenedChapterCount } from '../../data/history/history-queries';
import { useLessonCount } from '../../data/lessons/lesson-queries';
import { formatCount } from '../../domain/count-format';
import { AppText } from '../../ui/app-text';
import { TouchableCard } from '../../ui/card';
import { IconBadge } from '../../ui/icon-badge';

/** The width that the longest title needs at the default text size. Narrower tiles wrap to one column. */
const MIN_TILE_WIDTH = 152;

export function JournalTiles(): ReactElement {
  const { data: chapterCount } = useOpenedChapterCount();
  const { data: favoriteCount } = useFavoriteCount();
  const { data: annotationCount } = useAnnotationCount();
  const { data: lessonCount } = useLessonCount();
  return (
    <View style={styles.grid}>
      <JournalTile icon={Footprints} title="My Journey" path="/history" count={chapterCount} countNoun="chapter" />
      <JournalTile icon={Heart} title="Saved Verses" path="/saved" count={favoriteCount} countNoun="verse" />
      <JournalTile icon={StickyNote} title="Notes" path="/notes" count={annotationCount} countNoun="item" />
      <JournalTile icon={ListOrdered} title="Lessons" path="/lessons" count={lessonCount} countNoun="lesson" />
    </View>
  );
}

interface JournalTileProps {
  icon: LucideIcon;
  title: string;
  path: string;
  /** Undefined while the count loads. */
  count: number | undefined;
  countNoun: string;
}

function JournalTile({ icon, title, path, count, countNoun }: JournalTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <TouchableCard
      onPress={() => router.navigate(path)}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <IconBadge icon={icon} />
      <View style={styles.labels}>
        <AppText variant="reference" color="text">
          {title}
        </AppText>
        {count !== undefined && <AppText variant="caption">{formatCount(count, countNoun)}</AppText>}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  tile: {
    flexGrow: 1,
    minWidth: '40%',
    maxWidth: '100%',
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 10,
    paddingRight: 4,
  },
  labels: { flex: 1 },
});
