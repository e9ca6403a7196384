import { range } from 'es-toolkit/math/range';
import { memo, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { useOpenedChapterNumbers } from '../../data/history/history-queries';
import { usePrefetchChapter } from '../../data/verses/use-prefetch-chapter';
import type { Book } from '../../domain/books';
import { formatChapterReference } from '../../domain/reference-format';
import type { ChapterLocation } from '../../domain/verse-id';
import { AppText } from '../../ui/app-text';
import { createStylesHook } from '../../ui/theme';
import { RADII, type ColorName } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface ChapterGridProps {
  book: Book;
  /** The chapter that is open in the Reader. */
  currentChapter?: number;
  /** A stable function lets the grid re-render only the cell whose status changes. */
  onChapterPress: (location: ChapterLocation) => void;
}

type ChapterStatus = 'unopened' | 'opened' | 'current';

const MIN_COLUMN_COUNT = 5;
const MIN_COLUMN_WIDTH = 64;
const CELL_PADDING = 4;

const STATUS_PRESENTATION: Record<ChapterStatus, { labelSuffix: string; textColor: ColorName }> = {
  unopened: { labelSuffix: '', textColor: 'text' },
  opened: { labelSuffix: ', opened', textColor: 'accent' },
  current: { labelSuffix: ', current chapter', textColor: 'onAccent' },
};

export function ChapterGrid({ book, currentChapter, onChapterPress }: ChapterGridProps): ReactElement {
  const styles = useStyles();
  const { data: openedChapterNumbers } = useOpenedChapterNumbers(book.id);
  const prefetchChapter = usePrefetchChapter();
  const [columnCount, setColumnCount] = useState(MIN_COLUMN_COUNT);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setColumnCount(Math.max(MIN_COLUMN_COUNT, Math.floor(nativeEvent.layout.width / MIN_COLUMN_WIDTH)));
  }

  function getStatus(chapter: number): ChapterStatus {
    if (chapter === currentChapter) return 'current';
    return openedChapterNumbers?.includes(chapter) ? 'opened' : 'unopened';
  }

  return (
    <View onLayout={handleLayout} style={styles.grid}>
      {range(1, book.chapterCount + 1).map((chapter) => (
        <ChapterCell
          key={chapter}
          bookId={book.id}
          chapter={chapter}
          status={getStatus(chapter)}
          columnCount={columnCount}
          onPressIn={prefetchChapter}
          onPress={onChapterPress}
        />
      ))}
    </View>
  );
}

interface ChapterCellProps extends ChapterLocation {
  status: ChapterStatus;
  columnCount: number;
  onPressIn: (location: ChapterLocation) => void;
  onPress: (location: ChapterLocation) => void;
}

const ChapterCell = memo(function ChapterCell({
  bookId,
  chapter,
  status,
  columnCount,
  onPressIn,
  onPress,
}: ChapterCellProps): ReactElement {
  const styles = useStyles();
  const { labelSuffix, textColor } = STATUS_PRESENTATION[status];
  return (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <Touchable
        aria-label={`${formatChapterReference({ bookId, chapter })}${labelSuffix}`}
        onPressIn={() => onPressIn({ bookId, chapter })}
        onPress={() => onPress({ bookId, chapter })}
        style={[styles.tile, styles[status]]}
      >
        <AppText variant="serifRow" color={textColor} maxFontSizeMultiplier={1.3}>
          {chapter}
        </AppText>
        {status === 'opened' && <View style={styles.openedMarker} />}
      </Touchable>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  // The negative margin absorbs the rounding of percentage widths, which can otherwise wrap the last column.
  cell: { padding: CELL_PADDING, marginRight: -0.01 },
  tile: { height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.field, borderWidth: 1 },
  unopened: { borderColor: colors.border, backgroundColor: colors.surface },
  opened: { borderColor: colors.accentMuted, backgroundColor: colors.accentMuted },
  current: { borderColor: colors.accent, backgroundColor: colors.accent },
  openedMarker: {
    position: 'absolute',
    bottom: 7,
    width: 5,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
